import { eq } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { SCHEMA_VERSION } from '@/db/migrate';
import { readProfile, writeProfile } from '@/db/profile-table';
import { attachments } from '@/db/schema/attachments';
import { policies } from '@/db/schema/policies';
import {
  countRows,
  readBookCounts,
  readPart,
  readSequences,
  readTableShapes,
} from '@/db/whole-book';
import { attachmentFiles } from '@/device/attachment-files';
import type { MadeBackup } from '@/types/backup-types';
import type { ByteSink } from '@/utils/byte-source';
import { AgentError } from '@/utils/errors';
import { formatCount } from '@/utils/format';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { zipWriter } from '@/utils/zip-writer';
import { encrypting, type BackupKey } from './encryption';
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

/** A typical attachment takes about as long as this many rows. */
const ROWS_PER_ATTACHMENT = 1000;

export const countBook = () => readBook(readBookCounts);

/** The oldest write among some real policies, which is enough to date a book. Null with none. */
export const loadOldestWork = () =>
  readBook(async (db) => {
    const some = await db
      .select({ at: policies.updatedAt })
      .from(policies)
      .where(eq(policies.isSample, false))
      .limit(100);
    return some.length > 0 ? Math.min(...some.map(({ at }) => at)) : null;
  });

export const noteBackup = (lastBackupAt: number) =>
  changeBook((db) => writeProfile(db, { lastBackupAt }));

const tooLarge = () =>
  new AgentError(
    `A backup can hold ${SIZE_LIMIT} and ${formatCount(BACKUP_LIMITS.entries)} files, and this book needs more. Delete some attachments, then try again.`
  );

/** A zip that stops as soon as a restore would refuse it. `work` is the sum of what is added. */
async function startArchive(sink: ByteSink, key: BackupKey | null, work: number, pace: Pace) {
  const used = { entries: 0, unpacked: 0, written: 0, work: 0 };
  const counting: ByteSink = async (bytes) => {
    if ((used.written += bytes.length) > BACKUP_LIMITS.unpackedBytes) throw tooLarge();
    await sink(bytes);
  };
  const envelope = key && (await encrypting(counting, key));
  const zip = zipWriter(envelope?.write ?? counting);
  return {
    async add(path: string, content: string | Uint8Array, itsWork: number) {
      const isText = typeof content === 'string';
      const bytes = isText ? new TextEncoder().encode(content) : content;
      if (
        bytes.length > BACKUP_LIMITS.entryBytes ||
        (used.unpacked += bytes.length) > BACKUP_LIMITS.unpackedBytes ||
        ++used.entries > BACKUP_LIMITS.entries
      ) {
        throw tooLarge();
      }
      const before = used.work;
      used.work += itsWork;
      return zip.add(path, bytes, isText ? 1 : 0, (share) =>
        pace((before + share * itsWork) / work)
      );
    },
    async end() {
      await zip.end();
      await envelope?.end();
    },
  };
}

type Archive = Awaited<ReturnType<typeof startArchive>>;

async function listTables(db: Db) {
  const tables: Manifest['tables'] = [];
  for (const shape of await readTableShapes(db)) {
    tables.push({ ...shape, rows: await countRows(db, shape), parts: [] });
  }
  return tables;
}

async function addTable(db: Db, archive: Archive, table: Manifest['tables'][number]) {
  let part = await readPart(db, table, Number.MIN_SAFE_INTEGER);
  while (part.rows > 0) {
    await archive.add(partPath(table.name, table.parts.length), part.json, part.rows);
    table.parts.push(await checksumOf(part.json));
    part = await readPart(db, table, part.last);
  }
}

const listAttachments = (db: Db) =>
  db
    .select({ name: attachments.fileName, policyNo: policies.policyNo })
    .from(attachments)
    .innerJoin(policies, eq(policies.id, attachments.policyId))
    .groupBy(attachments.fileName);

/** A file that has gone from the phone must not cost the agent the whole backup, so it is reported. */
async function addAttachments(archive: Archive, files: { name: string; policyNo: string }[]) {
  const crcs = new Map<string, number>();
  const missing: string[] = [];
  for (const { name, policyNo } of files) {
    const bytes = await attachmentFiles.read(name);
    if (!bytes?.length) missing.push(policyNo);
    else crcs.set(name, await archive.add(attachmentPath(name), bytes, ROWS_PER_ATTACHMENT));
  }
  return { crcs, missing };
}

/** Writes the whole book at one moment: a zip, which a key encrypts. */
export const writeBackup = (sink: ByteSink, key: BackupKey | null, watch?: Watch) =>
  readBook(async (db): Promise<MadeBackup> => {
    const madeAt = Date.now();
    const tables = await listTables(db);
    const files = await listAttachments(db);
    const work = tables.reduce((sum, { rows }) => sum + rows, files.length * ROWS_PER_ATTACHMENT);
    const archive = await startArchive(sink, key, Math.max(work, 1), pacer(watch));
    for (const table of tables) await addTable(db, archive, table);
    const { crcs, missing } = await addAttachments(archive, files);
    const manifest: Manifest = {
      app: APP,
      format: FORMAT,
      schema: SCHEMA_VERSION,
      madeAt,
      agent: (await readProfile(db)).name,
      counts: { ...(await readBookCounts(db)), attachments: crcs.size },
      tables,
      attachments: [...crcs.keys()],
      attachmentCrcs: [...crcs.values()],
      sequences: await readSequences(db),
    };
    await archive.add(MANIFEST, JSON.stringify(manifestFields.parse(manifest), null, 2), 0);
    await archive.end();
    return { madeAt, missing };
  });
