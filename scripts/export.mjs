// Exports the app's bundles: `web` to dist/, phone platforms to dist-phone/.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const platforms = process.argv.slice(2);
const options = platforms.includes('web')
  ? ['--output-dir', 'dist']
  : // Hermes ships no bytecode compiler for Arm Linux.
    ['--output-dir', 'dist-phone', ...(process.arch === 'x64' ? [] : ['--no-bytecode'])];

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
