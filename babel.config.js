module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports from Paper so that a release holds only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
