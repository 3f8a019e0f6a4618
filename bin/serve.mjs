#!/usr/bin/env node
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';

// A browser keeps one book for each address, so the default port never changes.
const { values } = parseArgs({ options: { port: { type: 'string', default: '4747' } } });
const app = sirv(fileURLToPath(new URL('../dist', import.meta.url)), { etag: true });

createServer(app).listen(Number(values.port), '127.0.0.1', () =>
  console.log(`Insurance Agent Tracker: http://127.0.0.1:${values.port}`)
);
