import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import { hermesConfig } from './eslint.hermes.js';

const untypedFiles = ['**/*.test.{ts,tsx}', 'test/**', '*.config.ts', 'apps/mobile/*.ts'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*.generated.ts',
    '**/expo-env.d.ts',
    'test-results/',
  ]),
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}', 'test/app/**/*.{js,ts,tsx}'],
    extends: [expoConfig],
    // tsc and dependency-cruiser resolve imports.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // tsc reports these errors in every other file.
    files: untypedFiles,
    rules: {
      'no-const-assign': 'error',
      'no-dupe-keys': 'error',
      'no-import-assign': 'error',
      'no-redeclare': ['error', { builtinGlobals: false }],
      'no-unreachable': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: untypedFiles,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': [
        'error',
        {
          allowForKnownSafePromises: [
            {
              from: 'package',
              package: 'fastify',
              name: ['FastifyInstance', 'FastifyReply', 'SafePromiseLike'],
            },
          ],
        },
      ],
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  hermesConfig,
);
