const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const MISSING_ON_HERMES = 'Hermes does not implement it.';
const FOLLOWS_ONE_WINDOW = 'It follows one iPad window only. Use the hooks in src/appWindow.';

const DOM_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'Buffer'];

const restrictImports = (extraPaths) => [
  'error',
  {
    paths: [
      {
        name: 'react-native',
        importNames: ['Alert', 'ActionSheetIOS', 'Dimensions', 'useWindowDimensions'],
        message: FOLLOWS_ONE_WINDOW,
      },
      {
        name: 'react-native',
        importNames: ['Animated', 'LayoutAnimation'],
        message: 'It ignores Reduce Motion. Use react-native-reanimated.',
      },
      ...['lucide-react-native', 'date-fns', 'zod'].map((name) => ({
        name,
        allowTypeImports: true,
        message: 'Import a subpath (icons/<name>, <function>, mini): Metro bundles whole modules.',
      })),
      ...extraPaths,
    ],
  },
];

module.exports = defineConfig([
  { ignores: ['**/output/', '**/.expo/', '.cache/', 'apps/mobile/{ios,android}/'] },
  expoConfig,
  {
    // tsc and dependency-cruiser check imports, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'export', 'no-unresolved', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: true, tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((c) => c.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An `async` function without `await` turns a synchronous throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services and controllers are closures and never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...DOM_GLOBALS, '__DEV__'],
      'no-restricted-imports': restrictImports([]),
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'throwIfAborted'].map((property) => ({
          property,
          message: MISSING_ON_HERMES,
        })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: MISSING_ON_HERMES }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: MISSING_ON_HERMES },
        {
          selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
          message: 'VoiceOver ignores it. Use the hooks in ui/announcements.',
        },
        { selector: 'BinaryExpression > Literal[value="web"]', message: 'src has no web branch.' },
        {
          selector: 'Program > VariableDeclaration[kind="let"]',
          message: 'Module state is shared by all windows. Create it in createSharedState.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{screens,components,navigation,appWindow}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...DOM_GLOBALS, '__DEV__', 'fetch'],
      'no-restricted-imports': restrictImports([
        { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
      ]),
    },
  },
  {
    files: ['apps/mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', ...DOM_GLOBALS, '__DEV__', 'fetch'] },
  },
  {
    files: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', 'MemberExpression[property.name=/^(only|skip)$/]'] },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
