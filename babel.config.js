module.exports = (api) => {
  // Jest runs no styles, and NativeWind's transform breaks its module mocks.
  if (api.env('test')) return { presets: ['babel-preset-expo'] };
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
