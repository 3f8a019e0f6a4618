import { readBook, rebuildBook } from '@/db/connection';
import { STEPS } from '@/db/migrations/steps';
import { dropFreedPages, resetTables } from '@/db/whole-book';
import { clearFileCopies } from '@/device/file-sharing';
import { forgetPortal } from '@/device/portal-data';
import { cancelAlerts } from '../reminders/alert-service';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';
import { forgetBackupPassword } from './password-service';

/** Empties every table, all or nothing. With the profile gone, the app is back at onboarding. */
export const eraseBook = () => rebuildBook((db, driver) => resetTables(db, driver, STEPS));

/** Removes what an erased book leaves behind. One step's failure does not hold up the others. */
export const eraseTraces = () =>
  Promise.all([
    readBook(dropFreedPages),
    sweepAttachmentFiles(),
    cancelAlerts(),
    forgetBackupPassword(),
    forgetPortal(),
    Promise.resolve().then(clearFileCopies),
  ]);
