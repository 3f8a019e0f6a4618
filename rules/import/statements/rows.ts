import type { RejectedRow } from '@/types/import-types';
import type { Day } from '@/types/policy-types';
import type { AmountStyle, Listed, ReceiptRow, SourceRow, Spelling } from '@/types/table-types';
import { addMonths } from '@/utils/days';
import { readSignedAmount } from '../cells/amounts';
import { readPlan, readPolicyNo } from '../cells/codes';

import { Problem } from '../cells/problem';
import { isBlank, readName } from '../cells/text';
import { cellAt } from '../columns';
import { findColumn, STATEMENT_COLUMNS, type StatementColumn } from '../headings';
import { BLANK_CELLS } from '../policy-cells';
import { pastDay, readDate } from '../row-dates';

export type StatementColumns = Record<StatementColumn, number>;

export const statementColumns = (headings: string[]) =>
  Object.fromEntries(
    STATEMENT_COLUMNS.map((column) => [column, findColumn(headings, column)])
  ) as StatementColumns;

export const orNull = <Value>(read: Value | Problem) => (read instanceof Problem ? null : read);

const FLAGS = ['LP', 'MT', 'FY', 'ST'] as const;

export function readListed(row: string[], at: StatementColumns, style: AmountStyle): Listed {
  const flags = cellAt(row, at.flag).toUpperCase();
  const dueCount = Number(cellAt(row, at.dueCount));
  const estimate = orNull(readSignedAmount(cellAt(row, at.estimatedCommission), style));
  return {
    flag: (flags && FLAGS.find((flag) => flags.includes(flag))) || null,
    dueCount: Number.isInteger(dueCount) && dueCount > 0 && dueCount < 100 ? dueCount : null,
    estimatedCommission: estimate !== null && estimate >= 0 ? estimate : null,
  };
}

/** Premiums can be paid up to five years ahead, which places a two-digit year. */
const ADVANCE_MONTHS = 60;

export function readReceipt(
  source: SourceRow,
  tidy: string[],
  at: StatementColumns,
  spelling: Spelling,
  today: Day
): ReceiptRow | RejectedRow {
  const { file, row, cells, policyNo, damage } = source;
  const problems: string[] = [];
  const need = <Value>(label: string, cell: string, read: (cell: string) => Value | Problem) => {
    const value = read(cell);
    if (!(value instanceof Problem)) return value;
    problems.push(
      isBlank(cell) ? `${label} is missing.` : `${label} “${cell.slice(0, 30)}” ${value.why}.`
    );
    return undefined;
  };
  const latest = addMonths(today, ADVANCE_MONTHS);
  const day = (cell: string) => pastDay(readDate(cell, spelling), latest);
  const amount = (cell: string) => readSignedAmount(cell, spelling.amounts);
  if (!policyNo) need('Policy number', cells.policyNo, readPolicyNo);
  const dueDate = need('Due date', cells.fup, day);
  const paidOn = need('Adj. date', cellAt(tidy, at.paidOn), day);
  const premium = need('Premium', cells.installmentPremium, amount);
  const commission = need('Commission', cellAt(tidy, at.commission), amount);
  if (
    damage ||
    !policyNo ||
    !dueDate ||
    !paidOn ||
    premium === undefined ||
    commission === undefined
  ) {
    return {
      file,
      row,
      policyNo: cells.policyNo,
      holderName: cells.holderName,
      reason: damage ?? problems.join(' '),
      // A bill's cells would be misread as a policy's: its PPT stands where a term does.
      cells: { ...BLANK_CELLS, policyNo: cells.policyNo },
      details: null,
      original: source.raw.join(' | '),
    };
  }
  const plan = orNull(readPlan(cells.planNo));
  return {
    file,
    row,
    policyNo,
    holderName: isBlank(cells.holderName) ? null : orNull(readName(cells.holderName)),
    planNo: plan?.planNo ?? null,
    ppt: plan?.ppt ?? plan?.term ?? null,
    doc: orNull(day(cells.doc)),
    dueDate,
    paidOn,
    premium,
    commission,
  };
}
