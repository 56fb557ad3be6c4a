const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'lib'];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: './src',
  except: LAYERS.slice(index).map((allowedLayer) => `./${allowedLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const releaseZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './bench'],
  message: 'The release must build without dev/, test/ and bench/.',
};

const deviceModules = {
  regex:
    '^(expo-(?!router|font)|react-native-webview|@react-native-async-storage/)|/services/(?!types$)',
  message: 'Only src/providers/services imports device modules. Call useServices().',
};

const reactModules = {
  regex: '^(react|expo|@expo|@react-native|@tanstack/react|zustand)',
  message: 'src/lib is independent of React, React Native and Expo.',
};

const allPackages = { regex: '^[^.]', message: 'src/lib/layout uses relative imports only.' };

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/', 'test-results/']),
  expoConfig,
  {
    // These parse every imported package to check what the TypeScript compiler already checks.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/providers/services/**'],
    rules: restrictImports(deviceModules),
  },
  { files: ['src/lib/**/*.ts'], rules: restrictImports(reactModules) },
  { files: ['src/lib/layout/**/*.ts'], rules: restrictImports(allPackages) },
]);
