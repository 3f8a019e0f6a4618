import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

// The real commands and the real `expo prebuild`, in a copy. Gradle is a stand-in that notes how it
// was called, and the SDK is an empty folder.

const ROOT = join(__dirname, '../..');
const copy = fs.mkdtempSync(join(tmpdir(), 'native-projects-'));
const at = (...path) => join(copy, ...path);
const read = (...path) => fs.readFileSync(at(...path), 'utf8');
const own = (name) => fs.readFileSync(join(ROOT, name), 'utf8');

const GRADLE = `const fs = require('fs');
fs.mkdirSync('app/build/outputs/apk/release', { recursive: true });
fs.writeFileSync('app/build/outputs/apk/release/app-release.apk', JSON.stringify({ args: process.argv.slice(2), env: process.env }));`;
const KEYTOOL = `require('fs').writeFileSync(process.argv.at(-1), String(Math.random()));`;
const hasKeytool = !spawnSync('keytool', ['-help']).error;

function program(path, source) {
  fs.mkdirSync(join(path, '..'), { recursive: true });
  fs.writeFileSync(path, `#!${process.execPath}\n${source}`, { mode: 0o755 });
}

function phone(args, env) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [join(ROOT, 'scripts/phone.mjs'), ...args],
    {
      cwd: copy,
      encoding: 'utf8',
      env: {
        ...process.env,
        ANDROID_HOME: at('sdk'),
        APK_KEY_DIR: at('key'),
        GRADLE: at('gradle'),
        JAVA_HOME: hasKeytool ? '' : at('jdk'),
        ...env,
      },
    }
  );
  return { status, said: stdout + stderr };
}

const { version } = JSON.parse(own('package.json'));
const lastBuild = () => JSON.parse(read(`dist-phone/agent-tracker-${version}.apk`));
const keyFiles = () => fs.readdirSync(at('key')).map((name) => [name, read('key', name)]);

let firstBuild, manifest;

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    fs.cpSync(join(ROOT, name), at(name), { recursive: true });
  }
  fs.symlinkSync(join(ROOT, 'node_modules'), at('node_modules'));
  fs.mkdirSync(at('sdk'));
  program(at('gradle'), GRADLE);
  program(at('jdk/bin/keytool'), KEYTOOL);
  firstBuild = phone(['apk']);
  expect(firstBuild).toMatchObject({ status: 0 });
  expect(phone(['prebuild', 'ios'])).toMatchObject({ status: 0 });
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    at('android/app/src/main/AndroidManifest.xml')
  ));
}, 240_000);

afterAll(() => fs.rmSync(copy, { recursive: true }));

test('generating changes no source file, and the app has the package’s version', () => {
  expect([read('package.json'), read('app.json')]).toEqual([own('package.json'), own('app.json')]);
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
});

test.each(['android', 'apple'])('autolinking finds every native module for %s', (platform) => {
  const found = (command, name) =>
    JSON.parse(
      execFileSync(
        process.execPath,
        [require.resolve('expo/bin/autolinking'), command, '--platform', name, '--json'],
        { cwd: ROOT }
      )
    );
  const linked = [
    ...found('resolve', platform).modules.map(({ packageName }) => packageName),
    ...Object.keys(found('react-native-config', platform.replace('apple', 'ios')).dependencies),
  ];
  const native = Object.keys(JSON.parse(own('package.json')).devDependencies).filter(
    (name) =>
      !['react-native', 'jest-expo'].includes(name) &&
      fs.existsSync(join(ROOT, 'node_modules', name, 'android')) &&
      (platform === 'android' || name !== 'expo-status-bar')
  );
  expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-webview']));
  expect(native.filter((name) => !linked.includes(name))).toEqual([]);
});

