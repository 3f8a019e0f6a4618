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

module.exports = (api) => {
  // Jest runs no styles, and NativeWind's transform breaks its module mocks.
  if (api.env('test')) return { presets: ['babel-preset-expo'], plugins: [lazyRequire] };
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
