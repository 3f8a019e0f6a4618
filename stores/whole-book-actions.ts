import { formatPolicies } from '@/rules/policies/policy-text';
import type { Backup } from '@/services/backup/backup-reader';
import { noteBackup } from '@/services/backup/backup-service';
import { eraseBook, eraseTraces } from '@/services/backup/erase-service';
import { adoptKey } from '@/services/backup/password-service';
import { restoreBackup } from '@/services/backup/restore-service';
import type { Watch } from '@/utils/pacing';
import { clearPreferences } from './preferences';
import { hideToast, showToast } from './toast-store';

// Either of these can take away the screen that started it, so their news goes by toast.

export async function restoreBook(backup: Backup, watch: Watch) {
  await restoreBackup(backup, watch);
  // A search or filter left from the old book would hide part of this one.
  await clearPreferences().catch(console.warn);
  await Promise.all([noteBackup(backup.manifest.madeAt), adoptKey(backup.key)]).catch(console.warn);
  showToast(`Backup restored, with ${formatPolicies(backup.manifest.counts.policies)}.`);
}

export async function deleteAllData() {
  await eraseBook();
  await finishDeleting();
}

async function finishDeleting() {
  hideToast();
  try {
    await Promise.all([eraseTraces(), clearPreferences()]);
  } catch {
    showToast('The book is deleted, but some of its files or alerts could not be removed.', {
      label: 'Try again',
      run: finishDeleting,
    });
  }
}
