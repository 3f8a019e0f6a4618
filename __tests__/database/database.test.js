import fc from 'fast-check';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { literal } from '@/db/bulk';
import { changeBook, connect, readBook } from '@/db/connection';
import { migrate, SCHEMA_VERSION } from '@/db/migrate';
import { STEPS } from '@/db/migrations/steps';
import { policies } from '@/db/schema/policies';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { csvOf, dump, freshBook, importFile } from '../support/book';

test('a database from a newer version is refused, byte for byte untouched', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'book-'));
  const path = join(folder, 'book.db');
  const driver = openNodeDriver(path);
  await driver.exec(`create table future (x); pragma user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = readFileSync(path);
  await expect(connect(driver)).rejects.toThrow(/newer version/);
  driver.database.close();
  expect(readFileSync(path).equals(bytes)).toBe(true);
  rmSync(folder, { recursive: true });
});

test('a failing migration changes nothing, and a mended one then runs', async () => {
  const book = await freshBook();
  await importFile(csvOf([{}]));
  const before = dump(book);
  const good = 'alter table policies add nominee text';
  await expect(
    migrate(book, [...STEPS, good, 'delete from policies; select broken'])
  ).rejects.toThrow(/is as it was/);
  expect(dump(book)).toEqual(before);
  await migrate(book, [...STEPS, good]);
  expect(dump(book).policies).toEqual([{ ...before.policies[0], nominee: null }]);
});

test('a read never sees the inside of a transaction that fails', async () => {
  await freshBook();
  await importFile(csvOf([{}]));
  const failing = changeBook(async (db) => {
    await db.delete(policies);
    await new Promise((resume) => setTimeout(resume));
    throw new Error('stop');
  });
  const counted = readBook((db) => db.$count(policies));
  await expect(failing).rejects.toThrow('stop');
  expect(await counted).toBe(1);
});

test('any text stays the same text as a literal', () => {
  const { database } = openNodeDriver();
  const unit = fc.oneof(
    fc.constantFrom("'", "''", '\0', '\\', '--', ');', '?', '$&'),
    fc.string({ unit: 'grapheme' })
  );
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(
        database
          .prepare(`select ${literal(text)}`)
          .raw()
          .all()
      ).toEqual([[text]]);
    }),
    { numRuns: 2000 }
  );
});
