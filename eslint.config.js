import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

/** The workspace packages that each source directory may import. */
const ALLOWED_IMPORTS = {
  'apps/tablet': ['domain', 'client', 'native', 'ui'],
  'apps/family': ['domain', 'client', 'native', 'ui'],
  'apps/server': ['domain'],
  'packages/client': ['domain'],
  'packages/native': ['domain'],
  'packages/ui': ['domain'],
  'packages/domain': [],
};

const importRules = Object.entries(ALLOWED_IMPORTS).map(([directory, packageNames]) => ({
  files: [`${directory}/**`],
  ignores: TEST_FILES,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>; the index module adds 2.6 MB.',
          },
        ],
        patterns: [
          {
            group: ['@kinbell/*', ...packageNames.map(name => `!@kinbell/${name}`)],
            message: `${directory} may import only these packages: ${packageNames.join(', ')}.`,
          },
          {
            regex: '^(\\.\\./)+(dev|test|bench|apps|packages|[a-z]+/src)/',
            message: `A relative import must stay inside ${directory}.`,
          },
        ],
      },
    ],
  },
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'toHuman' },
  { property: 'toRelative' },
  { property: 'toRelativeCalendar' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['any', 'timeout', 'abort'].map(property => ({ object: 'AbortSignal', property })),
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(
    property => ({ object: 'Intl', property })
  ),
].map(restriction => ({ ...restriction, message: 'This API does not work on Hermes.' }));

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'dev/.data', 'apps/*/android', 'apps/*/ios'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  importRules,
  {
    files: ['apps/{tablet,family}/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'crypto', 'window', 'document', 'Buffer'],
    },
  }
);
