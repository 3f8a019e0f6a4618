import type { Day, Paise, PolicyFacts } from '@/types/policy-types';
import type { Spelling } from '@/types/table-types';
import { fupOrSettled, STEP_MONTHS } from '../policies/installments';
import { readAmount } from './cells/amounts';
import { readFamilyCode, readPayer, readPaying, readPolicyNo, readStatus } from './cells/codes';
import { readEmail, readPhone } from './cells/contact';
import { remembering } from './cells/remembering';
import { isBlank, readName } from './cells/text';
import { birthDay, docDay, readDate } from './row-dates';
import type { RowReader } from './row-reader';
import { impliedFup, readFup, readMaturity, readPlanTerms } from './row-terms';

const PLAIN_SPELLING: Spelling = {
  dateOrder: 'dayFirst',
  firstIsMonth: false,
  countsFrom1904: false,
  amounts: 'decimalPoint',
};

/** The known details themselves where the row adds nothing, so that a change shows as `!==`. */
function withDetails(known: PolicyFacts['details'], stated: PolicyFacts['details']) {
  const isNews = stated && Object.keys(stated).some((name) => stated[name] !== known?.[name]);
  return isNews ? { ...known, ...stated } : known;
}

const LEAST_COVER: Paise = 1000_00;

/** Registers often count cover in lakhs or thousands, so 5 is never five rupees. */
function usableCover(row: RowReader, cover: Paise | undefined) {
  if (!cover || cover >= LEAST_COVER) return cover;
  row.fault('sumAssured', 'is under ₹1,000: write it in full, or as 5 lakh', row.warnings);
  return undefined;
}

/** The readers of one table's cells. Those of columns that repeat their values remember them. */
export function cellReaders(today: Day, spelling = PLAIN_SPELLING) {
  const amount = (cell: string) => readAmount(cell, spelling.amounts);
  return {
    today,
    spelling,
    amount,
    cover: remembering(amount),
    dob: remembering((cell) => birthDay(readDate(cell, spelling), today)),
    doc: remembering((cell) => docDay(readDate(cell, spelling), today)),
  };
}

export type CellReaders = ReturnType<typeof cellReaders>;

/**
 * The one validation behind imports and the policy form. What the row leaves blank is taken from
 * `known`. Returns nothing when `row.problems` says why not.
 */
export function readPolicyRow(
  row: RowReader,
  readers: CellReaders,
  known?: PolicyFacts
): PolicyFacts | undefined {
  const { cells, warnings } = row;
  const { today, spelling } = readers;

  const policyNo = row.need('policyNo', row.read('policyNo', readPolicyNo));
  const statedName = isBlank(cells.holderName) ? undefined : row.read('holderName', readName);
  const holderName = row.need('holderName', statedName ?? known?.holderName);
  const dob = row.read('dob', readers.dob, warnings);
  const phone = row.read('phone', readPhone, warnings);
  const email = row.read('email', readEmail, warnings);
  const paying = row.read('mode', readPaying);
  const mode = row.need('mode', paying?.mode ?? known?.mode);
  const plan = readPlanTerms(row, mode, known);
  const sumAssured = usableCover(row, row.read('sumAssured', readers.cover));
  // The old premium at a new interval would be a wrong amount.
  const knownPremium =
    known && (!mode || STEP_MONTHS[mode] === STEP_MONTHS[known.mode])
      ? known.installmentPremium
      : undefined;
  const installmentPremium = row.need(
    'installmentPremium',
    row.read('installmentPremium', readers.amount) ?? knownPremium
  );
  if (installmentPremium === 0) row.fault('installmentPremium', 'must be more than zero');
  const doc = row.need('doc', row.read('doc', readers.doc) ?? known?.doc);
  const status = row.read('statedStatus', readStatus);
  const paidBy = row.read('paidBy', readPayer, warnings) ?? paying?.paidBy;
  const familyCode = isBlank(cells.familyCode)
    ? undefined
    : row.read('familyCode', readFamilyCode, warnings);
  if (!doc || !plan) return undefined;

  const { planNo, term, ppt, pptSource } = plan;
  const terms = { planNo, mode: plan.mode, term, ppt, pptSource, doc };
  const maturityDate = readMaturity(row, spelling, terms, known);
  const statedStatus = status === 'InForce' ? null : (status ?? known?.statedStatus ?? null);
  const statedFup = row.need(
    'fup',
    readFup(row, spelling, terms, known) ?? impliedFup(terms, statedStatus, today, known)
  );
  if (statedFup && statedFup < doc) row.fault('doc', 'is after the FUP in your book');
  if (row.problems.length > 0 || !policyNo || !holderName || !installmentPremium) return undefined;

  return {
    policyNo,
    holderName,
    dob: dob ?? known?.dob ?? null,
    phone: phone ?? known?.phone ?? null,
    email: email ?? known?.email ?? null,
    planNo,
    term,
    ppt,
    pptSource,
    mode: plan.mode,
    sumAssured: sumAssured || (known?.sumAssured ?? null),
    installmentPremium,
    doc,
    statedFup: statedFup ?? null,
    fup: fupOrSettled(terms, statedFup ?? null),
    maturityDate,
    statedStatus,
    paidBy: paidBy ?? known?.paidBy ?? 'self',
    familyCode: familyCode ?? known?.familyCode ?? null,
    details: withDetails(known?.details ?? null, row.details),
    firstYearRate: known?.firstYearRate ?? null,
    earlyRate: known?.earlyRate ?? null,
    laterRate: known?.laterRate ?? null,
  };
}
