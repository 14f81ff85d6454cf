const babelJest = require('babel-jest');

/**
 * Evaluates a library's modules on first use instead of on import, because jest reloads every module for each
 * test file and most of a library goes unused. The app's own modules still load in their normal order.
 */
function createTransformer({ platform }) {
  return babelJest.createTransformer({
    configFile: false,
    caller: { name: 'metro', bundler: 'jest', platform },
    overrides: [
      { include: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
      { exclude: /node_modules/, presets: [['babel-preset-expo', { lazyImports: true }]] },
    ],
  });
}

module.exports = { createTransformer };
