const SRC = '^apps/mobile/src/';

/** Each layer may import itself and the layers listed for it. */
const ALLOWED_LAYERS = {
  navigation: [
    'screens',
    'components',
    'appWindow',
    'ui',
    'domain',
    'database',
    'content',
    'services',
    'routeTypes',
  ],
  screens: [
    'components',
    'appWindow',
    'ui',
    'domain',
    'database',
    'content',
    'services',
    'routeTypes',
  ],
  components: ['appWindow', 'ui', 'domain', 'database', 'content', 'services', 'routeTypes'],
  appWindow: ['ui', 'domain', 'database', 'content', 'services'],
  domain: ['database', 'content', 'services'],
  database: ['services'],
  adapters: ['services'],
  content: [],
  services: [],
  ui: [],
};

const PLATFORM_NEUTRAL_PACKAGES = [
  'date-fns',
  'dinero.js',
  'drizzle-orm',
  'entities',
  'fast-deep-equal',
  'jpeg-js',
  'marked',
  'minisearch',
  'xstate',
  'zod',
];

const UI_PACKAGES = [
  '@expo-google-fonts',
  '@react-navigation',
  '@shopify/flash-list',
  '@types/react',
  'expo-font',
  'expo-image',
  'lucide-react-native',
  'react',
  'react-native',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-sortables',
  'react-native-svg',
  'react-native-worklets',
];

const matchPackages = (names) => `node_modules/(${names.join('|')})/`;
const createRule = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    createRule('no-cycles', {}, { circular: true }),
    createRule('no-unresolved-imports', {}, { couldNotResolve: true }),
    ...Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) =>
      createRule(
        `${layer}-layer`,
        { path: `${SRC}${layer}/` },
        { path: SRC, pathNot: `${SRC}(${[layer, ...allowedLayers].join('|')})[/.]` },
      ),
    ),
    createRule(
      'no-screens-of-another-feature',
      { path: `${SRC}screens/([^/]+)/` },
      { path: `${SRC}screens/`, pathNot: `${SRC}screens/$1/` },
    ),
    createRule(
      'no-imports-of-aggregating-features',
      { path: `${SRC}domain/([^/]+)`, pathNot: `${SRC}domain/dataDeletion/` },
      { path: `${SRC}domain/(timeline|backup|sync|dataDeletion)/`, pathNot: `${SRC}domain/$1/` },
    ),
    createRule(
      'domain-is-platform-neutral',
      { path: `${SRC}(domain|database|content)/` },
      { path: 'node_modules/', pathNot: matchPackages(PLATFORM_NEUTRAL_PACKAGES) },
    ),
    createRule(
      'device-libraries-only-in-adapters',
      { path: SRC, pathNot: `${SRC}adapters/` },
      {
        path: 'node_modules/|^apps/mobile/modules/',
        pathNot: matchPackages([...PLATFORM_NEUTRAL_PACKAGES, ...UI_PACKAGES]),
      },
    ),
    createRule('no-node-modules-in-the-app', { path: SRC }, { dependencyTypes: ['core'] }),
    createRule(
      'native-adapters-only-in-the-phone-entry',
      { pathNot: `${SRC}adapters/|^apps/mobile/index\\.ts$` },
      { path: `${SRC}adapters/`, pathNot: `${SRC}adapters/http/` },
    ),
    createRule(
      'http-adapters-only-in-entries',
      { path: SRC, pathNot: `${SRC}adapters/` },
      { path: `${SRC}adapters/` },
    ),
    createRule(
      'no-dev-code-in-the-app',
      { path: `${SRC}|^apps/mobile/index\\.ts$` },
      { path: '^apps/mobile/(dev|test)/' },
    ),
    createRule(
      'server-is-independent',
      { path: '^(apps/server|packages)/' },
      { path: '^apps/mobile/' },
    ),
  ],
  options: {
    exclude: { path: ['\\.test\\.tsx?$', '/output/', '^apps/mobile/(ios|android)/'] },
    doNotFollow: { path: 'node_modules|^apps/[^/]+/test/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
