import { connect } from '@/db/connection';
import type { SqlDriver } from '@/db/driver';
import { openExpoDriver } from '@/db/expo-driver';
import { claimBook } from '@/device/book-lock';
import { clearFileCopies } from '@/device/file-sharing';
import { removePortalFiles } from '@/device/portal-data';
import { sweepAttachmentFiles } from './utilities/attachment-sweep-service';

let driver: SqlDriver | undefined;

/** Opens the book. It can be called again after a failure. */
export async function openBook() {
  if (!driver) {
    await claimBook();
    driver = await openExpoDriver('book.db');
  }
  await connect(driver);
}

/** It is tried again at the next start, and must never keep the book shut. */
export const tidyFiles = () =>
  void sweepAttachmentFiles().then(clearFileCopies).then(removePortalFiles).catch(console.warn);
