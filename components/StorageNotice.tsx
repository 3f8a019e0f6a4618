import { askToKeepBook } from '@/device/book-lock';
import { useBookQuery } from '@/hooks/useBookQuery';
import { Notice } from './kit';

/** Drawn only in a browser that has refused to keep the book for good. */
export function StorageNotice() {
  return (
    <Notice
      tone="warn"
      message={
        useBookQuery(askToKeepBook).data === false &&
        'This browser may clear your book when it runs short of space. Back it up often.'
      }
    />
  );
}
