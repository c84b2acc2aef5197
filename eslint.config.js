import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The packages that each top folder may import. Tests may import any. */
const REACH = {
  core: [],
  app: ['core'],
  server: ['core'],
  sandbox: ['server', 'core'],
  cli: ['sandbox', 'server', 'core'],
};

/** Top to bottom. A folder may import those beside it and below it. */
const LAYERS = {
  server: [['http', 'employerPages'], ['features'], ['ledger', 'providers'], ['db']],
  app: [
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['state'],
    ['text', 'api', 'device'],
    ['theme', 'locales'],
  ],
};

const FEATURES = readdirSync(new URL('server/src/features', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);
const featuresBut = (...allowed) => FEATURES.filter((name) => !allowed.includes(name));

/** The folders that a feature may not import. */
const CLOSED_TO_FEATURE = {
  plans: featuresBut('plans', 'bills', 'payouts', 'fx', 'accounts', 'messages', 'users'),
  bills: ['plans'],
  payouts: ['plans'],
  fx: ['plans'],
  messages: featuresBut('messages', 'mail', 'users'),
  sheets: [...featuresBut('sheets'), 'context', 'db', 'ledger', 'providers'],
};

const BY_NAME = {
  regex: '^(\\.\\./)+((core|app|server|sandbox|cli|testkit)/src|e2e|bench|proofs|scripts)/',
  message: 'Import another top folder by its package name.',
};

function into(folders) {
  return `^\\.\\.?/(.*/)?(${folders.join('|')})(/|$)`;
}

function wall(files, top, closedFolders = [], more = []) {
  const patterns = [
    BY_NAME,
    { regex: `^@wallet/(?!(${REACH[top].join('|')})(/|$))`, message: `${top} may not import it.` },
    { regex: `${into(['testing'])}|^#e2e/`, message: 'Test support is for tests only.' },
    ...more,
  ];
  if (closedFolders.length > 0)
    patterns.push({ regex: into(closedFolders), message: 'It is in a layer above.' });
  if (top === 'core' || top === 'app') patterns.push({ regex: '^node:', message: 'This runs on phones.' });
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

// Where several match a file, only the last counts, so each repeats the walls around it.
const importWalls = [
  { files: ['**/*.{js,ts,tsx}'], rules: { 'no-restricted-imports': ['error', { patterns: [BY_NAME] }] } },
  ...Object.keys(REACH).flatMap((top) => [
    wall([`${top}/src/**`], top),
    ...(LAYERS[top] ?? []).map((layer, depth, layers) =>
      wall(
        layer.map((folder) => `${top}/src/${folder}/**`),
        top,
        layers.slice(0, depth).flat(),
      ),
    ),
  ]),
  ...Object.entries(CLOSED_TO_FEATURE).map(([feature, closed]) =>
    wall([`server/src/features/${feature}/**`], 'server', LAYERS.server[0], [
      { regex: `^(\\.\\./)+(${closed.join('|')})(/|$)`, message: `${feature} must not depend on it.` },
    ]),
  ),
];

export default defineConfig(
  globalIgnores(['**/dist', '.data', '**/.expo', 'app/{android,ios}', 'test-results', 'playwright-report']),
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    // The type check covers these, and knows the platform twins and package exports.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off', 'import/named': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-control-regex': 'error',
      'no-empty-pattern': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      '{core,server,sandbox,cli,testkit,app}/src/**/*.{ts,tsx}',
      'app/App.tsx',
      '{scripts,bench,proofs}/**/*.ts',
    ],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // Jest's mock factories cannot use imports.
    files: TESTS,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  importWalls,
);
