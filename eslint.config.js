import { readdirSync } from 'node:fs';
import { join } from 'node:path';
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
const aboveServices = [...tooling, 'mobile', 'api', 'middlewares', 'operator'];
const wholeLibraries = {
  regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import the one part you need: the whole library would land in the bundle.',
};

const app = join(import.meta.dirname, 'mobile/src');
const features = readdirSync(join(app, 'features')).map((name) => `features/${name}`);
const sharedFeatures = [
  ['features/events', 'features/pdf', 'features/timeline'],
  ['features/common'],
];

/** A folder of the app imports only from the rows below its own. */
const appOrder = [
  ['navigation'],
  ['screens'],
  features.filter((folder) => !sharedFeatures.flat().includes(folder)),
  ...sharedFeatures,
  ['data/cache'],
  ['data/queue'],
  ['routes.ts'],
  ['components'],
  ['hooks'],
  ['store'],
  ['services'],
  ['api', 'config', 'theme'],
  ['utils'],
];

const appZones = appOrder.flatMap((row, index) =>
  row.map((target) => ({
    target,
    from: appOrder
      .slice(0, index + 1)
      .flat()
      .filter((folder) => folder !== target),
    message: `${target} may import only from the folders below it in docs/architecture.md.`,
  })),
);

export default defineConfig(
  globalIgnores([
    '**/test-results',
    '**/dist',
    '**/dist-phones',
    '**/.expo',
    '.data',
    'mobile/{android,ios}',
  ]),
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
  {
    files: ['test/browser/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'click', message: 'Use tap or tapOn: the app ignores a quick second click.' },
      ],
    },
  },
  layer('mobile/src', [...tooling, 'backend'], [wholeLibraries]),
  {
    files: ['mobile/src/**'],
    ignores: tests,
    rules: { 'import/no-restricted-paths': ['error', { basePath: app, zones: appZones }] },
  },
  layer('backend', [...tooling, 'mobile']),
  layer('backend/src/services', aboveServices),
  layer('backend/src/live', [...aboveServices, 'services']),
  layer('backend/src/repositories', [...aboveServices, 'services', 'live']),
  layer('backend/src/{core,database}', [...aboveServices, 'services', 'live', 'repositories']),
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
