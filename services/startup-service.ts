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

/**
 * Neither may keep the book shut. The last run's copies go before any screen opens, since a file that
 * was shared to start the app is copied to the same place.
 */
const prepareMeanwhile = () =>
  [loadIconFont, clearFileCopies].map((job) =>
    pause(SQLITE_HEAD_START_MS).then(job).catch(console.warn)
  );

/** Opens the book. It can be called again after a failure. */
export async function openBook() {
  if (!driver) {
    await claimBook();
    [driver] = await Promise.all([openExpoDriver('book.db'), ...prepareMeanwhile()]);
  }
  await connect(driver);
}

/** What fails is tried again at the next start. */
export const tidyFiles = () =>
  void sweepAttachmentFiles().then(removePortalFiles).catch(console.warn);
