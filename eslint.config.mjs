import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const root = import.meta.dirname;
const app = (folder) => `mobile/src/${folder}`;
const features = readdirSync(`${root}/mobile/src`, { recursive: true })
  .map((name) => /^features[/\\]([^/\\]+)$/.exec(name)?.[1])
  .filter(Boolean);

const importDirections = [
  { target: 'core', from: ['api', 'mobile'], message: 'core knows neither the app nor the server.' },
  { target: 'api', from: 'mobile', message: 'The server and the app share code through core.' },
  { target: 'mobile', from: 'api', message: 'The app and the server share code through core.' },
  {
    target: ['components', 'storage', 'api', 'platform', 'i18n'].map(app),
    from: ['domain', 'features', 'app'].map(app),
    message: 'The kit, storage and the client know no domain code, feature or route.',
  },
  {
    target: app('domain'),
    from: ['features', 'app'].map(app),
    message: 'Domain code knows no feature or route.',
  },
  { target: app('features'), from: app('app'), message: 'Routes import features, never the reverse.' },
  ...features.map((feature) => ({
    target: app(`features/${feature}`),
    from: app('features'),
    except: [feature],
    message: 'Features share through domain, and routes put them together.',
  })),
];

const nodeModules = {
  group: ['node:*', ...builtinModules.map((name) => `/${name}`)],
  message: 'This code also runs on phones.',
};
const uiLibraries = {
  regex: '^(react|expo|@expo/|@react-native|@lingui/)',
  message: 'core has no user interface.',
};

// Jest and Chromium run on V8, so no test here would fail on these.
const missingFromHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { property: 'formatToParts' },
].map((use) => ({ ...use, message: 'Hermes, which runs the app on phones, lacks this.' }));

const hermesTraps = [
  {
    selector:
      "NewExpression[callee.property.name='DateTimeFormat']:not(:has(Property[key.name='timeZone'])), MemberExpression[property.name=/^toLocale(Date|Time)String$/]",
    message: 'Hermes keeps the time zone that it started in. Name the zone, or use useFormat().',
  },
  {
    selector: "NewExpression[callee.name='TextDecoder'][arguments.0.value!='utf-8'][arguments.length>0]",
    message: "A phone's TextDecoder reads UTF-8 alone.",
  },
];

const leftToTheKit = [
  {
    selector: ":matches(JSXIdentifier, Identifier)[name='adjustsFontSizeToFit']",
    message: 'With a fixed line height, iOS can shrink such text to 4 points. Use OneLineText.',
  },
  {
    selector: "JSXOpeningElement[name.name='TextInput']",
    message: "Use TextField or AmountField, which give an iPhone's number pad its submit key.",
  },
  {
    selector:
      "ImportDeclaration[source.value='react-native'] ImportSpecifier[imported.name=/^(Pressable|Touchable\\w+|Button)$/]",
    message: "Use the kit's Touchable or Button, which ignore the second half of a double tap.",
  },
  {
    selector: "ImportDeclaration[source.value='react-native'] ImportSpecifier[imported.name='Alert']",
    message: 'Alert does nothing in a browser. Use confirm() or choose().',
  },
];

const tests = ['**/*.test.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/{ios,android}', 'mobile/*.d.ts', 'screenshots']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: `${root}/mobile/tsconfig.json` } },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: root, zones: importDirections }],
      // These parse every imported package, and find nothing that tsc or a test run does not.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['core/src/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [nodeModules, uiLibraries] }] },
  },
  {
    files: ['mobile/src/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [nodeModules] }] },
  },
  {
    files: ['core/src/**', 'mobile/src/**'],
    ignores: [...tests, '**/*.web.{ts,tsx}', 'core/src/testing/**'],
    rules: {
      'no-restricted-properties': ['error', ...missingFromHermes],
      'no-restricted-syntax': ['error', ...hermesTraps],
    },
  },
  {
    files: ['app', 'domain', 'features'].map((folder) => app(`${folder}/**`)),
    // The Share Card draws its own text, at a fixed size and with no line height.
    ignores: [...tests, app('features/share-card/card/drawing.tsx')],
    rules: { 'no-restricted-syntax': ['error', ...hermesTraps, ...leftToTheKit] },
  },
  {
    // Outside the app there is no React, so `use` names no hook, and no Metro to inline `process.env`.
    ignores: ['mobile/src/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    // A Jest mock's factory is hoisted above the imports.
    files: ['mobile/tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
