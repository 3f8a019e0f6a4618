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

/** A page that closed in the middle of a write keeps SQLite's files a little longer than its lock. */
async function areBusy(files: FileSystemFileHandle[]) {
  const tries = await Promise.allSettled(
    files.map(async (file) => (await file.createWritable()).abort())
  );
  return tries.some(
    (tried) => tried.status === 'rejected' && tried.reason.name === 'NoModificationAllowedError'
  );
}

/**
 * SQLite makes its pool of files at the first start, and only while there is none. A reload halfway
 * would leave it too few to open a book with, so the pool is completed here.
 */
async function completePool() {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const files: FileSystemFileHandle[] = [];
  for await (const file of folder.values()) if (file.kind === 'file') files.push(file);
  while (files.length < POOL_FILES)
    files.push(await folder.getFileHandle(crypto.randomUUID(), { create: true }));
  return files;
}

/** Asks that the book be kept for good. A browser that refuses may clear it when space runs short. */
export const askToKeepBook = () => navigator.storage.persist();

/**
 * Holds the book for as long as this tab lives. The browser's SQLite serves one tab only, and once
 * it has failed to open its files it stays broken until the page is reloaded.
 */
export async function claimBook() {
  if (!isHeld) await holdLock();
  const files = await completePool();
  for (let tries = 1; await areBusy(files); tries++) {
    if (tries === FILE_WAIT.tries) throw openElsewhere();
    await new Promise((resume) => setTimeout(resume, FILE_WAIT.pauseMs));
  }
  void askToKeepBook();
}
