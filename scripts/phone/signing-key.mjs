import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { Refusal, run } from './tools.mjs';

/** Outside the checkout, so that neither prebuild nor a fresh clone can lose it. */
export const KEY_FOLDER = resolve(
  process.env.APK_KEY_DIR || join(homedir(), '.insurance-agent-tracker')
);
const SETTINGS = join(KEY_FOLDER, 'signing.json');

function makeKey() {
  const password = randomBytes(24).toString('hex');
  const key = { storeFile: 'release.p12', keyAlias: 'release', storePassword: password };
  mkdirSync(KEY_FOLDER, { recursive: true, mode: 0o700 });
  run(
    'Making the signing key, which needs a JDK’s keytool,',
    process.env.JAVA_HOME ? join(process.env.JAVA_HOME, 'bin/keytool') : 'keytool',
    [
      ...'-genkeypair -storetype PKCS12 -keyalg RSA -keysize 4096 -validity 18250'.split(' '),
      ...['-dname', 'CN=Agent Tracker', '-alias', key.keyAlias, '-storepass:env', 'KEY_PASSWORD'],
      ...['-keystore', join(KEY_FOLDER, key.storeFile)],
    ],
    { env: { KEY_PASSWORD: password } }
  );
  writeFileSync(SETTINGS, `${JSON.stringify(key, null, 2)}\n`, { mode: 0o600 });
  console.log(`Made a new signing key in ${KEY_FOLDER}`);
}

/** Generating the Android project empties its folder, where a key made by hand is usually kept. */
export function refuseToDeleteKeys() {
  const [key] = ['android', 'android/app']
    .filter(existsSync)
    .flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))
    .filter((path) => /\.(?:keystore|jks|p12)$/.test(path) && basename(path) !== 'debug.keystore');
  if (!key) return;
  throw new Refusal(
    `${key} would be deleted. Move it to ${KEY_FOLDER} and describe it in signing.json, as docs/install.md shows.`
  );
}

/** The key as Gradle's environment. One is made only where there is no trace of an earlier one. */
export function signingEnvironment() {
  if (!existsSync(KEY_FOLDER) || readdirSync(KEY_FOLDER).length === 0) makeKey();
  const lost = (path) =>
    new Refusal(
      `${path} is missing. Put it back from your copy: an app signed with a new key cannot update the installed one.`
    );
  if (!existsSync(SETTINGS)) throw lost(SETTINGS);
  const key = JSON.parse(readFileSync(SETTINGS, 'utf8'));
  const storeFile = resolve(KEY_FOLDER, key.storeFile);
  if (!existsSync(storeFile)) throw lost(storeFile);
  return {
    ORG_GRADLE_PROJECT_releaseStoreFile: storeFile,
    ORG_GRADLE_PROJECT_releaseStorePassword: key.storePassword,
    ORG_GRADLE_PROJECT_releaseKeyAlias: key.keyAlias,
    ORG_GRADLE_PROJECT_releaseKeyPassword: key.keyPassword ?? key.storePassword,
  };
}
