import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MODES } from '@/types/policy-types';
import { STATEMENT_KINDS } from '@/types/statement-types';
import { policyNumber } from './policies';

// What the insurer said is kept by policy number, whether or not that policy is in the book.

/** Each due list and commission bill that has been imported. What its file left out is null. */
export const statements = sqliteTable('statements', {
  id: integer('id').primaryKey(),
  kind: text('kind', { enum: STATEMENT_KINDS }).notNull(),
  fileName: text('file_name').notNull(),
  agentCode: text('agent_code'),
  branch: text('branch'),
  month: integer('month'),
  /** A month's first or second bill. */
  batch: integer('batch'),
  /** It has its title and adds up to its Grand Total, so its silence means something. */
  isWhole: integer('is_whole', { mode: 'boolean' }).notNull(),
  premium: integer('premium').notNull(),
  commission: integer('commission').notNull(),
  tax: integer('tax'),
  net: integer('net'),
  /** Equal for two copies of one statement, whatever their format. */
  digest: integer('digest').notNull().default(0),
  syncId: integer('sync_id').notNull(),
});

/** What each due list said of each policy that it held. A rejected row leaves only its number. */
export const listings = sqliteTable(
  'listings',
  {
    policyNo: policyNumber('policy_no').notNull(),
    statementId: integer('statement_id').notNull(),
    fup: integer('fup'),
    mode: text('mode', { enum: MODES }),
    premium: integer('premium'),
    dueCount: integer('due_count'),
    /** On all the installments listed. */
    commission: integer('commission'),
    /** Known when the last installment listed is the policy's last. */
    ppt: integer('ppt'),
  },
  (table) => [primaryKey({ columns: [table.policyNo, table.statementId] })]
);

/** The rows of the bills, each once. A reversal has a negative premium and commission. */
export const receipts = sqliteTable(
  'receipts',
  {
    id: integer('id').primaryKey(),
    policyNo: policyNumber('policy_no').notNull(),
    dueDate: integer('due_date').notNull(),
    paidOn: integer('paid_on').notNull(),
    premium: integer('premium').notNull(),
    commission: integer('commission').notNull(),
    /** The month that it is income of: its bill's, or that of `paidOn` where the bill has no title. */
    month: integer('month').notNull(),
    holderName: text('holder_name'),
    planNo: integer('plan_no'),
    ppt: integer('ppt'),
    doc: integer('doc'),
    statementId: integer('statement_id').notNull(),
    syncId: integer('sync_id').notNull(),
  },
  (table) => [
    index('receipts_policy').on(
      table.policyNo,
      table.dueDate,
      table.paidOn,
      table.premium,
      table.commission
    ),
    index('receipts_month').on(table.month, table.paidOn, table.commission),
  ]
);
