// Puts the app on a phone: `go`, `apk`, `android`, `ios` or `prebuild`. docs/install.md describes each.
import { copyFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { KEY_FOLDER, refuseToDeleteKeys, signingEnvironment } from './phone/signing-key.mjs';
import { expo, prebuild, Refusal, run } from './phone/tools.mjs';

const STUDIO_SDKS = ['Library/Android/sdk', 'Android/Sdk', 'AppData/Local/Android/Sdk'];
const isWindows = process.platform === 'win32';

/** Generates the Android project, and gives the environment in which to build it. */
function prepareAndroid() {
  const named = process.env.ANDROID_HOME || process.env.ANDROID_SDK_ROOT;
  const sdk = (named ? [named] : STUDIO_SDKS.map((path) => join(homedir(), path))).find(existsSync);
  if (!sdk) {
    throw new Refusal(
      'No Android SDK was found. Install it, for example with Android Studio, and set ANDROID_HOME to its folder. To try the app without one, use `npm run phone`.'
    );
  }
  refuseToDeleteKeys();
  const env = { ANDROID_HOME: sdk, ...signingEnvironment() };
  prebuild('android');
  return env;
}

const sayToKeepKey = () =>
  console.log(
    `Keep a private copy of ${KEY_FOLDER}. Android updates the app only with the same key, and uninstalling it deletes the book.`
  );

const COMMANDS = {
  go(options) {
    console.log('Scan the code below with Expo Go for SDK 57, on a phone on the same Wi-Fi.');
    // A development bundle is several times slower than what an agent would get.
    expo(['start', '--go', '--no-dev', '--minify', ...options]);
  },
  apk(options) {
    const env = { NODE_ENV: 'production', ...prepareAndroid() };
    run(
      'The Android build',
      process.env.GRADLE || (isWindows ? 'gradlew.bat' : resolve('android/gradlew')),
      [':app:assembleRelease', '-PreactNativeArchitectures=armeabi-v7a,arm64-v8a', ...options],
      { cwd: 'android', env, shell: isWindows }
    );
    const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
    const apk = resolve(`dist-phone/agent-tracker-${version}.apk`);
    mkdirSync('dist-phone', { recursive: true });
    copyFileSync('android/app/build/outputs/apk/release/app-release.apk', apk);
    console.log(`Built ${apk}`);
    sayToKeepKey();
  },
  android(options) {
    const env = prepareAndroid();
    sayToKeepKey();
    expo(['run:android', ...options], env);
  },
  ios(options) {
    // A project that exists holds the signing team that was chosen in Xcode.
    if (!existsSync('ios')) prebuild('ios');
    expo(['run:ios', ...options]);
  },
  prebuild(platforms) {
    if (platforms.includes('android')) refuseToDeleteKeys();
    platforms.forEach(prebuild);
  },
};

const [name, ...options] = process.argv.slice(2);
try {
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Refusal(`Give one of: ${Object.keys(COMMANDS).join(', ')}.`);
  }
  COMMANDS[name](options);
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