describe('Android', () => {
  test('asks only for the permissions that features use', () => {
    const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_CONTACTS',
      'RECORD_AUDIO',
    ]);
  });

  test('neither backs up the book nor registers for push', () => {
    const [application] = manifest.application;
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    expect(read('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
      /<device-transfer>\s*<exclude domain="root"/
    );
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'firebase_messaging_auto_init_enabled', 'android:value': 'false' },
    });
  });

  test('takes shared files into its one window, and no shared text', () => {
    const [activity] = manifest.application[0].activity;
    const typesFor = (action) =>
      activity['intent-filter']
        .find((filter) => filter.action[0].$['android:name'].endsWith(action))
        .data.map(({ $ }) => $['android:mimeType']);
    expect(activity.$['android:launchMode']).toBe('singleTask');
    expect(typesFor('SEND')).toEqual(
      expect.arrayContaining(['application/pdf', 'application/vnd.ms-excel', 'text/csv'])
    );
    expect([...typesFor('SEND'), ...typesFor('SEND_MULTIPLE')]).not.toContain('text/plain');
  });

  test('signs a release with the passed key, and only a debug build with the debug key', () => {
    const gradle = read('android/app/build.gradle');
    const uses = [...gradle.matchAll(/(\w+) \{\s*signingConfig signingConfigs\.(\w+)/g)];
    expect(uses.map(([, build, key]) => [build, key])).toEqual([
      ['debug', 'debug'],
      ['release', 'release'],
    ]);
    expect(gradle.match(/signingConfigs\./g)).toHaveLength(2);
    for (const [, name] of gradle.matchAll(/findProperty\('(release\w+)'\)/g)) {
      expect(lastBuild().env[`ORG_GRADLE_PROJECT_${name}`]).toBeTruthy();
    }
  });
});

describe('iOS', () => {
  const plistAt = (path) => plist.parse(read('ios', path));

  test('has a scene manifest, without which it stops at launch', () => {
    expect(plistAt('AgentTracker/Info.plist').UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
    expect(read('ios/AgentTracker/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  test('keeps the book out of iCloud', () => {
    expect(read('ios/AgentTracker/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('has one entitlement, the group through which files are shared to it', () => {
    const { ExpoShareIntoAppGroupId: group } = plistAt('AgentTracker/Info.plist');
    for (const target of ['AgentTracker', 'expo-sharing-extension']) {
      expect(plistAt(`${target}/${target}.entitlements`)).toEqual({
        'com.apple.security.application-groups': [group],
      });
    }
    expect(read('ios/expo-sharing-extension/Info.plist')).toMatch(/SupportsFileWithMaxCount/);
  });

  test('explains only the permissions that features use', () => {
    const keys = Object.keys(plistAt('AgentTracker/Info.plist'));
    expect(keys.filter((key) => /Usage|Background/.test(key)).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSSpeechRecognitionUsageDescription',
    ]);
  });
});

describe('the APK command', () => {
  test('makes a key outside the generated folders, says to keep it, and never shows its password', () => {
    const { args, env } = lastBuild();
    expect(args[0]).toBe(':app:assembleRelease');
    expect(env.ORG_GRADLE_PROJECT_releaseStoreFile).toBe(at('key/release.p12'));
    expect(firstBuild.said).toContain(`Keep a private copy of ${at('key')}`);
    expect(firstBuild.said + args).not.toContain(env.ORG_GRADLE_PROJECT_releaseStorePassword);
    expect(fs.statSync(at('key/signing.json')).mode & 0o077).toBe(0);
  });

  test('uses the same key for the next build', () => {
    const before = keyFiles();
    expect(phone(['apk']).status).toBe(0);
    expect(keyFiles()).toEqual(before);
  }, 120_000);

  test.each(['release.p12', 'signing.json'])('makes no new key when %s is lost', (name) => {
    fs.cpSync(at('key'), at(`without-${name}`), { recursive: true });
    fs.rmSync(at(`without-${name}`, name));
    expect(phone(['apk'], { APK_KEY_DIR: at(`without-${name}`) })).toEqual({
      status: 1,
      said: expect.stringMatching(`${name} is missing. Put it back`),
    });
  });

  test('neither deletes nor replaces a key that was made by hand in android/', () => {
    fs.writeFileSync(at('android/app/mine.keystore'), 'key');
    expect(phone(['apk'], { APK_KEY_DIR: at('new-key') })).toEqual({
      status: 1,
      said: expect.stringMatching(/mine\.keystore would be deleted/),
    });
    expect([read('android/app/mine.keystore'), fs.existsSync(at('new-key'))]).toEqual([
      'key',
      false,
    ]);
  });

  test('says what to install where there is no SDK', () => {
    expect(phone(['apk'], { ANDROID_HOME: at('nowhere') })).toEqual({
      status: 1,
      said: expect.stringMatching(/^No Android SDK was found/),
    });
  });
});
