const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// The version is compiled into a cached module.
config.cacheVersion = require('./app.json').expo.version;
// These packages' `browser` and `react-native` fields lead to files that their `exports` leave out.
const MISEXPORTED = /^(@exodus\/bytes\/utf16\.js|@noble\/hashes\/crypto)$/;
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    MISEXPORTED.test(name) ? { ...context, unstable_enablePackageExports: false } : context,
    name,
    platform
  );

// A module runs when it is first used, so start-up pays only for what Home needs.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  return { ...options, transform: { ...options.transform, inlineRequires: true } };
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
