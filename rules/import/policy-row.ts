import type { Day, PolicyFacts } from '@/types/policy-types';
import { addMonths, LAST_DAY } from '@/utils/days';
import { UNSAID_FACTS } from '../policies/facts';
import { fupOrSettled, lastInstallmentDay, STEP_MONTHS } from '../policies/installments';
import { readAmount, type AmountStyle } from './cells/amounts';
import { readMode, readPlan, readPolicyNo, readStatus, readYears } from './cells/codes';
import { readEmail, readPhone } from './cells/contact';
import { readWrittenDate } from './cells/dates';
import { isBlank, readName } from './cells/text';
import { fupDay, laterDay, pastDay } from './row-dates';
import type { RowReader } from './row-reader';

/** How the file that a row comes from writes its values. */
export interface Spelling {
  readDate: typeof readWrittenDate;
  readFup: typeof readWrittenDate;
  amounts?: AmountStyle;
}

const TYPED: Spelling = { readDate: readWrittenDate, readFup: readWrittenDate };
const FULLY_PAID = /^(?:(?:\d\d[-/.]){1,2}9999|9999-\d\d(?:-\d\d)?|999999|fully[ -]?paid)$/i;
/** A whole-life plan can mature long after its term. */
const LONGEST_COVER_YEARS = 85;

function readPlanTerms(row: RowReader, known?: PolicyFacts) {
  const plan = row.read('planNo', readPlan);
  const years = (field: 'term' | 'ppt') => {
    const own = row.read(field, readYears);
    if (own && plan?.[field] && own !== plan[field])
      row.fault(field, `disagrees with the plan “${row.cells.planNo}”`);
    return own ?? plan?.[field];
  };
  const planNo = row.need('planNo', plan?.planNo ?? known?.planNo);
  const term = row.need('term', years('term') ?? known?.term);
  const mode = row.need('mode', row.read('mode', readMode) ?? known?.mode);
  // A PPT that only ever followed the term goes on following it.
  const ownPpt = known && known.mode !== 'SGL' && known.ppt !== known.term ? known.ppt : undefined;
  const isSingle = mode === 'SGL';
  const statedPpt = isSingle && row.cells.ppt === '0' ? undefined : years('ppt');
  const ppt = statedPpt ?? (isSingle ? (known?.mode === 'SGL' ? known.ppt : 1) : (ownPpt ?? term));
  if (term && ppt && ppt > term) row.fault('ppt', `is longer than the term of ${term} years`);
  return { planNo, term, ppt, mode };
}

function readMaturity(
  row: RowReader,
  spelling: Spelling,
  doc: Day,
  term: number,
  known?: PolicyFacts
) {
  const within = Math.max(term + 1, LONGEST_COVER_YEARS);
  const stated = row.read('maturityDate', (cell) => laterDay(spelling.readDate(cell), doc, within));
  const isOwn = known && known.maturityDate !== addMonths(known.doc, known.term * 12);
  const maturity = stated ?? (isOwn ? known.maturityDate : null) ?? addMonths(doc, term * 12);
  if (maturity <= doc) row.fault('maturityDate', 'is not after DOC');
  return maturity;
}

/**
 * The one validation behind imports and the policy form. What the row leaves blank is taken from
 * `known`. Returns nothing when `row.problems` says why not.
 */
export function readPolicyRow(
  row: RowReader,
  today: Day,
  known?: PolicyFacts,
  spelling = TYPED
): PolicyFacts | undefined {
  const { cells } = row;
  const amount = (cell: string) => readAmount(cell, spelling.amounts);
  const past = (cell: string) => pastDay(spelling.readDate(cell), today);

  const policyNo = row.need('policyNo', row.read('policyNo', readPolicyNo));
  const statedName = isBlank(cells.holderName) ? undefined : row.read('holderName', readName);
  const holderName = row.need('holderName', statedName ?? known?.holderName);
  const dob = row.read('dob', past);
  if (dob && dob > today) row.fault('dob', 'is in the future');
  const phone = row.read('phone', readPhone, row.warnings) ?? known?.phone ?? null;
  const email = row.read('email', readEmail, row.warnings) ?? known?.email ?? null;
  const { planNo, term, ppt, mode } = readPlanTerms(row, known);
  const sumAssured = row.read('sumAssured', amount) || (known?.sumAssured ?? null);
  // The old premium at a new interval would be a wrong amount.
  const knownPremium =
    known && (!mode || STEP_MONTHS[mode] === STEP_MONTHS[known.mode])
      ? known.installmentPremium
      : undefined;
  const installmentPremium = row.need(
    'installmentPremium',
    row.read('installmentPremium', amount) ?? knownPremium
  );
  if (installmentPremium === 0) row.fault('installmentPremium', 'must be more than zero');
  const doc = row.need('doc', row.read('doc', past) ?? known?.doc);
  const status = row.read('statedStatus', readStatus);
  if (!doc || !term || !ppt || !mode) return undefined;

  const maturityDate = readMaturity(row, spelling, doc, term, known);
  const paying = { mode, ppt, doc };
  let fup = row.read('fup', (cell) =>
    FULLY_PAID.test(cell) ? null : fupDay(spelling.readFup(cell), doc, term, known?.fup)
  );
  if (fup === undefined) {
    if (known) fup = known.fup;
    else if (mode === 'SGL' || lastInstallmentDay(paying) < today) fup = null;
  }
  row.need('fup', fup);
  if (known?.fup && known.fup < doc && fup === known.fup)
    row.fault('doc', 'is after the FUP in your book');
  if (row.problems.length > 0 || !policyNo || !holderName || !planNo || !installmentPremium)
    return undefined;

  return {
    ...(known ?? UNSAID_FACTS),
    pptSource: ppt === term ? 'term' : 'file',
    statedFup: fup ?? LAST_DAY,
    policyNo,
    holderName,
    dob: dob ?? known?.dob ?? null,
    phone,
    email,
    planNo,
    term,
    ppt,
    mode,
    sumAssured,
    installmentPremium,
    doc,
    fup: fupOrSettled(paying, fup ?? null),
    maturityDate,
    statedStatus: status === 'InForce' ? null : (status ?? known?.statedStatus ?? null),
  };
}
