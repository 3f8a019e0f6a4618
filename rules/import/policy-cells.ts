import { FIELDS } from '@/constants/fields';
import { FULLY_PAID } from '@/constants/labels';
import type { Field, PolicyCells } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { addMonths } from '@/utils/days';
import { formatDecimal, formatPhone, formatTypedDay } from '@/utils/format';
import { tidyCell } from './cells/text';
import { readPolicyRow } from './policy-row';
import { RowReader } from './row-reader';

export const mapFields = <Value>(valueOf: (field: Field) => Value) =>
  Object.fromEntries(FIELDS.map((field) => [field, valueOf(field)])) as Record<Field, Value>;

export const BLANK_CELLS: PolicyCells = mapFields(() => '');

/** A policy as the text that `readPolicyRow` reads back to the same policy. */
export const cellsOf = (policy: PolicyFacts): PolicyCells => ({
  // Dashes keep a spreadsheet from dropping a leading zero.
  policyNo: policy.policyNo.replace(/^(0\d\d)(\d{3})/, '$1-$2-'),
  holderName: policy.holderName,
  dob: policy.dob === null ? '' : formatTypedDay(policy.dob),
  phone: formatPhone(policy.phone ?? ''),
  email: policy.email ?? '',
  planNo: String(policy.planNo),
  term: String(policy.term),
  ppt: String(policy.ppt),
  mode: policy.mode,
  sumAssured: policy.sumAssured === null ? '' : formatDecimal(policy.sumAssured),
  installmentPremium: formatDecimal(policy.installmentPremium),
  doc: formatTypedDay(policy.doc),
  fup: policy.fup === null ? FULLY_PAID : formatTypedDay(policy.fup),
  maturityDate: policy.maturityDate === null ? '' : formatTypedDay(policy.maturityDate),
  statedStatus: policy.statedStatus ?? '',
});

/** The policy form's cells, read as an import would read them, except that nothing is left out. */
export function readTypedPolicy(typed: PolicyCells, today: Day) {
  const row = new RowReader(mapFields((field) => tidyCell(typed[field])));
  const facts = readPolicyRow(row, today);
  const problems = [...row.problems, ...row.warnings];
  return { facts: problems.length === 0 ? facts : undefined, problems };
}

/** A policy in the form. A PPT or maturity that follows the term is left blank, to go on following it. */
export function formCellsOf(policy: PolicyFacts): PolicyCells {
  const { policyNo, mode, ppt, term, doc, maturityDate } = policy;
  return {
    ...cellsOf(policy),
    policyNo,
    ...(ppt === (mode === 'SGL' ? 1 : term) && { ppt: '' }),
    ...(maturityDate === addMonths(doc, term * 12) && { maturityDate: '' }),
  };
}
