import { AgentError } from '@/utils/errors';

/** Long enough for the page that a reload replaces to let go. */
const LOCK_WAIT_MS = 2000;
const POOL_FILES = 6;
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

const sqliteFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');

/** A page that closed in the middle of a write keeps SQLite's files a little longer than its lock. */
async function areFilesBusy() {
  try {
    const folder = await sqliteFolder();
    for await (const file of folder.values()) {
      if (file.kind === 'file') await (await file.createWritable()).abort();
    }
    return false;
  } catch (error) {
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

/**
 * SQLite makes its pool of files at the first start, and only while there is none. A reload halfway
 * leaves it too few to open a book with, so the rest are made here.
 */
async function completePool() {
  const folder = await sqliteFolder().catch(() => null);
  if (!folder) return;
  let files = 0;
  for await (const file of folder.values()) if (file.kind === 'file') files++;
  while (files++ < POOL_FILES) await folder.getFileHandle(crypto.randomUUID(), { create: true });
}

/** Asks that the book be kept for good. A browser that refuses may clear it when space runs short. */
export const askToKeepBook = () => navigator.storage.persist();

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
  await completePool();
  void askToKeepBook();
}
