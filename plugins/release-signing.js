// A config plugin that takes the template's public debug key off release builds. They are signed with
// the key that scripts/phone.mjs passes to Gradle, or not at all.
const { withAppBuildGradle } = require('expo/config-plugins');

const RELEASE_KEY = `signingConfigs {
        release {
            storeFile findProperty('releaseStoreFile') ? file(findProperty('releaseStoreFile')) : null
            storePassword findProperty('releaseStorePassword')
            keyAlias findProperty('releaseKeyAlias')
            keyPassword findProperty('releaseKeyPassword')
        }`;
const DEBUG_KEY_ON_RELEASE =
  /(buildTypes \{[^]*?\brelease \{)[^{}]*?signingConfig signingConfigs\.debug/;

function withReleaseKey(gradle) {
  if (gradle.includes(RELEASE_KEY)) return gradle;
  if (!DEBUG_KEY_ON_RELEASE.test(gradle) || !gradle.includes('signingConfigs {')) {
    throw new Error('The Android template has changed. Update plugins/release-signing.js.');
  }
  return gradle
    .replace(DEBUG_KEY_ON_RELEASE, '$1\n            signingConfig signingConfigs.release')
    .replace('signingConfigs {', RELEASE_KEY);
}

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = withReleaseKey(mod.modResults.contents);
    return mod;
  });
