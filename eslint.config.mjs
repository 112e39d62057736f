import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import noImportCycles from './scripts/noImportCycles.mjs';
import { hermesRules } from './scripts/hermesRules.mjs';
import { safariRules } from './scripts/safariRules.mjs';

const tests = [
  '**/*.test.*',
  '**/*.spec.*',
  '**/testing/**',
  'e2e/**',
  'integration/**',
  'journeys/**',
  'bench/**',
];

const folder = (names) => ({
  regex: `^(@/|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`,
  message:
    'Imports run one way: app → components → hooks → presenters → services → contract → golf; server → contract.',
});
const platform = {
  regex: '^(react|expo|@react|@expo|axios|zustand|idb-keyval|fastify|kysely|node:)',
  message: 'The rules run on both the phone and the server, so they import from neither.',
};
const layer = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const aboveServices = ['app', 'server', 'components', 'hooks', 'presenters'];

export default tseslint.config(
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    plugins: { local: { rules: { 'no-import-cycles': noImportCycles } } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'local/no-import-cycles': 'error',
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['app/**', 'src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['index.ts', 'app/**', 'src/**'], ignores: [...tests, '**/*.web.*'], ...hermesRules },
  { files: ['index.ts', 'app/**', 'src/**'], ignores: tests, ...safariRules },
  layer(['src/golf/**'], folder([...aboveServices, 'theme', 'services', 'contract']), platform),
  layer(['src/contract/**'], folder([...aboveServices, 'theme', 'services']), platform),
  layer(['src/services/**', 'src/theme/**'], folder(aboveServices)),
  layer(['src/presenters/**'], folder(['app', 'server', 'components', 'hooks'])),
  layer(['src/hooks/**'], folder(['app', 'server', 'components'])),
  layer(['src/components/**'], folder(['app', 'server'])),
  layer(['app/**'], folder(['server'])),
  layer(['server/**'], folder(['components', 'hooks', 'theme', 'presenters', 'services'])),
);
