import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from '@/db/connection';
import { attachmentFiles } from '@/device/attachment-files';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { commitImport } from '@/services/import/commit-service';
import { planImport } from '@/services/import/plan-service';
import { listPolicies } from '@/services/policies/policy-list-service';

export { csvOf } from './csv';

export const TODAY = 20270106;

export const fixturePath = (name) => join(__dirname, '../fixtures', name);
export const fixture = (name) => readFileSync(fixturePath(name));

/** Connects the app to a new, real SQLite database and returns its driver. */
export async function freshBook(path) {
  attachmentFiles.files.clear();
  const driver = openNodeDriver(path);
  await connect(driver);
  return driver;
}

export function fileOf(content, name = 'book.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, mimeType: '', size: bytes.length, read: async () => bytes };
}

/** Ticks for a sync: every row of each group that is named is on or off. */
export const ticksOf = (groups) =>
  Object.fromEntries(
    Object.entries(groups).map(([group, all]) => [group, { all, except: new Set() }])
  );

/** One sync of these files, given by name. Returns its plan. */
export async function importFiles(files, today = TODAY, groups = {}) {
  const picked = Object.entries(files).map(([name, content]) => fileOf(content, name));
  const plan = await planImport(picked, today);
  await commitImport(plan, ticksOf(groups));
  return plan;
}

export const importFile = (content, today = TODAY, takesOlderFup = false) =>
  importFiles({ 'book.csv': content }, today, { olderFup: takesOlderFup });

export async function allPolicies(today = TODAY, view = {}) {
  const { listing } = await listPolicies({ search: '', filter: {}, sort: 'name', ...view }, today);
  return listing.read(0, listing.count);
}

/** Every row of every table, to compare before and after. */
export function dump({ database }) {
  const tables = database
    .prepare("select name from sqlite_master where type = 'table' order by name")
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((name) => [name, database.prepare(`select * from "${name}"`).all()])
  );
}

/** The cases of fixtures/FOLDER/cases.json whose names start so, with their options read. */
export function casesOf(folder, start = '') {
  return JSON.parse(fixture(`${folder}/cases.json`))
    .filter(({ name }) => name.startsWith(start))
    .map((found) => {
      const option = (name) =>
        found.args.includes(name) ? found.args[found.args.indexOf(name) + 1] : undefined;
      const day = (name) => option(name) && Number(option(name).replaceAll('-', ''));
      return {
        ...found,
        contents: found.files.map((name) => fixture(`${folder}/${name}`)),
        today: day('--today'),
        range: { from: day('--from'), to: day('--to') },
        lead: Number(option('--lead') ?? 15),
        query: JSON.parse(option('--query') ?? '{}'),
      };
    });
}
