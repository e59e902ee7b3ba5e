module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports from Paper so that a release holds only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro handles `import()`, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
