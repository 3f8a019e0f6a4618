import { desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { changeBook, readBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { attachmentFiles } from '@/device/attachment-files';
import { fileKindOf } from '@/rules/utilities/online-utilities';
import type { Attachment } from '@/types/attachment-types';
import type { PickedFile } from '@/types/file-types';
import type { UtilityJob } from '@/types/profile-types';
import { AgentError } from '@/utils/errors';
import { sweepAttachmentFiles } from './attachment-sweep-service';

export const ATTACHMENT_MB = 10;

function checkSize(size: number) {
  if (size > ATTACHMENT_MB * 2 ** 20)
    throw new AgentError(`The file is larger than ${ATTACHMENT_MB} MB, which is the limit.`);
}

export async function addAttachment(policyId: string, type: UtilityJob, bytes: Uint8Array) {
  checkSize(bytes.length);
  const kind = fileKindOf(bytes);
  if (!kind) throw new AgentError('Only a PDF or a PNG, JPEG or WebP picture can be attached.');
  const id = randomUUID();
  const fileName = `${id}.${kind.extension}`;
  await changeBook(async (db) => {
    await db
      .insert(attachments)
      .values({ id, policyId, type, fileName, mimeType: kind.mimeType, createdAt: Date.now() });
    await attachmentFiles.write(fileName, bytes);
  });
}

export async function attachFile(policyId: string, type: UtilityJob, file: PickedFile) {
  checkSize(file.size);
  await addAttachment(policyId, type, await file.read());
}

/** Newest first. */
export const listAttachments = (policyId: string): Promise<Attachment[]> =>
  readBook((db) =>
    db
      .select()
      .from(attachments)
      .where(eq(attachments.policyId, policyId))
      .orderBy(desc(attachments.createdAt), desc(sql`rowid`))
  );

export async function readAttachment({ fileName }: Attachment) {
  const bytes = await attachmentFiles.read(fileName);
  const kind = bytes && fileKindOf(bytes);
  if (!kind) throw new AgentError('This file is missing or damaged. Delete it and save it again.');
  return { bytes, mimeType: kind.mimeType, extension: kind.extension };
}

export type AttachedFile = Awaited<ReturnType<typeof readAttachment>>;

export async function deleteAttachment(id: string) {
  await changeBook((db) => db.delete(attachments).where(eq(attachments.id, id)));
  await sweepAttachmentFiles();
}
