/** What an agent would miss from a book, counted. */
export interface BookCounts {
  policies: number;
  contacts: number;
  notes: number;
  quotes: number;
  attachments: number;
}
