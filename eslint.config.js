import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const untypedFiles = ['**/test/**', 'e2e/**', '**/*.config.ts', '**/scripts/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: untypedFiles,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'apps/{mobile,mobile/service-worker,console}/tsconfig.json'],
      },
    },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },
  {
    files: ['apps/{mobile,console}/src/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/src/features/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Text', 'Pressable', 'Alert'],
          message: 'Use the primitives in src/ui.',
        },
        { name: 'date-fns', message: 'Import by subpath: Metro would bundle the whole index.' },
        { name: 'lucide-react-native', message: 'Import lucide-react-native/icons/name.' },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!=/Text$|^Heading$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A phone draws text only inside a Text.',
        },
      ],
    },
  },
  // Metro loads its configuration as CommonJS.
  { files: ['**/*metro*config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's dependencies from its first parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
);
