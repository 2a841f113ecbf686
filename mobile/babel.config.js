module.exports = {
  presets: ['babel-preset-expo'],
  // Jest has no import() of its own, and the app loads most of its screens with one.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
