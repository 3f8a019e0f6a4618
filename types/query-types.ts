import type { Day, Mode, Paise, Payer, Status } from './policy-types';

export const SORTS = [
  'name',
  'fup',
  'newest',
  'commission',
  'premium',
  'sumAssured',
  'maturity',
] as const;
export type Sort = (typeof SORTS)[number];

/** A stretch of time that moves with today. A year is the financial year. */
export type Period = `${'last' | 'this' | 'next'}${'Month' | 'Year'}`;

export interface PolicyFilter {
  /** A period stands in place of its range's two dates. */
  docPeriod?: Period;
  fupPeriod?: Period;
  matPeriod?: Period;
  docFrom?: Day;
  docTo?: Day;
  fupFrom?: Day;
  fupTo?: Day;
  matFrom?: Day;
  matTo?: Day;
  saMin?: Paise;
  saMax?: Paise;
  premMin?: Paise;
  premMax?: Paise;
  commMin?: Paise;
  commMax?: Paise;
  modes?: Mode[];
  statuses?: Status[];
  plans?: number[];
  payers?: Payer[];
}

export interface PolicyView {
  search: string;
  filter: PolicyFilter;
  sort: Sort;
}

export interface SavedFilter {
  id: string;
  name: string;
  filter: PolicyFilter;
  sort: Sort;
}

/** A list of any length that is read a page at a time. */
export interface Listing<Row> {
  /** Names the list. A new key scrolls to the top; the same key refreshes in place. */
  key: string;
  count: number;
  firstPage: Row[];
  read(offset: number, limit: number): Promise<Row[]>;
}
