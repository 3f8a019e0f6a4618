import { useHasPassed } from '@/hooks/useHasPassed';
import { startBook } from '@/stores/book-store';
import { FailedState, GhostRow, Notice, Page } from './kit';

const USUAL_MS = 2000;

/** Stands in for Home. Only an upgrade keeps the book shut long enough to need a word. */
export function OpeningBook({ error }: { error: string | null }) {
  const isUnusual = useHasPassed(USUAL_MS);
  return (
    <Page title="Agent Tracker">
      {error ? (
        <FailedState title="The book could not be opened" message={error} onRetry={startBook} />
      ) : (
        <>
          <Notice
            message={
              isUnusual &&
              'Opening your book. After an update, a large one can take a few minutes, once.'
            }
          />
          <GhostRow />
        </>
      )}
    </Page>
  );
}
