import { FIELDS } from '@/constants/fields';
import { FULLY_PAID, PAYER_LABELS, STATUS_LABELS } from '@/constants/labels';
import type { Field, PolicyCells } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { formatDecimal, formatPhone, formatTypedDay } from '@/utils/format';
import { isFupUnknown } from '../policies/installments';
import { defaultMaturity } from '../policies/plan-directory';
import { tidyCell } from './cells/text';
import { cellReaders, readPolicyRow } from './policy-row';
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
  ppt: policy.pptSource === 'unknown' ? '' : String(policy.ppt),
  mode: policy.mode,
  sumAssured: policy.sumAssured === null ? '' : formatDecimal(policy.sumAssured),
  installmentPremium: formatDecimal(policy.installmentPremium),
  doc: formatTypedDay(policy.doc),
  fup: policy.fup !== null ? formatTypedDay(policy.fup) : isFupUnknown(policy) ? '' : FULLY_PAID,
  maturityDate: policy.maturityDate === null ? '' : formatTypedDay(policy.maturityDate),
  statedStatus: policy.statedStatus ? STATUS_LABELS[policy.statedStatus] : '',
  paidBy: PAYER_LABELS[policy.paidBy],
  familyCode: policy.familyCode ?? '',
});

/**
 * The policy form's cells, read as an import would read them, except that nothing is left out and
 * a blank erases. What has no cell stays as it was `before`.
 */
export function readTypedPolicy(typed: PolicyCells, today: Day, before?: PolicyFacts) {
  const row = new RowReader(mapFields((field) => tidyCell(typed[field])));
  const read = readPolicyRow(row, cellReaders(today));
  const problems = [...row.problems, ...row.warnings];
  if (!read || problems.length > 0) return { facts: undefined, problems };
  const isAgents =
    read.pptSource === 'file' && !(before?.pptSource === 'file' && before.ppt === read.ppt);
  const { details, firstYearRate, earlyRate, laterRate } = before ?? read;
  const pptSource = isAgents ? 'agent' : read.pptSource;
  const facts: PolicyFacts = { ...read, pptSource, details, firstYearRate, earlyRate, laterRate };
  return { facts, problems };
}

/**
 * A policy in the form. A PPT or maturity that follows the plan is left blank, to go on following
 * it. FUP is the one stated, so that mending a wrong DOC or PPT reopens a policy that seemed settled.
 */
export function formCellsOf(policy: PolicyFacts): PolicyCells {
  const { policyNo, mode, pptSource, statedFup, statedStatus, paidBy } = policy;
  return {
    ...cellsOf(policy),
    policyNo,
    paidBy,
    statedStatus: statedStatus ?? '',
    ...(pptSource !== 'agent' && pptSource !== 'file' && { ppt: '' }),
    ...(policy.maturityDate === defaultMaturity(policy) && { maturityDate: '' }),
    ...(statedFup && statedFup !== LAST_DAY && { fup: formatTypedDay(statedFup) }),
    ...(mode === 'SGL' && { fup: '' }),
  };
}
