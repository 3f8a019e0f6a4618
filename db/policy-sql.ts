import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lt,
  lte,
  ne,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { withDates } from '@/rules/policies/filter';
import { STEP_MONTHS } from '@/rules/policies/installments';
import { readSearch } from '@/rules/policies/search-terms';
import type { Day, Paise, Status } from '@/types/policy-types';
import type { PolicyFilter, Sort } from '@/types/query-types';
import { clients } from './schema/clients';
import { policies } from './schema/policies';

/** Reads the stored status timeline for a day. */
export const statusSql = (today: Day) =>
  sql<Status>`(case when ${policies.maturedAfter} < ${today} then 'Matured' when ${policies.lapsedAfter} < ${today} then 'Lapsed' else ${policies.baseStatus} end)`;

export const commissionSql = (today: Day) =>
  sql<Paise>`(case when ${policies.maturedAfter} < ${today} then 0 else ${policies.commissionAtFup} end)`;

const { searchText, nameKey, baseStatus, lapsedAfter, maturedAfter, commissionAtFup, ...stored } =
  getTableColumns(policies);

/** The columns of a `StoredPolicy`. The others are worked out from these on every write. */
export const storedColumns = stored;

/** A column of the policy's client. The names are spelled out, because drizzle drops a table's. */
export const ofClientSql = <Column extends SQLiteColumn>(column: Column) =>
  sql<
    Column['_']['data'] | null
  >`(select c.${sql.identifier(column.name)} from clients c where c.id = policies.client_id)`;

/** The columns of a `Policy`. */
export const policyColumns = (today: Day) => ({
  ...stored,
  dob: ofClientSql(clients.dob),
  phone: ofClientSql(clients.phone),
  email: ofClientSql(clients.email),
  language: ofClientSql(clients.language),
  familyId: ofClientSql(clients.familyId),
  contactId: ofClientSql(clients.contactId),
  contactName: ofClientSql(clients.contactName),
  status: statusSql(today),
  commission: commissionSql(today),
});

/** The policies of a client and the rest of their family. */
export const inFamilySql = (clientId: number) =>
  sql`${policies.clientId} in (select ${clientId} union select kin.id from clients own
    join clients kin on kin.family_id = own.family_id where own.id = ${clientId})`;

/** In force, with FUP no later than `horizon`, which is today plus the lead days. */
export const isDueSql = (today: Day, horizon: Day) =>
  and(lte(policies.fup, horizon), eq(statusSql(today), 'InForce'))!;

const monthsSql = sql.raw(
  `case mode ${Object.entries(STEP_MONTHS)
    .map(([mode, months]) => `when '${mode}' then ${months}`)
    .join(' ')} end`
);

/** A year's premiums of a policy that is in force and still paying, and otherwise zero. */
export const yearlyPremiumSql = (today: Day) =>
  sql<Paise>`iif(${policies.fup} is not null and ${statusSql(today)} = 'InForce', ${policies.installmentPremium} * 12 / ${monthsSql}, 0)`;

export function searchSql(typed: string) {
  const { words, phone } = readSearch(typed);
  const hasWords = and(...words.map((word) => sql`instr(${policies.searchText}, ${word})`));
  if (phone === null) return hasWords;
  return or(hasWords, sql`${policies.clientId} in (select id from clients where phone = ${phone})`);
}

function modesSql(modes: NonNullable<PolicyFilter['modes']>) {
  const paysForLess = and(ne(policies.mode, 'SGL'), lt(policies.ppt, policies.term));
  return or(inArray(policies.mode, modes), modes.includes('LTD') ? paysForLess : undefined);
}

const within = (value: SQLWrapper, min?: number, max?: number) =>
  and(
    min === undefined ? undefined : gte(value, min),
    max === undefined ? undefined : lte(value, max)
  );

export function filterSql(saved: PolicyFilter, today: Day) {
  const filter = withDates(saved, today);
  return and(
    within(policies.doc, filter.docFrom, filter.docTo),
    within(policies.fup, filter.fupFrom, filter.fupTo),
    within(policies.maturityDate, filter.matFrom, filter.matTo),
    within(policies.sumAssured, filter.saMin, filter.saMax),
    within(policies.installmentPremium, filter.premMin, filter.premMax),
    within(commissionSql(today), filter.commMin, filter.commMax),
    filter.modes?.length ? modesSql(filter.modes) : undefined,
    filter.statuses?.length ? inArray(statusSql(today), filter.statuses) : undefined,
    filter.plans?.length ? inArray(policies.planNo, filter.plans) : undefined,
    filter.payers?.length ? inArray(policies.paidBy, filter.payers) : undefined
  );
}

/** Unknown values come last, and ties go by policy number. */
export function orderSql(sort: Sort, today: Day, isWholeBook = false): SQL {
  const orders: Record<Sort, SQL> = {
    // The plus turns the index off: walking it for scattered matches is slower than one scan.
    name: isWholeBook ? sql`${policies.nameKey}` : sql`+${policies.nameKey}`,
    fup: sql`${policies.fup} nulls last`,
    newest: sql`${policies.doc} desc`,
    commission: sql`${commissionSql(today)} desc`,
    premium: sql`${policies.installmentPremium} desc`,
    sumAssured: sql`${policies.sumAssured} desc`,
    maturity: sql`${policies.maturityDate} nulls last`,
  };
  return sql`${orders[sort]}, ${policies.policyNo}`;
}
