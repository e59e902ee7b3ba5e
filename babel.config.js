module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper so that a release holds only the components in use.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
