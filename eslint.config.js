import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'mobile/test/**'];
const PHONE_CODE = ['mobile/**/*.{ts,tsx}', 'dev/{phone,preview}/**/*.{ts,tsx}'];

// A folder may import its own row and the rows below it.
const SERVER_LAYERS = [
  ['live'],
  ['jobs', 'billing', 'reports'],
  ['tools', 'credits'],
  ['models', 'media'],
  ['db'],
];
const PHONE_LAYERS = [
  ['app'],
  ['features'],
  ['results'],
  ['jobs', 'live', 'exports'],
  ['account'],
  ['storage', 'api', 'device'],
  ['ui', 'i18n'],
];

const ban = (folders, message) => ({
  regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`,
  message,
});
const banWorkspaces = (names) => ({
  regex: `^((\\.\\./)+|@multitool/)(${names.join('|')})(/|-|$)`,
  message: 'Imports run test → dev → mobile, server → contract.',
});
const restrictImports = (folder, patterns) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

function importDirections({ root, outside, layers, extraBans }) {
  const layerRules = layers.flatMap((row, index) => {
    const above = layers.slice(0, index).flat();
    const upwards = index === 0 ? [] : [ban(above, 'That folder is in a higher layer.')];
    return row.map((folder) =>
      restrictImports(`${root}/src/${folder}`, [outside, ...upwards, ...(extraBans[folder] ?? [])]),
    );
  });
  return [restrictImports(root, [outside]), ...layerRules];
}

const HERMES_LACKS = 'Hermes lacks this, though tests and the preview have it.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/ios', '**/android', '.data', 'screenshots']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [tseslint.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'mobile/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    },
  },
  { files: PHONE_CODE, extends: [reactHooks.configs.flat.recommended] },

  restrictImports('contract', [banWorkspaces(['server', 'mobile', 'dev', 'test'])]),
  restrictImports('dev', [banWorkspaces(['test'])]),
  importDirections({
    root: 'server',
    outside: banWorkspaces(['mobile', 'dev', 'test']),
    layers: SERVER_LAYERS,
    extraBans: { tools: [ban(['credits', 'db'], 'A tool sees no credits and no SQL.')] },
  }),
  importDirections({
    root: 'mobile',
    outside: banWorkspaces(['server', 'dev', 'test']),
    layers: PHONE_LAYERS,
    extraBans: {
      features: [{ regex: '^\\.\\./\\w', message: 'Features never import each other.' }],
    },
  }),

  {
    files: ['{mobile,contract}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'Temporal', message: HERMES_LACKS }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'formatToParts', 'fromAsync', 'fromBase64', 'toBase64'].map((property) => ({
          property,
          message: HERMES_LACKS,
        })),
        ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_LACKS }),
        ),
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text comes from the catalogue.' },
        {
          selector:
            'JSXAttribute[name.name=/([lL]abel|title|placeholder|Hint)$/] > Literal[value=/[A-Za-z]/]',
          message: 'Text comes from the catalogue.',
        },
        {
          selector: 'Property[key.name=/^(margin|padding|border)\\w*(Left|Right)/]',
          message: 'Use start and end, which mirror.',
        },
      ],
    },
  },
);
