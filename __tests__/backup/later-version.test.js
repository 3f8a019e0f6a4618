import { STEPS } from '@/db/migrations/steps';
import { dump, fixture, freshBook } from '../support/book';
import { bookOf, everything, makeBackup, restore, schemaOf } from './support';

// The app as a later release might be: one migration rebuilds the table that most others cascade
// from, and the next renames a column and adds a table with a row of its own.
jest.mock('@/db/migrations/steps', () => ({
  STEPS: [
    ...jest.requireActual('@/db/migrations/steps').STEPS,
    `PRAGMA foreign_keys = OFF;
   CREATE TABLE set_aside AS SELECT * FROM policies;
   DELETE FROM policies;
   INSERT INTO policies SELECT * FROM set_aside;
   DROP TABLE set_aside;
   PRAGMA foreign_keys = ON;`,
    `ALTER TABLE saved_filters RENAME COLUMN name TO title;
   UPDATE saved_filters SET title = upper(title);
   CREATE TABLE branches (name text PRIMARY KEY);
   INSERT INTO branches VALUES ('Main');`,
  ],
}));

const OLD_BACKUP = fixture('released/v1-backup.zip');

test('an old backup goes through the migrations made since', async () => {
  const driver = await bookOf('Ravi', 3);
  await restore(OLD_BACKUP);
  const tables = dump(driver);
  expect(tables.saved_filters).toMatchObject([{ title: 'MONTHLY' }]);
  expect(tables.branches).toEqual([{ name: 'Main' }]);
  expect([tables.attachments.length, tables.sync_changes.length]).toEqual([1, 1]);
  expect(driver.database.pragma('user_version', { simple: true })).toBe(STEPS.length);
  expect(schemaOf(driver)).toEqual(schemaOf(await freshBook()));
});

test('a table that the backup code has never heard of is backed up and restored', async () => {
  const driver = await bookOf('Ravi', 3);
  driver.database.exec("INSERT INTO branches VALUES ('Aluva')");
  const before = everything(driver);
  await restore(await makeBackup());
  expect(everything(driver)).toEqual(before);
});

test('a migration that fails on the backup’s rows leaves the book as it was', async () => {
  const driver = await bookOf('Ravi', 3);
  const before = everything(driver);
  STEPS.push("INSERT INTO branches SELECT 'Main' FROM saved_filters");
  try {
    await expect(restore(OLD_BACKUP)).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_PRIMARYKEY',
    });
  } finally {
    STEPS.pop();
  }
  expect(everything(driver)).toEqual(before);
});
