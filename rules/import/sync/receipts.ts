import type { Month } from '@/types/policy-types';
import type { Receipt } from '@/types/statement-types';
import type { HeldReceipt, HeldStatement } from '@/types/sync-types';
import type { ReceiptRow } from '@/types/table-types';
import { monthOf } from '@/utils/days';

type Entry = Pick<Receipt, 'dueDate' | 'paidOn' | 'premium'>;

/**
 * The row that decides each installment of one policy, by the month it fell due: the latest. Rows of
 * one day have no order, so there a payment stands only if it outnumbers the reversals.
 */
export function standingReceipts<Row extends Entry>(receipts: readonly Row[]) {
  const standing = new Map<Month, Row>();
  for (const row of receipts) {
    const month = monthOf(row.dueDate);
    const held = standing.get(month);
    if (held && held.paidOn > row.paidOn) continue;
    if (held?.paidOn === row.paidOn) {
      const net = receipts
        .filter((other) => other.paidOn === row.paidOn && monthOf(other.dueDate) === month)
        .reduce((sum, other) => sum + Math.sign(other.premium), 0);
      if (net > 0 !== row.premium > 0) continue;
    }
    standing.set(month, row);
  }
  return standing;
}

export interface BilledRow {
  row: ReceiptRow;
  bill: HeldStatement;
}

const isSameRow = (a: Receipt, b: Receipt) =>
  a.dueDate === b.dueDate &&
  a.paidOn === b.paidOn &&
  a.premium === b.premium &&
  a.commission === b.commission;

/** A whole bill is a better home for a row than a part of one, and a title is better than none. */
const isBetter = (a: HeldStatement, b: HeldStatement) =>
  a.isWhole !== b.isWhole ? a.isWhole : (a.month ?? Infinity) < (b.month ?? Infinity);

/**
 * Adds a policy's rows, bill by bill, to the receipts that it has. The same row in another file
 * counts once; twice in one file, it is two rows.
 */
export function addReceipts(receipts: HeldReceipt[], billed: readonly BilledRow[]) {
  let matched: HeldReceipt[] = [];
  billed.forEach(({ row, bill }, index) => {
    if (billed[index - 1]?.bill !== bill) matched = [];
    let receipt = receipts.find((held) => isSameRow(held, row) && !matched.includes(held));
    if (!receipt) {
      const { dueDate, paidOn, premium, commission, ppt } = row;
      receipt = { dueDate, paidOn, premium, commission, ppt, bill, id: null, row };
      receipts.push(receipt);
    } else if (isBetter(bill, receipt.bill)) Object.assign(receipt, { bill, row });
    matched.push(receipt);
  });
}
