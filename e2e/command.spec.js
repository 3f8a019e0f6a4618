const { execFileSync, spawnSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const { join, relative } = require('node:path');
const { test, expect } = require('@playwright/test');
const { bin } = require('../package.json');

const ROOT = join(__dirname, '..');
const COMMAND = bin['insurance-agent-tracker'];

const run = (...args) =>
  spawnSync(process.execPath, [join(ROOT, COMMAND), ...args], {
    encoding: 'utf8',
    timeout: 20_000,
  });

test('the command explains itself and refuses bad options', () => {
  expect(run('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/^Usage: insurance-agent-tracker \[--port N\][^]*4747/),
  });
  for (const port of ['abc', '0', '65536', '80.5', '-1', '']) {
    expect(run(`--port=${port}`)).toMatchObject({
      status: 2,
      stderr: `insurance-agent-tracker: --port needs a number from 1 to 65535, not "${port}".\n`,
    });
  }
  for (const args of [['--port'], ['--host', 'x'], ['extra']]) {
    expect(run(...args)).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
  }
});

test('the command says so when its port is busy', ({ baseURL }) => {
  const { port } = new URL(baseURL);
  expect(run('--port', port)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`port ${port} is in use`),
  });
});

test('the command serves the build and nothing beside it', async ({ request }) => {
  expect((await request.get('/')).headers()['cache-control']).toBe('no-cache');
  for (const path of ['/package.json', '/..%2fpackage.json', '/%00', '/%']) {
    expect((await request.get(path)).status(), path).toBe(404);
  }
});

test('the package holds the command, its one library and the whole build', () => {
  const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
    cwd: ROOT,
  });
  const built = readdirSync(join(ROOT, 'dist'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(ROOT, join(entry.parentPath, entry.name)));
  expect(JSON.parse(listing)[0].files.map(({ path }) => path)).toEqual(
    expect.arrayContaining([COMMAND, 'node_modules/sirv/package.json', ...built])
  );
});
