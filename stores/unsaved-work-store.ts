import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onBookChange } from '@/db/connection';
import { currentRevision, isOutdated, newReading } from '@/db/revisions';
import { noteBackup } from '@/services/backup/backup-service';
import { onPreferencesCleared, preferenceStorage } from './preferences';

/** Where the agent's own work lies. Settings, and what the daily job writes by itself, are not. */
const WORK_TABLES = 'policies clients activity payments statements quotes attachments targets';

interface UnsavedWork {
  /** When the first change since the last backup was made. */
  since: number | null;
}

export const useUnsavedWork = create(
  persist((): UnsavedWork => ({ since: null }), {
    name: 'unsaved-work',
    storage: preferenceStorage<UnsavedWork>(),
  })
);

onPreferencesCleared(() => useUnsavedWork.setState({ since: null }));

let lastWorkAt = 0;

/** Returns the function that stops it. */
export function followUnsavedWork() {
  const work = newReading(...WORK_TABLES.split(' '));
  return onBookChange(() => {
    if (!isOutdated(work)) return;
    work.since = currentRevision();
    lastWorkAt = Date.now();
    if (useUnsavedWork.getState().since === null) useUnsavedWork.setState({ since: lastWorkAt });
  });
}

/** For a backup that is known to have left the app. What changed after it was made stays unsaved. */
export async function markBackedUp(madeAt: number) {
  await noteBackup(madeAt);
  useUnsavedWork.setState({ since: lastWorkAt > madeAt ? lastWorkAt : null });
}
