import type { PolicyCells } from '@/types/import-types';
import type { Stranger } from '@/types/sync-types';
import { formatDecimal, formatTypedDay } from '@/utils/format';
import type { BilledRow } from './receipts';

/** What these rows of bills tell of a policy that is not in the book. */
export function strangerOf(billed: readonly BilledRow[]): Stranger {
  const rows = billed.map(({ row }) => row);
  const { policyNo, holderName, planNo, ppt, doc, dueDate, premium } = rows.reduce((last, row) =>
    row.dueDate > last.dueDate ? row : last
  );
  return { policyNo, holderName, planNo, ppt, doc, dueDate, premium: Math.abs(premium) };
}

/** The form's cells for adding it. FUP is the last installment billed, and its receipt moves it on. */
export const strangerCells = (stranger: Stranger): Partial<PolicyCells> => ({
  policyNo: stranger.policyNo,
  holderName: stranger.holderName ?? '',
  planNo: String(stranger.planNo ?? ''),
  ppt: String(stranger.ppt ?? ''),
  doc: stranger.doc === null ? '' : formatTypedDay(stranger.doc),
  installmentPremium: formatDecimal(stranger.premium),
  fup: formatTypedDay(stranger.dueDate),
});
