import { readBook, type Db } from '@/db/connection';
import { SCHEMA_VERSION } from '@/db/migrate';
import { readProfile } from '@/db/profile-table';
import { attachments } from '@/db/schema/attachments';
import { countRows, readBookCounts, readPart, readTableShapes } from '@/db/whole-book';
import { attachmentFiles } from '@/device/attachment-files';
import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { zipOf, type ZipEntry } from '@/utils/zip-writer';
import {
  APP,
  attachmentPath,
  BACKUP_LIMITS,
  checksumOf,
  FORMAT,
  MANIFEST,
  manifestFields,
  partPath,
  SIZE_LIMIT,
  type Manifest,
} from './format';

export const countBook = () => readBook(readBookCounts);

const tooLarge = () =>
  new AgentError(
    `A backup can hold ${SIZE_LIMIT} and ${formatCount(BACKUP_LIMITS.entries)} files, and this book needs more. Delete some attachments, then try again.`
  );

/** Gathers a zip's entries, and stops as soon as a restore would refuse them. */
function entryList() {
  const entries: ZipEntry[] = [];
  let size = 0;
  function add(path: string, content: string | Uint8Array) {
    const isText = typeof content === 'string';
    const bytes = isText ? new TextEncoder().encode(content) : content;
    size += bytes.length;
    entries.push({ path, bytes, compresses: isText });
    if (size > BACKUP_LIMITS.unpackedBytes || entries.length > BACKUP_LIMITS.entries) {
      throw tooLarge();
    }
  }
  return { entries, add };
}

type Add = ReturnType<typeof entryList>['add'];

async function addTables(db: Db, add: Add, pace: Pace) {
  const tables: Manifest['tables'] = [];
  for (const shape of await readTableShapes(db)) {
    tables.push({ ...shape, rows: await countRows(db, shape), parts: [] });
  }
  const total = tables.reduce((sum, { rows }) => sum + rows, 0);
  let done = 0;
  for (const table of tables) {
    let part = await readPart(db, table, Number.MIN_SAFE_INTEGER);
    while (part.rows > 0) {
      add(partPath(table.name, table.parts.length), part.json);
      table.parts.push(await checksumOf(part.json));
      await pace((done += part.rows) / total);
      part = await readPart(db, table, part.last);
    }
  }
  return tables;
}

/** A file that has gone from the phone is left out: it must not cost the agent the whole backup. */
async function addAttachments(db: Db, add: Add, pace: Pace) {
  const names: string[] = [];
  for (const { name } of await db
    .selectDistinct({ name: attachments.fileName })
    .from(attachments)) {
    const bytes = await attachmentFiles.read(name);
    if (!bytes) continue;
    add(attachmentPath(name), bytes);
    names.push(name);
    await pace(1);
  }
  return names;
}

/** The whole book at one moment, as a zip. */
export async function makeBackup(watch?: Watch) {
  const pace = pacer(watch);
  const reading: Pace = (share) => pace(share / 2);
  const { entries, add } = entryList();
  const manifest = await readBook(async (db): Promise<Manifest> => ({
    app: APP,
    format: FORMAT,
    schema: SCHEMA_VERSION,
    madeAt: Date.now(),
    agent: (await readProfile(db)).name,
    counts: await readBookCounts(db),
    tables: await addTables(db, add, reading),
    attachments: await addAttachments(db, add, reading),
  }));
  add(MANIFEST, JSON.stringify(manifestFields.parse(manifest), null, 2));
  const zip = await zipOf(entries, (share) => pace((1 + share) / 2));
  if (zip.length > BACKUP_LIMITS.unpackedBytes) throw tooLarge();
  return zip;
}
