const { relative } = require('node:path');

/** Jest's module loader has no `import()`, so there a lazy import is a deferred `require`. */
const lazyRequire = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      const [name] = path.node.arguments;
      path.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});

const STYLED = [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'];

/**
 * Metro's inlined imports look their module up at every use, which on Hermes costs more than most
 * rules do. Babel's lazy imports also wait for the first use, but then keep the module.
 */
const KEPT_IMPORTS = {
  test: (file = '') =>
    /^(?:constants|db|rules|services|utils)[/\\]/.test(relative(__dirname, file)),
  plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
};

module.exports = (api) => {
  if (!api.env('test')) return { presets: STYLED, overrides: [KEPT_IMPORTS] };
  // NativeWind's transform breaks Jest's module mocks, so only the phone suite's screens get it.
  const isStyled = api.caller((caller) => caller?.isStyled === true);
  return { presets: isStyled ? STYLED : ['babel-preset-expo'], plugins: [lazyRequire] };
};
