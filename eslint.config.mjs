import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.*'];
const DEV_IMPORT = { regex: '(^|/)dev(/|$)', message: 'Production code must not import from dev/.' };
const FIREBASE_IMPORT = { regex: '^firebase', message: 'This layer must not import Firebase.' };
const forbidLayers = (...layers) => ({
  regex: `^\\.\\.?/(.*/)?(${layers.join('|')})/`,
  message: 'Imports point one way; see docs/architecture.md.',
});

/** A later call replaces the patterns of an earlier one for the files that both match. */
function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORT, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'dev/.data/', 'screenshots/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Metro loads fonts and images through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(ttf|png)$'] }],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{mobile,admin,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  // This rule concerns React Compiler, which the console does not use.
  { files: ['admin/**'], rules: { 'react-hooks/incompatible-library': 'off' } },
  restrictImports(['{mobile,backend,admin,landing}/**/*.{ts,tsx}']),
  restrictImports(['domain/**/*.ts'], { regex: '^(?!zod$|\\./)', message: 'domain/ imports only zod.' }),
  restrictImports(['mobile/src/**/*.{ts,tsx}'], FIREBASE_IMPORT),
  restrictImports(['mobile/src/api/**/*.ts'], forbidLayers('hooks', 'components', 'screens')),
  restrictImports(['mobile/src/{hooks,store}/**/*.{ts,tsx}'], FIREBASE_IMPORT, forbidLayers('components', 'screens')),
  restrictImports(['mobile/src/{screens,components}/**/*.{ts,tsx}'], FIREBASE_IMPORT, forbidLayers('api')),
  restrictImports(['admin/src/{pages,components}/**/*.{ts,tsx}'], forbidLayers('api')),
  restrictImports(['admin/src/{api,hooks}/**/*.{ts,tsx}'], forbidLayers('components', 'pages')),
  restrictImports(['backend/src/services/**/*.ts'], forbidLayers('routes', 'jobs')),
  restrictImports(
    ['backend/src/pipeline/**/*.ts'],
    FIREBASE_IMPORT,
    forbidLayers('services', 'routes', 'jobs', 'adapters'),
  ),
);
