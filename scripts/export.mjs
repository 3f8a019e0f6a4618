// Exports the app's bundles: `web` to dist/, phone platforms to dist-phone/.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { sourceStamp } from './source-stamp.mjs';

const STAMP = 'dist/.built-from';
const PAGE = 'dist/index.html';
const SCRIPTS = '_expo/static/js/web';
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

/**
 * The readers and the chart are split off, so that start-up does not wait for them. The page fetches
 * them once it has started, so that they are there when the network has gone. They run only on use.
 */
function fetchSplitScriptsLater() {
  const page = readFileSync(PAGE, 'utf8');
  const later = readdirSync(`dist/${SCRIPTS}`)
    .filter((name) => name.endsWith('.js') && !name.startsWith('worker-') && !page.includes(name))
    .map((name) => `/${SCRIPTS}/${name}`);
  const loader = `addEventListener('started', () => { for (const src of ${JSON.stringify(later)}) document.head.append(Object.assign(document.createElement('script'), { src })); }, { once: true })`;
  writeFileSync(PAGE, page.replace('</head>', `<script>${loader}</script></head>`));
}

if (platforms.includes('web')) {
  // Installing builds too, so starting or testing right after it has nothing left to do.
  const stamp = sourceStamp();
  if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
    console.error('Building the app. This takes about a minute, once for each version.');
    expoExport('--output-dir', 'dist');
    fetchSplitScriptsLater();
    writeFileSync(STAMP, stamp);
  }
} else {
  // Hermes ships no bytecode compiler for Arm Linux.
  expoExport('--output-dir', 'dist-phone', ...(process.arch === 'x64' ? [] : ['--no-bytecode']));
}
