import { useEffect, useState } from 'react';
import { GhostRow, Notice } from './kit';

const USUAL_MS = 2500;

/** Stands in for Home. Only an upgrade keeps the book shut long enough to need a word. */
export function OpeningBook() {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), USUAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Notice
        message={
          isSlow && 'Opening your book. After an update, a large one can take a few minutes, once.'
        }
      />
      <GhostRow />
    </>
  );
}
