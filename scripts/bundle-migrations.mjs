// Gathers drizzle-kit's SQL files into one JSON list, which Metro, Jest and Node all import.
import { readFileSync, writeFileSync } from 'node:fs';

const read = (name) => readFileSync(`db/migrations/${name}`, 'utf8');
const steps = JSON.parse(read('meta/_journal.json')).entries.map(({ tag }) => read(`${tag}.sql`));
writeFileSync('db/migrations/statements.json', `${JSON.stringify(steps, null, 2)}\n`);
