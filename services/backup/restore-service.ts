import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { mergeActivityBack, setActivityAside } from '@/db/activity-restore';
import { rebuildBook, type Db } from '@/db/connection';
import { upgrade } from '@/db/migrate';
import { STEPS } from '@/db/migrations/steps';
import { readProfile } from '@/db/profile-table';
import { attachments } from '@/db/schema/attachments';
import {
  clearTable,
  countRows,
  hasOrphanRows,
  insertPart,
  raiseSequences,
  readSequences,
  readTableShapes,
  resetTables,
  withoutIndexes,
  type TableShape,
} from '@/db/whole-book';
import { attachmentFiles } from '@/device/attachment-files';
import { settingsFields, typedSettingsOf } from '@/rules/settings/profile';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { readingAhead } from '@/utils/read-ahead';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';
import { textOf, type Backup } from './backup-reader';
import { attachmentName, attachmentPath, damaged, partPath } from './format';

const layoutOf = (tables: TableShape[]) =>
  JSON.stringify(tables.map(({ name, columns }) => [name, columns]));

async function loadTables(db: Db, { manifest, read }: Backup, nextEntry: () => Pace) {
  const shapes = await readTableShapes(db);
  if (layoutOf(shapes) !== layoutOf(manifest.tables)) throw damaged();
  for (const [place, shape] of shapes.entries()) {
    const { parts, rows } = manifest.tables[place]!;
    // A migration step may have put in rows of its own, which the backup holds too.
    await clearTable(db, shape);
    const readPart = (index: number) => read(partPath(shape.name, index), nextEntry());
    await withoutIndexes(db, shape, async () => {
      for await (const bytes of readingAhead(parts.keys(), readPart))
        await insertPart(db, shape, textOf(bytes));
    });
    if ((await countRows(db, shape)) !== rows) throw damaged();
  }
}

/** The app cannot start without a profile, and it opens whatever portal the profile names. */
const hasSoundProfile = (db: Db) =>
  readProfile(db).then(
    (profile) => settingsFields.safeParse(typedSettingsOf(profile)).success,
    () => false
  );

const COMPARED_BYTES = 2 ** 16;

async function startsWith(whole: Uint8Array, start: Uint8Array, pace: Pace) {
  for (let at = 0; at < start.length; at++) {
    if (whole[at] !== start[at]) return false;
    if (at % COMPARED_BYTES === 0) await pace(1);
  }
  return true;
}

/**
 * Never writes over a file, because the old book needs its own until the transaction commits. The
 * phone's file stays where the backup has none, the same one, or only the start of it.
 */
async function writeAttachments(db: Db, { manifest, read }: Backup, nextEntry: () => Pace) {
  const included = new Set(manifest.attachments);
  for (const { name } of await db
    .selectDistinct({ name: attachments.fileName })
    .from(attachments)) {
    if (!attachmentName.safeParse(name).success) throw damaged();
    if (!included.has(name)) continue;
    const pace = nextEntry();
    const bytes = await read(attachmentPath(name), pace);
    const held = await attachmentFiles.read(name);
    if (!held) await attachmentFiles.write(name, bytes);
    else if (!(await startsWith(held, bytes, pace))) {
      const fileName = name.replace(/^[^.]*/, randomUUID());
      await attachmentFiles.write(fileName, bytes);
      await db.update(attachments).set({ fileName }).where(eq(attachments.fileName, name));
    }
  }
}

/** Gives each of a backup's entries in turn an equal part of the progress. */
function entryPacer({ tables, attachments }: Backup['manifest'], pace: Pace) {
  const total = tables.reduce((sum, { parts }) => sum + parts.length, attachments.length);
  let started = 0;
  return (): Pace => {
    const done = started++;
    return (share) => pace((done + share) / total);
  };
}

/**
 * Replaces the whole book with a backup, or changes nothing. The rows go into the tables of the
 * version that made them, and then through the migrations that a phone would have run since.
 */
export async function restoreBackup(backup: Backup, watch?: Watch) {
  const pace = pacer(watch);
  const { schema, sequences } = backup.manifest;
  const nextEntry = entryPacer(backup.manifest, pace);
  try {
    await rebuildBook(async (db, driver) => {
      const ownSequences = await readSequences(db);
      await setActivityAside(db);
      await resetTables(db, driver, STEPS.slice(0, schema));
      await loadTables(db, backup, nextEntry);
      await upgrade(driver, schema);
      await mergeActivityBack(db);
      // The log names clients who have gone, so an id that either book gave is never given again.
      await raiseSequences(db, [...sequences, ...ownSequences]);
      if ((await hasOrphanRows(db)) || !(await hasSoundProfile(db))) throw damaged();
      await writeAttachments(db, backup, nextEntry);
      await pace(1);
    });
  } finally {
    // Takes the files of whichever book lost. The next start sweeps again.
    await sweepAttachmentFiles().catch(console.warn);
  }
}
