import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { z } from 'zod';
import { AgentError } from '@/utils/errors';

// Backups outlive the app that made them. Add to this format only in ways that leave every
// earlier backup readable; docs/backup-and-privacy.md describes it.

export const APP = 'insurance-agent-tracker';
export const FORMAT = 1;
export const MANIFEST = 'backup.json';

/**
 * For making and restoring alike. `unpackedBytes` holds for the file and for what it unpacks to.
 * One entry at a time is in memory.
 */
export const BACKUP_LIMITS = { entries: 20_000, unpackedBytes: 2 ** 30, entryBytes: 32 * 2 ** 20 };
export const SIZE_LIMIT = `${BACKUP_LIMITS.unpackedBytes / 2 ** 30} GB`;

export const damaged = () =>
  new AgentError(
    'This backup is damaged or incomplete, or was edited after it was made. Choose another copy. Nothing was changed.'
  );

export const tooNew = () =>
  new AgentError(
    'This backup was made by a newer version of the app. Update the app, then restore it. Nothing was changed.'
  );

const tally = z.int().min(0);

/** The part of the manifest that no later format may change. */
export const manifestHead = z.object({
  app: z.literal(APP),
  format: z.int().min(1),
  schema: z.int().min(1),
});

/** A plain name, which cannot lead out of the attachment folder. */
export const attachmentName = z.string().regex(/^\w[\w.-]{0,99}$/);

export const manifestFields = manifestHead.extend({
  madeAt: tally.max(Date.UTC(9999, 0)),
  agent: z.string().max(200),
  counts: z.object({
    policies: tally,
    contacts: tally,
    notes: tally,
    quotes: tally,
    attachments: tally,
  }),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      rows: tally,
      /** The checksum of each part, in order. */
      parts: z.array(z.string()),
    })
  ),
  attachments: z.array(attachmentName),
  /** The CRC-32 of each attachment, in the same order. 0.1.0 wrote neither this nor `sequences`. */
  attachmentCrcs: z.array(z.int()).optional(),
  sequences: z.array(z.tuple([z.string(), tally])).default([]),
});

export type Manifest = z.infer<typeof manifestFields>;

export const partPath = (table: string, index: number) => `tables/${table}/${index + 1}.json`;
export const attachmentPath = (name: string) => `attachments/${name}`;

export const checksumOf = (json: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, json);
