import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { SCHEMA_VERSION } from '@/db/migrate';
import type { PickedFile } from '@/types/file-types';
import { AgentError } from '@/utils/errors';
import { pacer, type Watch } from '@/utils/pacing';
import { isZip, unzip } from '@/utils/zip';
import {
  attachmentPath,
  BACKUP_LIMITS,
  checksumOf,
  FORMAT,
  MANIFEST,
  manifestFields,
  manifestHead,
  partPath,
  SIZE_LIMIT,
  type Manifest,
} from './format';

/** A backup in which everything that the manifest lists is present and unchanged. */
export interface Backup {
  manifest: Manifest;
  entries: ReadonlyMap<string, Uint8Array>;
}

export const damaged = () =>
  new AgentError(
    'This backup is damaged, or was edited after it was made. Choose another copy. Nothing was changed.'
  );

const foreign = () =>
  new AgentError(
    'This file is not an Agent Tracker backup. Choose a zip made by “Back up now”. For a policy list, use “Import or sync”.'
  );

export function textAt(entries: Backup['entries'], path: string) {
  const bytes = entries.get(path);
  if (!bytes) throw damaged();
  return legacyHookDecode(bytes, 'utf-8');
}

function readManifest(entries: Backup['entries']) {
  let json: unknown;
  try {
    json = JSON.parse(textAt(entries, MANIFEST));
  } catch {
    throw foreign();
  }
  const head = manifestHead.safeParse(json).data;
  if (!head) throw foreign();
  if (head.format > FORMAT || head.schema > SCHEMA_VERSION) {
    throw new AgentError(
      'This backup was made by a newer version of the app. Update the app, then restore it. Nothing was changed.'
    );
  }
  const manifest = manifestFields.safeParse(json).data;
  if (!manifest) throw damaged();
  return manifest;
}

/** Unpacks and checks a backup without touching the book. */
export async function readBackup(file: PickedFile, watch?: Watch): Promise<Backup> {
  if (file.size > BACKUP_LIMITS.unpackedBytes) {
    throw new AgentError(`This file is larger than ${SIZE_LIMIT}, which is a backup’s limit.`);
  }
  const pace = pacer(watch);
  const bytes = await file.read();
  if (!isZip(bytes)) throw foreign();
  const entries = await unzip(bytes, BACKUP_LIMITS, (share) => pace(share / 2));
  const manifest = readManifest(entries);
  if (!manifest.attachments.every((name) => entries.has(attachmentPath(name)))) throw damaged();

  const parts = manifest.tables.flatMap(({ name, parts }) =>
    parts.map((checksum, index) => ({ path: partPath(name, index), checksum }))
  );
  if (parts.length > entries.size) throw damaged();
  for (const [index, { path, checksum }] of parts.entries()) {
    if ((await checksumOf(textAt(entries, path))) !== checksum) throw damaged();
    await pace((1 + index / parts.length) / 2);
  }
  return { manifest, entries };
}
