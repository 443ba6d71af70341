import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/test/**', 'e2e/**'];

/** Inside the app, a layer imports only the layers after it. */
const APP_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'utils',
  'config',
];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const workspace = (name) => ({
  regex: `^(@landlord-tenant/|(\\.\\./)+)${name}(/|$)`,
  message: 'The app and the server import the domain, and never each other.',
});

const layersAbove = (layer) =>
  APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer)).map((above) => ({
    regex: `^(\\.\\./)+${above}(/|$)`,
    message: `Imports run one way: ${APP_LAYERS.join(' → ')}.`,
  }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
  },
  { files: ['**/*.{ts,tsx,mts}'], ignores: ['mobile/**'], extends: [typescript.configs.base] },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['domain/src/**'],
    rules: {
      ...forbidImports(workspace('server'), workspace('mobile'), {
        regex: '^(node:|react)',
        message: 'The domain is pure: no I/O and no screens.',
      }),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'The domain has no clock: take the day or the instant as a parameter.',
        },
      ],
    },
  },
  { files: ['server/**'], rules: forbidImports(workspace('mobile')) },
  { files: ['mobile/**'], rules: { ...forbidImports(workspace('server')), 'no-console': 'error' } },
  ...APP_LAYERS.map((layer) => ({
    files: [`mobile/${layer}/**`],
    rules: forbidImports(workspace('server'), ...layersAbove(layer)),
  })),
  prettier,
]);
