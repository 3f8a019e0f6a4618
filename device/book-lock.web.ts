import { AgentError } from '@/utils/errors';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;
const FILE_WAIT = { tries: 100, pauseMs: 100 };

const openElsewhere = () =>
  new AgentError('The book is open in another tab. Close that tab, then try again here.');

let isHeld = false;

const holdLock = () =>
  new Promise<void>((claimed, refused) => {
    navigator.locks
      .request('policy-book', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        isHeld = true;
        claimed();
        return new Promise(() => undefined);
      })
      .catch(() => refused(openElsewhere()));
  });

/** A page that closed in the middle of a write keeps SQLite's files a little longer than its lock. */
async function areFilesBusy() {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of folder.values()) {
      if (file.kind === 'file') await (await file.createWritable()).abort();
    }
    return false;
  } catch (error) {
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

/**
 * Holds the book for as long as this tab lives. The browser's SQLite serves one tab only, and once
 * it has failed to open its files it stays broken until the page is reloaded.
 */
export async function claimBook() {
  if (!isHeld) await holdLock();
  for (let tries = 1; await areFilesBusy(); tries++) {
    if (tries === FILE_WAIT.tries) throw openElsewhere();
    await new Promise((resume) => setTimeout(resume, FILE_WAIT.pauseMs));
  }
  // Without this a browser may clear the book when it runs short of space.
  void navigator.storage.persist();
}
