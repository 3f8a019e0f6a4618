import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { CHANGE_FLAGS, MODES, STATUSES, type PolicyFacts } from '@/types/policy-types';

/** Stored as the row id, so that every index breaks ties by policy number at no cost. */
const policyNumber = customType<{ data: string; driverData: number }>({
  dataType: () => 'integer',
  toDriver: Number,
  fromDriver: (value) => String(value).padStart(9, '0'),
});

// The columns that lists scan come first, because SQLite decodes a row from its start.
export const policies = sqliteTable(
  'policies',
  {
    policyNo: policyNumber('policy_no').primaryKey(),
    searchText: text('search_text').notNull(),
    sumAssured: integer('sum_assured'),
    installmentPremium: integer('installment_premium').notNull(),
    doc: integer('doc').notNull(),
    fup: integer('fup'),
    maturityDate: integer('maturity_date').notNull(),
    maturedAfter: integer('matured_after'),
    lapsedAfter: integer('lapsed_after'),
    baseStatus: text('base_status', { enum: STATUSES }).notNull(),
    commissionAtFup: integer('commission_at_fup').notNull(),
    mode: text('mode', { enum: MODES }).notNull(),
    planNo: integer('plan_no').notNull(),
    term: integer('term').notNull(),
    ppt: integer('ppt').notNull(),
    nameKey: text('name_key').notNull(),
    holderName: text('holder_name').notNull(),
    dob: integer('dob'),
    phone: text('phone'),
    email: text('email'),
    statedStatus: text('stated_status').$type<NonNullable<PolicyFacts['statedStatus']>>(),
    id: text('id').notNull().unique(),
    changeFlag: text('change_flag', { enum: CHANGE_FLAGS }).notNull().default('None'),
    isSample: integer('is_sample', { mode: 'boolean' }).notNull().default(false),
    isHandEdited: integer('is_hand_edited', { mode: 'boolean' }).notNull().default(false),
    updatedAt: integer('updated_at').notNull(),
    contactId: text('contact_id'),
    contactName: text('contact_name'),
    notes: text('notes'),
  },
  (table) => [index('policies_name').on(table.nameKey)]
);

/** The column of a row that belongs to a policy and is deleted with it. */
export const policyIdColumn = () =>
  text('policy_id')
    .notNull()
    .references(() => policies.id, { onDelete: 'cascade' });
