import type { Listing } from '@/types/query-types';

export const PAGE_SIZE = 20;

export async function openListing<Row>(
  key: string,
  count: number,
  read: Listing<Row>['read']
): Promise<Listing<Row>> {
  return { key, count, firstPage: count > 0 ? await read(0, PAGE_SIZE) : [], read };
}

/** A listing of rows that are already in memory. */
export const listingOf = <Row>(key: string, rows: readonly Row[]): Listing<Row> => ({
  key,
  count: rows.length,
  firstPage: rows.slice(0, PAGE_SIZE),
  read: async (offset, limit) => rows.slice(offset, offset + limit),
});
