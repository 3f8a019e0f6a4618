import { AgentError } from '@/utils/errors';

/** Long enough for the page that a reload replaces to let go. */
const WAIT_MS = 2000;

/** Holds the book for as long as this tab lives: the browser's SQLite serves one tab only. */
export function claimBook() {
  return new Promise<void>((claimed, refused) => {
    navigator.locks
      .request('policy-book', { signal: AbortSignal.timeout(WAIT_MS) }, () => {
        claimed();
        // Without this a browser may clear the book when it runs short of space.
        void navigator.storage.persist();
        return new Promise(() => undefined);
      })
      .catch(() =>
        refused(
          new AgentError('The book is open in another tab. Close that tab, then try again here.')
        )
      );
  });
}
