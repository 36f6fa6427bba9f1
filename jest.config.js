const babelTransform = (platform) => ({
  '\\.m?[jt]sx?$': [
    'babel-jest',
    {
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ],
});

/** Packages that publish ES modules or untranspiled source. */
const transformedPackages = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'lucide-react-native',
  'marked',
  'dinero.js',
  'jose',
];

const sharedOptions = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['/output/', '<rootDir>/.cache/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/seedPropertyTests.ts'],
};

const createPhoneProject = (platform, testMatch) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: 'react-native-worklets/jest/resolver',
  transform: babelTransform(platform),
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setUpPhoneTests.ts'],
});

const adapterTests = '<rootDir>/apps/mobile/src/adapters/**/*.test.ts';

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which halves the speed on two.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/(?!http/)', '<rootDir>/e2e/'],
    },
    {
      ...nodeOptions,
      displayName: 'browser',
      testMatch: ['<rootDir>/e2e/*.test.ts'],
      globalSetup: '<rootDir>/e2e/support/exportPreview.ts',
    },
    createPhoneProject('ios', [
      '<rootDir>/apps/mobile/**/*.test.tsx',
      adapterTests,
      '!**/src/adapters/http/**',
      '!**/*.android.test.*',
    ]),
    createPhoneProject('android', [
      '<rootDir>/apps/mobile/test/acceptance/*.test.tsx',
      '<rootDir>/apps/mobile/**/*.android.test.{ts,tsx}',
    ]),
  ],
};
