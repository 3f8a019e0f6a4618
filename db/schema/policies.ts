import { sql } from 'drizzle-orm';
import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import {
  CHANGE_FLAGS,
  MODES,
  PAYERS,
  PPT_SOURCES,
  STATUSES,
  type PolicyFacts,
  type TypedFields,
} from '@/types/policy-types';

/** An integer. As the row id of `policies`, it lets every index break ties by number at no cost. */
export const policyNumber = customType<{ data: string; driverData: number }>({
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
    maturityDate: integer('maturity_date'),
    maturedAfter: integer('matured_after'),
    lapsedAfter: integer('lapsed_after'),
    baseStatus: text('base_status', { enum: STATUSES }).notNull(),
    commissionAtFup: integer('commission_at_fup').notNull(),
    mode: text('mode', { enum: MODES }).notNull(),
    planNo: integer('plan_no').notNull(),
    term: integer('term').notNull(),
    ppt: integer('ppt').notNull(),
    statedFup: integer('stated_fup'),
    fupDate: integer('fup_date'),
    firstYearRate: integer('first_year_rate'),
    earlyRate: integer('early_rate'),
    laterRate: integer('later_rate'),
    clientId: integer('client_id').notNull(),
    paidBy: text('paid_by', { enum: PAYERS }).notNull().default('self'),
    nameKey: text('name_key').notNull(),
    holderName: text('holder_name').notNull(),
    // What a file said. The values in use are the client's.
    dob: integer('dob'),
    phone: text('phone'),
    email: text('email'),
    statedStatus: text('stated_status').$type<NonNullable<PolicyFacts['statedStatus']>>(),
    pptSource: text('ppt_source', { enum: PPT_SOURCES }).notNull(),
    familyCode: text('family_code'),
    id: text('id').notNull().unique(),
    changeFlag: text('change_flag', { enum: CHANGE_FLAGS }).notNull().default('None'),
    isSample: integer('is_sample', { mode: 'boolean' }).notNull().default(false),
    isHandEdited: integer('is_hand_edited', { mode: 'boolean' }).notNull().default(false),
    updatedAt: integer('updated_at').notNull(),
    typed: text('typed', { mode: 'json' }).$type<TypedFields>(),
    details: text('details', { mode: 'json' }).$type<Record<string, string>>(),
    notes: text('notes'),
  },
  (table) => [
    index('policies_name').on(table.nameKey),
    index('policies_client').on(table.clientId),
    index('policies_sample')
      .on(table.isSample)
      .where(sql`is_sample`),
  ]
);

/** The column of a row that belongs to a policy and is deleted with it. */
export const policyIdColumn = () =>
  text('policy_id')
    .notNull()
    .references(() => policies.id, { onDelete: 'cascade' });
