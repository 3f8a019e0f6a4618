import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

/** A failure whose message says what to do. */
export class Refusal extends Error {}

export function run(what, command, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (status !== 0)
    throw new Refusal(`${what} failed. ${error?.message ?? 'Its output is above.'}`);
}

export const expo = (args, env) =>
  run(
    `expo ${args[0]}`,
    process.execPath,
    [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args],
    { env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env } }
  );

/** Generates android/ or ios/ afresh. Expo would also list itself under package.json's dependencies. */
export function prebuild(platform) {
  const manifest = readFileSync('package.json');
  try {
    expo(['prebuild', '--platform', platform, '--no-install'], { EXPO_NO_GIT_STATUS: '1' });
  } finally {
    writeFileSync('package.json', manifest);
  }
}
