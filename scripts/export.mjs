// Exports the app's bundles: `web` to dist/, phone platforms to dist-phone/.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { sourceStamp } from './source-stamp.mjs';

const STAMP = 'dist/.built-from';
const platforms = process.argv.slice(2);

const expoExport = (...options) =>
  execFileSync(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      'export',
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...options,
    ],
    { stdio: ['ignore', 2, 2], env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } }
  );

if (platforms.includes('web')) {
  // Installing builds too, so starting or testing right after it has nothing left to do.
  const stamp = sourceStamp();
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
    expoExport('--output-dir', 'dist');
    writeFileSync(STAMP, stamp);
  }
} else {
  // Hermes ships no bytecode compiler for Arm Linux.
  expoExport('--output-dir', 'dist-phone', ...(process.arch === 'x64' ? [] : ['--no-bytecode']));
}
