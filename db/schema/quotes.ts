import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MODES } from '@/types/policy-types';
import { BASES, type ProjectedYear } from '@/types/quote-types';

export const quotes = sqliteTable('quotes', {
  id: text('id').primaryKey(),
  clientName: text('client_name').notNull(),
  planNo: integer('plan_no').notNull(),
  planName: text('plan_name').notNull(),
  age: integer('age').notNull(),
  term: integer('term').notNull(),
  ppt: integer('ppt').notNull(),
  mode: text('mode', { enum: MODES }).notNull(),
  basis: text('basis', { enum: BASES }).notNull(),
  inputAmount: integer('input_amount').notNull(),
  sumAssured: integer('sum_assured').notNull(),
  installmentPremium: integer('installment_premium').notNull(),
  annualPremium: integer('annual_premium').notNull(),
  bonusPerThousand: integer('bonus_per_thousand').notNull(),
  maturityValue: integer('maturity_value').notNull(),
  projection: text('projection', { mode: 'json' }).$type<ProjectedYear[]>().notNull(),
  isIndicative: integer('is_indicative', { mode: 'boolean' }).notNull(),
  quotedOn: integer('quoted_on').notNull(),
  createdAt: integer('created_at').notNull(),
});

/** The rates that the agent loaded. A plan with none here uses its bundled rates. */
export const planRates = sqliteTable(
  'plan_rates',
  {
    planNo: integer('plan_no').notNull(),
    age: integer('age').notNull(),
    term: integer('term').notNull(),
    rate: integer('rate').notNull(),
  },
  (table) => [primaryKey({ columns: [table.planNo, table.age, table.term] })]
);
