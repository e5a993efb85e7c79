/** The directories of src/, highest first. Each imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'keyboard',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'platform',
  'theme',
  'constants',
  'utils',
  'assets',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `src/${higherLayer}`),
  message: 'Imports point down the LAYERS list in .eslintrc.js.',
}));

const LARGE_BARRELS = [
  {
    name: 'lodash',
    message: 'Import lodash/<function>; Metro does not tree-shake.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the index adds 1.6 MB.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['/android/', '/build/', '/server/', '*.generated.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    curly: 'error',
    // Android describes a text field with bit flags.
    'no-bitwise': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['__tests__/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['*.tsx'],
      // It has no exemption for `const Name = memo(function Name() {})`.
      rules: { '@typescript-eslint/no-shadow': 'off' },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: ['App.tsx', 'src'],
                from: ['__tests__', 'benchmarks', 'dev', 'e2e', 'scripts'],
                message: 'Shipped code must work with dev tooling deleted.',
              },
              {
                target: [
                  'App.tsx',
                  ...LAYERS.filter(layer => layer !== 'platform').map(
                    layer => `src/${layer}`,
                  ),
                ],
                from: 'src/platform/android',
                message: 'Only index.js imports the Android adapters.',
              },
            ],
          },
        ],
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: LARGE_BARRELS },
        ],
        'no-restricted-properties': [
          'error',
          ...['Segmenter', 'DisplayNames', 'ListFormat', 'PluralRules'].map(
            property => ({
              object: 'Intl',
              property,
              message: 'Hermes does not implement it.',
            }),
          ),
        ],
      },
    },
    {
      files: ['__tests__/**'],
      env: { jest: true },
    },
  ],
};
