module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Metro implements `import()` itself; Jest needs it compiled.
  env: {test: {plugins: ['@babel/plugin-transform-dynamic-import']}},
};
