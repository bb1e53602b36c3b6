module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react/jsx-runtime'],
  ignorePatterns: ['build/', 'server/', 'src/services/api/schema.ts'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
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
