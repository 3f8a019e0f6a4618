import type { BookCounts } from '@/types/backup-types';

export const COUNT_LABELS: [keyof BookCounts, string][] = [
  ['policies', 'Policies'],
  ['contacts', 'Linked contacts'],
  ['notes', 'Notes'],
  ['quotes', 'Saved quotes'],
  ['attachments', 'Attachments'],
];
