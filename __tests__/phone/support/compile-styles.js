const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { serialize } = require('node:v8');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { tailwindCli } = require('nativewind/dist/metro/tailwind');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');
const { stylesPath } = require('./styles-path');

/** What NativeWind's Metro plugin does for a phone bundle, with the options of metro.config.js. */
module.exports = () =>
  Promise.all(
    ['android', 'ios'].map(async (platform) => {
      const input = join(__dirname, '../../../global.css');
      const css = await tailwindCli(() => {}).getCSSForPlatform({ platform, input });
      const options = { ...cssToReactNativeRuntimeOptions, inlineRem: 16 };
      mkdirSync(dirname(stylesPath(platform)), { recursive: true });
      writeFileSync(stylesPath(platform), serialize(cssToReactNativeRuntime(css, options)));
    })
  );
