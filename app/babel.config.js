module.exports = (api) => ({
  // Jest loads everything anew for each test file, so a file should load only the screens and libraries that it uses.
  presets: [['babel-preset-expo', api.env('test') ? { lazyImports: () => true } : {}]],
});
