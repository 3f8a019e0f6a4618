import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SCHEMA_VERSION } from '@/db/migrate';
import type { ByteSource } from '@/utils/byte-source';
import { AgentError } from '@/utils/errors';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { DamagedZip, isZip, openZip, type Zip } from '@/utils/zip';
import { deriveKey, readEnvelope, type BackupKey } from './encryption';
import {
  attachmentPath,
  BACKUP_LIMITS,
  checksumOf,
  damaged,
  FORMAT,
  MANIFEST,
  manifestFields,
  manifestHead,
  partPath,
  SIZE_LIMIT,
  tooNew,
  type Manifest,
} from './format';
import { loadBackupKey } from './password-service';

/** A backup in which everything that the manifest lists was present and unchanged. */
export interface Backup {
  manifest: Manifest;
  /** What opened it. Null when it has no password. */
  key: BackupKey | null;
  /** Unpacks one entry from the file. */
  read(path: string, pace: Pace): Promise<Uint8Array>;
}

/** The backup has a password that this phone does not know, or not the one typed. */
export class PasswordNeeded extends AgentError {
  constructor() {
    super('That is not this backup’s password. Nothing was changed.');
  }
}

const foreign = () =>
  new AgentError(
    'This file is not an Agent Tracker backup. Choose a file made by “Back up now”. For a policy list, use “Import or sync”.'
  );

function blameBackup(error: unknown): never {
  throw error instanceof DamagedZip ? damaged() : error;
}

export const textOf = (bytes: Uint8Array) => legacyHookDecode(bytes, 'utf-8');

function parseManifest(text: string) {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw foreign();
  }
  const head = manifestHead.safeParse(json).data;
  if (!head) throw foreign();
  if (head.format > FORMAT || head.schema > SCHEMA_VERSION) throw tooNew();
  const manifest = manifestFields.safeParse(json).data;
  if (!manifest) throw damaged();
  return manifest;
}

async function unlock(file: ByteSource, password: string | undefined, watch?: Watch) {
  const envelope = await readEnvelope(file);
  if (!envelope) return { source: file, key: null };
  const key = await (password === undefined
    ? loadBackupKey()
    : deriveKey(password, watch, envelope.salt));
  const source = key && (await envelope.open(key));
  if (!source) throw new PasswordNeeded();
  return { source, key };
}

async function checkEntries({ manifest, read }: Backup, zip: Zip, pace: Pace) {
  const { tables, attachments, attachmentCrcs: crcs } = manifest;
  if (crcs && attachments.some((name, at) => zip.crcOf(attachmentPath(name)) !== crcs[at])) {
    throw damaged();
  }
  const entries = [
    ...tables.flatMap(({ name, parts }) =>
      parts.map((checksum, index) => ({ path: partPath(name, index), checksum }))
    ),
    ...attachments.map((name) => ({ path: attachmentPath(name), checksum: null })),
  ];
  if (entries.length >= zip.sizes.size) throw damaged();
  for (const [index, { path, checksum }] of entries.entries()) {
    const bytes = await read(path, (share) => pace((index + share) / entries.length));
    if (checksum !== null && (await checksumOf(textOf(bytes))) !== checksum) throw damaged();
  }
}

/**
 * Checks a whole backup without touching the book. With no password it tries the one that this phone
 * remembers.
 */
export async function readBackup(file: ByteSource, watch?: Watch, password?: string) {
  if (file.size > BACKUP_LIMITS.unpackedBytes) {
    throw new AgentError(`This file is larger than ${SIZE_LIMIT}, which is a backup’s limit.`);
  }
  const { source, key } = await unlock(file, password, watch);
  if (!isZip(await source.readAt(0, 4))) throw foreign();
  const pace = pacer(watch);
  const zip = await openZip(source, BACKUP_LIMITS, pace).catch(blameBackup);
  if (!zip.sizes.has(MANIFEST)) throw foreign();
  if ([...zip.sizes.values()].some((size) => size > BACKUP_LIMITS.entryBytes)) throw damaged();
  const read: Backup['read'] = (path, pace) => zip.read(path, pace).catch(blameBackup);
  const manifest = parseManifest(textOf(await read(MANIFEST, () => pace(0))));
  const backup: Backup = { manifest, key, read };
  await checkEntries(backup, zip, pace);
  return backup;
}
