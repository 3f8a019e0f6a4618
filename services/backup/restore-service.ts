import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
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
  readTableShapes,
  resetTables,
  type TableShape,
} from '@/db/whole-book';
import { attachmentFiles } from '@/device/attachment-files';
import { settingsFields, typedSettingsOf } from '@/rules/settings/profile';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';
import { damaged, textAt, type Backup } from './backup-reader';
import { attachmentName, attachmentPath, partPath } from './format';

const layoutOf = (tables: TableShape[]) =>
  JSON.stringify(tables.map(({ name, columns }) => [name, columns]));

async function loadTables(db: Db, { manifest, entries }: Backup, pace: Pace) {
  const shapes = await readTableShapes(db);
  if (layoutOf(shapes) !== layoutOf(manifest.tables)) throw damaged();
  const total = manifest.tables.reduce((sum, { parts }) => sum + parts.length, 0);
  let done = 0;
  for (const [place, shape] of shapes.entries()) {
    const { parts, rows } = manifest.tables[place]!;
    // A migration step may have put in rows of its own, which the backup holds too.
    await clearTable(db, shape);
    for (const index of parts.keys()) {
      await insertPart(db, shape, textAt(entries, partPath(shape.name, index)));
      await pace(++done / total);
    }
    if ((await countRows(db, shape)) !== rows) throw damaged();
  }
}

/** The app cannot start without a profile, and it opens whatever portal the profile names. */
const hasSoundProfile = (db: Db) =>
  readProfile(db).then(
    (profile) => settingsFields.safeParse(typedSettingsOf(profile)).success,
    () => false
  );

const isSame = (a: Uint8Array, b: Uint8Array) =>
  a.length === b.length && a.every((byte, at) => byte === b[at]);

/** Never writes over a file, because the old book needs its own until the transaction commits. */
async function writeAttachments(db: Db, { entries }: Backup, pace: Pace) {
  for (const { name } of await db
    .selectDistinct({ name: attachments.fileName })
    .from(attachments)) {
    if (!attachmentName.safeParse(name).success) throw damaged();
    const bytes = entries.get(attachmentPath(name));
    if (!bytes) continue;
    const held = await attachmentFiles.read(name);
    if (!held) await attachmentFiles.write(name, bytes);
    else if (!isSame(held, bytes)) {
      const fileName = name.replace(/^[^.]*/, randomUUID());
      await attachmentFiles.write(fileName, bytes);
      await db.update(attachments).set({ fileName }).where(eq(attachments.fileName, name));
    }
    await pace(1);
  }
}

/**
 * Replaces the whole book with a backup, or changes nothing. The rows go into the tables of the
 * version that made them, and then through the migrations that a phone would have run since.
 */
export async function restoreBackup(backup: Backup, watch?: Watch) {
  const pace = pacer(watch);
  const { schema } = backup.manifest;
  try {
    await rebuildBook(async (db, driver) => {
      await resetTables(db, driver, STEPS.slice(0, schema));
      await loadTables(db, backup, pace);
      await upgrade(driver, schema);
      if ((await hasOrphanRows(db)) || !(await hasSoundProfile(db))) throw damaged();
      await writeAttachments(db, backup, pace);
      await pace(1);
    });
  } finally {
    // Takes the files of whichever book lost. The next start sweeps again.
    await sweepAttachmentFiles().catch(console.warn);
  }
}
