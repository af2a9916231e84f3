const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NOT_SHIPPED = { regex: '^(\\.\\./)+(dev|test)/', message: 'src/ must not import dev/ or test/.' };
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.5 MB of bytecode.',
};
const NATIVE_LIBRARIES = {
  regex:
    '^(@react-native-(async-storage|clipboard|documents)/|react-native-(fs|share|html-to-pdf|image-picker|haptic-feedback|pdf-light|android-widget)|expo-widgets|@expo/ui)|/modules/',
  message: 'Only context/services/native/ and components/widgets/ may import a native-only library.',
};
const NATIVE_ADAPTERS = {
  regex: '(^|/)(native|components/widgets)/',
  message: 'Only index.ts may import native adapters and widgets.',
};
const REACT = { regex: '^(react|expo|@react|@redux|redux|lucide)', message: 'utils/ is pure TypeScript.' };
const STORE = { regex: '/context/store/|^react-redux$', message: 'Components take data as props, not from the store.' };

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point one way: screens, components, context, utils.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [NOT_SHIPPED, ICON_BARREL, ...patterns] }],
    },
  };
}

module.exports = typescript.config(
  { ignores: ['android', 'ios', 'dist', '**/.expo'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly', console: 'readonly' },
    },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['src/**'], rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document'] } },
  restrictImports(['src/**'], NATIVE_LIBRARIES, NATIVE_ADAPTERS),
  restrictImports(['src/components/**'], NATIVE_LIBRARIES, NATIVE_ADAPTERS, STORE, forbidLayers('screens')),
  restrictImports(['src/components/widgets/**'], STORE, forbidLayers('screens')),
  restrictImports(['src/context/**'], NATIVE_LIBRARIES, NATIVE_ADAPTERS, forbidLayers('screens', 'components')),
  restrictImports(['src/context/services/native/**'], forbidLayers('screens', 'components')),
  restrictImports(['src/utils/**'], REACT, forbidLayers('screens', 'components', 'context')),
);
