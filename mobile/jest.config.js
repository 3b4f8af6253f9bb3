import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

// Expo would replace fetch with its native one, which msw cannot answer.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const NEEDS_BABEL = [
  '@?react-native',
  '@?expo',
  '@formatjs',
  '@sentry',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'markdown-it',
  'get-east-asian-width',
  'entities',
  'eventsource-parser',
  'pptxgenjs',
  '@?msw',
  '@open-draft',
  'rettime',
  'until-async',
  'cookie',
  'headers-polyfill',
];

function project(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const babel = [
    'babel-jest',
    {
      caller,
      // So that a test loads only the libraries that it uses.
      presets: [['babel-preset-expo', { lazyImports: true }]],
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: import.meta.dirname,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: require.resolve('react-native-reanimated/jest/resolver'),
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')}|.*/node_modules/)`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

export default {
  projects: [project('ios'), project('android')],
  // The first render of a file loads the whole app.
  testTimeout: 120_000,
};
