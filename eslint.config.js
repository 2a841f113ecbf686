import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', 'test/**', '*/test/**', '*.config.ts'];

/** Imports point down the list of layers, never up. */
const layer = (folder, above, more = []) => ({
  files: [`${folder}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            regex: `^(@outgate/|(\\.\\./)+)(${above.join('|')})(/|$)`,
            message: `${folder} may not import from a layer above it.`,
          },
          ...more,
        ],
      },
    ],
  },
});

const tooling = ['dev', 'test', 'bench'];
const wholeLibraries = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the one part you need: the whole library would land in the bundle.',
};

export default defineConfig(
  globalIgnores(['**/dist', '**/dist-phones', '**/.expo', '.data', 'mobile/{android,ios}']),
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      curly: ['error', 'multi-line'],
      // TypeScript and the test runners resolve imports; these rules would parse every library.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: tests,
    plugins: { '@typescript-eslint': typescript.plugin },
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Fastify plugins and Api stand-ins are async by contract.
      '@typescript-eslint/require-await': 'off',
      'import/no-default-export': 'error',
    },
  },
  { files: ['**/*.d.ts'], rules: { 'import/no-default-export': 'off' } },
  {
    files: ['{mobile,domain}/src/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  layer('mobile/src', [...tooling, 'backend'], [wholeLibraries]),
  layer('mobile/src/features', [...tooling, 'backend', 'screens'], [wholeLibraries]),
  layer(
    'mobile/src/{api,components,services,store,theme}',
    [...tooling, 'backend', 'navigation', 'screens', 'features'],
    [wholeLibraries],
  ),
  layer('backend', [...tooling, 'mobile']),
  layer('backend/src/services', [...tooling, 'mobile', 'api', 'middlewares']),
  layer('backend/src/repositories', [...tooling, 'mobile', 'api', 'middlewares', 'services']),
  layer(
    'domain',
    [...tooling, 'mobile', 'backend'],
    [
      {
        regex: '^(?!\\.|zod$|date-fns/)',
        message: 'domain is pure: it imports only zod and date-fns.',
      },
    ],
  ),
);
