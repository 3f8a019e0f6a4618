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

/** Packages that export far more than start-up uses. */
const BROAD = /node_modules.(?:react-native-web|@react-navigation|drizzle-orm)[/\\]/;

/**
 * Metro's inlined imports look their module up at every use, which on Hermes costs more than most
 * rules do, and load a default import at once. Babel's wait for the first use, and then keep the module.
 */
const KEPT_IMPORTS = {
  test: (file = '') => !relative(__dirname, file).includes('node_modules') || BROAD.test(file),
  plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
};

module.exports = (api) => {
  if (!api.env('test')) return { presets: STYLED, overrides: [KEPT_IMPORTS] };
  // NativeWind's transform breaks Jest's module mocks, so only the phone suite's screens get it.
  const isStyled = api.caller((caller) => caller?.isStyled);
  return {
    presets: isStyled ? STYLED : ['babel-preset-expo'],
    plugins: [lazyRequire],
    // That suite loads modules in a phone's order.
    overrides: isStyled === undefined ? [] : [KEPT_IMPORTS],
  };
};
