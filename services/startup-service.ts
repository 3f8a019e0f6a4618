import { connect } from '@/db/connection';
import type { SqlDriver } from '@/db/driver';
import { openExpoDriver } from '@/db/expo-driver';
import { claimBook } from '@/device/book-lock';
import { clearFileCopies } from '@/device/file-sharing';
import { loadIconFont } from '@/device/icon-font';
import { removePortalFiles } from '@/device/portal-data';
import { pause } from '@/utils/pause';
import { sweepAttachmentFiles } from './utilities/attachment-sweep-service';

/** A browser needs this thread to launch SQLite's own. */
const SQLITE_HEAD_START_MS = 30;

let driver: SqlDriver | undefined;

/** Opens the book. It can be called again after a failure. */
export async function openBook() {
  if (!driver) {
    await claimBook();
    // The font loads while SQLite starts. A book without its icons is still a book.
    const icons = pause(SQLITE_HEAD_START_MS).then(loadIconFont).catch(console.warn);
    [driver] = await Promise.all([openExpoDriver('book.db'), icons]);
  }
  await connect(driver);
}

/** It is tried again at the next start, and must never keep the book shut. */
export const tidyFiles = () =>
  void sweepAttachmentFiles().then(clearFileCopies).then(removePortalFiles).catch(console.warn);
