/** What an agent would miss from a book, counted. */
export interface BookCounts {
  policies: number;
  contacts: number;
  notes: number;
  quotes: number;
  attachments: number;
}

export interface MadeBackup {
  madeAt: number;
  /** The policy number of each attachment whose file was gone from the phone. */
  missing: string[];
}
