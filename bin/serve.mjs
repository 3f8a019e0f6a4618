#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

const HOST = '127.0.0.1';
// A browser keeps one book for each address, so the default port never changes.
const DEFAULT_PORT = '4747';
const DIST = new URL('../dist/', import.meta.url);

const HELP = `Usage: insurance-agent-tracker [--port N]

Serves Insurance Agent Tracker to a browser on this computer only.

  --port N    The port, from 1 to 65535. The default is ${DEFAULT_PORT}.
  -h, --help  Show this text.

The browser keeps a separate book for each port, so use the same one every time.`;

function fail(message, exitCode = 1) {
  console.error(`insurance-agent-tracker: ${message}`);
  process.exit(exitCode);
}

function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', default: DEFAULT_PORT },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${error.message.split('\n')[0]}\n\n${HELP}`, 2);
  }
}

function serve(port) {
  const address = `http://${HOST}:${port}`;
  const refusals = {
    EADDRINUSE: `port ${port} is in use. If the app is already running, open ${address}. If not, stop the other program, or choose another --port, which starts a separate book.`,
    EACCES: `this user may not use port ${port}. Choose a --port above 1023.`,
  };
  // `dev` looks each file up as it is asked for and has the browser revalidate it, so an update
  // shows at the next reload.
  createServer(sirv(fileURLToPath(DIST), { dev: true, etag: true }))
    .on('error', (error) => fail(refusals[error.code] ?? error.message))
    .listen(port, HOST, () => console.log(`Insurance Agent Tracker: ${address}`));
}

const { help, port } = readOptions();
if (help) {
  console.log(HELP);
} else if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65_535) {
  fail(`--port needs a number from 1 to 65535, not "${port}".`, 2);
} else if (!existsSync(new URL('index.html', DIST))) {
  fail('the app has not been built. Run "npm run build" in its checkout.');
} else {
  serve(Number(port));
}
