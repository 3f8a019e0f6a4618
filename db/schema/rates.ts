import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** The agent's own rates. While none has a null plan, the bundled defaults apply. */
export const commissionRates = sqliteTable('commission_rates', {
  planNo: integer('plan_no'),
  fromYear: integer('from_year').notNull(),
  toYear: integer('to_year'),
  basisPoints: integer('basis_points').notNull(),
  /** The first DOC that earns it, where a plan's rates changed with the date of sale. */
  soldFrom: integer('sold_from'),
});
