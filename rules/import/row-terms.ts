import type { Day, Mode, PolicyFacts } from '@/types/policy-types';
import type { Spelling } from '@/types/table-types';
import { LAST_DAY } from '@/utils/days';
import { closingDay, fupOrSettled, lastInstallmentDay } from '../policies/installments';
import { defaultMaturity, defaultPpt, printsCoverAsTerm } from '../policies/plan-directory';
import { readPlan, readYears, type PlanCell } from './cells/codes';
import { Problem } from './cells/problem';
import { fupDay, laterDay, readDate } from './row-dates';
import type { RowReader } from './row-reader';

type Plan = Pick<PolicyFacts, 'planNo' | 'mode' | 'term' | 'ppt' | 'pptSource'>;
type Terms = Plan & { doc: Day };

const FULLY_PAID = /^(?:(?:\d\d[-/.]){1,2}9999|9999-\d\d(?:-\d\d)?|999999|fully[ -]?paid)$/i;
/** A whole-life plan can mature long after its term. */
const LONGEST_COVER_YEARS = 85;

function statedYears(row: RowReader, field: 'term' | 'ppt', plan: PlanCell | undefined) {
  const own = row.read(field, readYears);
  const beside = plan?.[field];
  if (own && beside && own !== beside && !(field === 'term' && printsCoverAsTerm(plan.planNo)))
    row.fault(field, `disagrees with the plan “${row.cells.planNo}”`);
  return own ?? beside;
}

/** Plan, term and PPT. A PPT that neither the row, the agent nor a file gave follows the plan. */
export function readPlanTerms(
  row: RowReader,
  mode: Mode | undefined,
  known?: PolicyFacts
): Plan | undefined {
  const plan = row.read('planNo', readPlan);
  const planNo = row.need('planNo', plan?.planNo ?? known?.planNo);
  let term = row.need('term', statedYears(row, 'term', plan) ?? known?.term);
  // Cover to age 100, printed beside the plan, is longer than any term that is already known.
  if (plan && term === plan.term && plan.planNo === known?.planNo && printsCoverAsTerm(plan.planNo))
    term = Math.min(term ?? known.term, known.term);
  const isSingle = mode === 'SGL';
  const stated = isSingle && row.cells.ppt === '0' ? undefined : statedYears(row, 'ppt', plan);
  if (!planNo || !term || !mode) return undefined;

  const keepsOwn =
    (known?.pptSource === 'agent' || known?.pptSource === 'file') &&
    isSingle === (known.mode === 'SGL') &&
    (stated ?? known.ppt) === known.ppt;
  const { ppt, pptSource } = keepsOwn
    ? known
    : stated
      ? ({ ppt: stated, pptSource: 'file' } as const)
      : defaultPpt(planNo, term, mode);
  if (ppt > term) row.fault('ppt', `is longer than the term of ${term} years`);
  return { planNo, mode, term, ppt, pptSource };
}

export function readMaturity(
  row: RowReader,
  spelling: Spelling,
  terms: Terms,
  known?: PolicyFacts
) {
  const within = Math.max(terms.term + 1, LONGEST_COVER_YEARS);
  const maturity =
    row.read('maturityDate', (cell) => laterDay(readDate(cell, spelling), terms.doc, within)) ??
    (known && known.maturityDate !== defaultMaturity(known) ? known.maturityDate : null) ??
    defaultMaturity(terms);
  if (maturity !== null && maturity <= terms.doc) row.fault('maturityDate', 'is not after DOC');
  return maturity;
}

/** The FUP that the row states, as `statedFup`, or undefined when it states none. */
export const readFup = (row: RowReader, spelling: Spelling, terms: Terms, known?: PolicyFacts) =>
  row.read('fup', (cell) => {
    const written = readDate(cell, spelling);
    if (written instanceof Problem) {
      if (!FULLY_PAID.test(cell)) return written;
      const stated = known?.statedFup;
      return stated && fupOrSettled(terms, stated) === null ? stated : LAST_DAY;
    }
    const isMonth = spelling.firstIsMonth && written.date === 1;
    return fupDay(
      isMonth ? { ...written, date: 0 } : written,
      terms.doc,
      terms.term,
      known?.statedFup
    );
  });

/** The `statedFup` of a row that states none, or undefined when it must. */
export function impliedFup(
  terms: Terms,
  status: PolicyFacts['statedStatus'],
  today: Day,
  known?: PolicyFacts
) {
  if (terms.mode === 'SGL') return known?.statedFup ?? LAST_DAY;
  if (known?.statedFup && known.mode !== 'SGL') return known.statedFup;
  if (status && status !== 'Matured') return null;
  return lastInstallmentDay(terms) < today ? closingDay(terms) : undefined;
}
