const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel assumes 7.0 and inlines newer helpers in every module.
      { enableBabelRuntime: babelRuntimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
  },
};
