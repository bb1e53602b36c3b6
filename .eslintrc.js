module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  ignorePatterns: [
    '!.*.js',
    'build/',
    'vendor/',
    'ios/Pods/',
    'src/services/api/schema.ts',
  ],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    { files: ['*.mjs', '*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['dev/testing/**'],
      env: { jest: true },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      },
    },
  ],
};
