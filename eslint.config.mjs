import { readdirSync } from 'node:fs';

import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

// A layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'features',
  'components',
  'hooks',
  'services',
  'store',
  'api',
  'config',
  'theme',
  'utils',
  'types',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
}));
const featureZones = readdirSync('./src/features').map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

const MISSING_IN_HERMES = 'Hermes lacks this on at least one platform.';

export default typescript.config(
  { ignores: ['android/', 'ios/', 'server/', 'src/api/generated/', 'test-results/'] },
  typescript.configs.strict,
  reactHooks.configs['recommended-latest'],
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: './src', from: ['./dev', './test'] }] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Metro bundles the whole index. Import date-fns/<function>.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          message: MISSING_IN_HERMES,
        },
        {
          selector: 'Identifier[name=/^(formatToParts|formatRange)$/]',
          message: MISSING_IN_HERMES,
        },
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: MISSING_IN_HERMES },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
