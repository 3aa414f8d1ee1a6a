const babelJest = require('babel-jest');

/** jest-expo's Babel transform, tuned because Jest loads the whole app afresh for every test file. */
exports.createTransformer = (presetOptions) => {
  const babel = babelJest.createTransformer({
    ...presetOptions,
    // A module is loaded when it is first used, so a test pays only for the screens that it opens.
    presets: presetOptions.presets.map((preset) => [preset, { lazyImports: () => true }]),
    // Metro understands import(). Jest doesn't, short of an experimental flag.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  });

  return {
    ...babel,
    // The key would otherwise hold the project's whole config, and no two projects would share a file.
    getCacheKey: (source, path, options) =>
      babel.getCacheKey(source, path, { ...options, configString: presetOptions.caller.platform }),
  };
};
