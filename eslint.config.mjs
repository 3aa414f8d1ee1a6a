import { globSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const ROOT = import.meta.dirname;
const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

const inApp = (...folders) => folders.map((folder) => `mobile/src/${folder}`);
const FEATURES = globSync('*', { cwd: `${ROOT}/mobile/src/features` });

/** Files in `target` cannot import from `from`. */
const IMPORT_ZONES = [
  {
    target: ['domain', 'mobile', 'server'],
    from: ['dev', 'e2e', 'bench', 'domain/test', 'mobile/test', 'server/test'],
    message: 'Shipped code works without the dev tooling and the tests. An entry point hands stand-ins in.',
  },
  { target: 'domain', from: ['mobile', 'server'], message: 'The domain knows neither the app nor the server.' },
  { target: 'mobile', from: 'server', message: 'What the app and the server share belongs in domain/.' },
  { target: 'server', from: 'mobile', message: 'What the app and the server share belongs in domain/.' },
  {
    target: inApp('!(device)/**', '*.{ts,tsx}'),
    from: inApp('device'),
    message: 'Only entry points import device/. Reach the device through useServices().',
  },
  ...Object.entries({
    shell: ['app'],
    features: ['app', 'shell'],
    ui: ['app', 'shell', 'features'],
    journal: ['app', 'shell', 'features', 'ui'],
    sync: ['app', 'shell', 'features', 'ui', 'journal'],
    store: ['app', 'shell', 'features', 'ui', 'journal', 'sync'],
    ports: ['app', 'shell', 'features', 'ui', 'journal', 'sync', 'store'],
    device: ['app', 'shell', 'features', 'journal', 'sync', 'store'],
  }).map(([layer, layersAbove]) => ({
    target: inApp(layer),
    from: inApp(...layersAbove),
    message: 'Imports run one way: app → shell → features → ui → journal → sync → store → ports.',
  })),
  ...FEATURES.map((feature) => ({
    target: inApp(`features/${feature}`),
    from: inApp('features'),
    except: [feature],
    message: 'Features reach each other by navigating. Move a view to ui/, a rule to domain/, a query to store/.',
  })),
];

const NOT_ON_HERMES = "The phone's JavaScript engine, Hermes, lacks this.";
const GLOBALS_NOT_ON_HERMES = ['Buffer', 'crypto', 'Temporal'].map((name) => ({ name, message: NOT_ON_HERMES }));
const PROPERTIES_NOT_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((property) => ({ ...property, message: NOT_ON_HERMES }));

const DOMAIN_IS_PURE = 'The domain reads no clock, makes no random value and does no I/O. Hand the value in.';

export default defineConfig(
  globalIgnores(['**/{.expo,dist,test-results}/', '{mobile,dev}/{ios,android}/', '**/expo-env.d.ts']),
  expo,
  prettier,
  {
    linterOptions: { noInlineConfig: true },
    // Follows a workspace's link in node_modules, so that the import rules hold for @journal/* too.
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // A <Text> shows an apostrophe as it is typed.
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
      // TypeScript finds the same faults, and these rules parse every library that a file imports.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    name: 'source',
    files: TYPESCRIPT,
    ignores: TESTS,
    extends: [typescript.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      'import/no-restricted-paths': ['error', { basePath: ROOT, zones: IMPORT_ZONES }],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['/phone.ts$'] }] } },
  {
    name: 'source that runs on the phone',
    files: ['domain/src/**', 'mobile/src/**', 'mobile/index.ts'].map((path) => [path, ...TYPESCRIPT]),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { globals: GLOBALS_NOT_ON_HERMES, checkGlobalObject: true }],
      'no-restricted-properties': ['error', ...PROPERTIES_NOT_ON_HERMES],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: '@journal/domain', message: 'Import one module, so that start-up loads only what it needs.' },
            {
              name: 'phosphor-react-native',
              allowTypeImports: true,
              message: 'Import phosphor-react-native/src/icons/<Name>. All the icons together are 26 MB.',
            },
          ],
          patterns: [{ regex: '^node:', message: NOT_ON_HERMES }],
        },
      ],
    },
  },
  {
    name: 'domain',
    files: ['domain/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          'MemberExpression[object.name="Math"][property.name="random"]',
          'MemberExpression[object.name=/^(console|process)$/]',
          'CallExpression[callee.name=/^(Date|fetch|setTimeout|setInterval)$/]',
          'ImportSpecifier[imported.name=/^(random|randomInt|sample|sampleSize|shuffle)$/]',
        ].map((selector) => ({ selector, message: DOMAIN_IS_PURE })),
      ],
    },
  },
);
