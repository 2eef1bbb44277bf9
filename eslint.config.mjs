import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'playwright.config.ts', 'jest.setup.js'];

const DEV_IMPORTS = {regex: '^(\\.\\.?/)+dev/', message: 'Only dev/ and tests may import dev/.'};
const FEATURE_IMPORTS = {
  regex: '^(\\.\\./)+(features/|navigation/(?!routes|openRoute))',
  message: 'shared, services, native and config must not import features or navigation.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|react|expo|@?firebase|(\\.\\./)+(src|functions|gateways|tools)/)',
  message: 'core/ must not import React, Firebase, Node or another workspace.',
};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default defineConfig(
  globalIgnores(['**/dist', 'android', '**/.cache', '**/.expo', '**/*.generated.*', 'ios']),
  eslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {project: ['tsconfig.json', 'tsconfig.node.json']}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended]},
  {files: ['**/*.{js,mjs}'], languageOptions: {globals: globals.node}},
  {
    files: TEST_FILES,
    extends: [typescriptEslint.configs.disableTypeChecked],
    languageOptions: {globals: globals.jest},
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'off'},
  },
  restrictImports(['index.js', '{src,functions,gateways,tools}/**'], [DEV_IMPORTS]),
  restrictImports(['src/{shared,services,native,config}/**'], [DEV_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(['core/**'], [DEV_IMPORTS, PLATFORM_IMPORTS]),
);
