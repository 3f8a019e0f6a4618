import { readBook } from '@/db/connection';
import { attachments } from '@/db/schema/attachments';
import { attachmentFiles } from '@/device/attachment-files';

/**
 * Deletes the files that no attachment names. Files cannot join a transaction, so write them inside
 * the `changeBook` that adds their rows, and sweep after any change that may have removed rows.
 */
export const sweepAttachmentFiles = () =>
  readBook(async (db) => {
    const rows = await db.select({ fileName: attachments.fileName }).from(attachments);
    const kept = new Set(rows.map((row) => row.fileName));
    for (const name of await attachmentFiles.list()) {
      if (!kept.has(name)) await attachmentFiles.remove(name);
    }
  });
