module.exports = {
  presets: ['babel-preset-expo'],
  // jest runs CommonJS, in which `import()` has to become a `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
