import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The other top folders that each may import. */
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
  app: [['navigation'], ['screens'], ['components', 'hooks'], ['state'], ['api', 'device']],
};

function into(folders) {
  return `^\\.\\.?/(.*/)?(${folders.join('|')})(/|$)`;
}

function wall(files, top, layersAbove = []) {
  const closed = Object.keys(REACH).filter((other) => other !== top && !REACH[top].includes(other));
  const patterns = [
    { regex: into(closed.map((folder) => `${folder}/src`)), message: `${top} may not import it.` },
    { regex: '^@wallet/app', message: 'Nothing imports the app.' },
    { regex: into(['core/src']), message: 'Import it as @wallet/core.' },
    { regex: into(['testing', 'e2e', 'bench', 'proofs']), message: 'Test support is for tests only.' },
  ];
  if (layersAbove.length > 0) patterns.push({ regex: into(layersAbove), message: 'It is in a layer above.' });
  if (top === 'core' || top === 'app') patterns.push({ regex: '^node:', message: 'This runs on phones.' });
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const importWalls = Object.keys(REACH).flatMap((top) => [
  wall([`${top}/src/**`], top),
  ...(LAYERS[top] ?? []).map((layer, depth, layers) =>
    wall(
      layer.map((folder) => `${top}/src/${folder}/**`),
      top,
      layers.slice(0, depth).flat(),
    ),
  ),
]);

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
      '{core,server,sandbox,cli,app}/src/**/*.{ts,tsx}',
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
