import { FIELDS } from '@/constants/fields';
import {
  GUARDED_FIELDS,
  type Day,
  type GuardedField,
  type PolicyFacts,
} from '@/types/policy-types';
import type { BookFacts, FieldDisagreement } from '@/types/sync-types';
import { LAST_DAY, monthOf } from '@/utils/days';
import { personKey } from '../../clients/person';
import { stripMarks } from '../../messages/names';
import { closingDay, fupOrSettled, isFupUnknown } from '../../policies/installments';
import {
  isPptGiven,
  LONGEST_PAYING_TERM,
  printsCoverAsTerm,
  withTerms,
} from '../../policies/plan-directory';
import { FINAL_STATUSES, statedAfterPayment } from '../../policies/status';

export const changedFields = (before: PolicyFacts, after: PolicyFacts) =>
  FIELDS.filter((field) => before[field] !== after[field]);

/** Whether the agent would see a difference. */
export const isEdited = (before: PolicyFacts, after: PolicyFacts) =>
  before !== after &&
  (FIELDS.some((field) => before[field] !== after[field]) ||
    isFupUnknown(before) !== isFupUnknown(after) ||
    (before.pptSource === 'unknown') !== (after.pptSource === 'unknown') ||
    before.details !== after.details);

/**
 * The stored FUP under the file's terms. "Fully paid" was said of the old terms: a longer PPT owes
 * the years added, and after a corrected DOC or a single premium it says nothing at all.
 */
export function carriedFup(before: PolicyFacts, after: PolicyFacts): Day | null {
  if (before.mode === 'SGL' && after.mode !== 'SGL') return after.statedFup;
  const { statedFup } = before;
  if (before.fup !== null || after.fup === null || statedFup === null) return statedFup;
  const closing = closingDay(before);
  if (before.doc !== after.doc && (statedFup === LAST_DAY || statedFup === closing))
    return after.statedFup;
  return statedFup === LAST_DAY && after.ppt > before.ppt ? closing : statedFup;
}

/** Above zero when FUP has moved forward, and below when it has gone back. */
export function fupMove(before: PolicyFacts, after: PolicyFacts) {
  const was = carriedFup(before, after);
  if (was === null || after.statedFup === null) return 0;
  return monthOf(after.fup ?? LAST_DAY) - monthOf(fupOrSettled(after, was) ?? LAST_DAY);
}

/** What an old row may do: its mode and premium may be as old as its FUP. A policy never reopens. */
export function withBlanksFilled(stored: PolicyFacts, read: PolicyFacts): PolicyFacts {
  const hasEnded = stored.statedStatus === null && FINAL_STATUSES.includes(read.statedStatus!);
  const addsDetails = Object.keys(read.details ?? {}).some((name) => !stored.details?.[name]);
  const filled = {
    ...stored,
    dob: stored.dob ?? read.dob,
    phone: stored.phone ?? read.phone,
    email: stored.email ?? read.email,
    sumAssured: stored.sumAssured ?? read.sumAssured,
    familyCode: stored.familyCode ?? read.familyCode,
    maturityDate: stored.maturityDate ?? read.maturityDate,
    // A due list does not say who pays, so `self` is a blank. A mandate goes with its mode.
    paidBy: stored.paidBy === 'self' && stored.mode === read.mode ? read.paidBy : stored.paidBy,
    details: addsDetails
      ? { ...stored.details, ...read.details, ...stored.details }
      : stored.details,
    statedStatus: hasEnded ? read.statedStatus : stored.statedStatus,
  };
  // Cover to age 100, printed as the term, stands for a term that is not known.
  const givesTerm =
    printsCoverAsTerm(stored.planNo) &&
    read.planNo === stored.planNo &&
    stored.term > LONGEST_PAYING_TERM &&
    read.term <= LONGEST_PAYING_TERM &&
    (!isPptGiven(stored) || stored.ppt <= read.term);
  const termed = givesTerm ? withTerms(filled, { term: read.term }) : filled;
  const givesPpt = isPptGiven(read) && !isPptGiven(stored) && read.ppt <= termed.term;
  const isRegular = stored.mode !== 'SGL' && read.mode !== 'SGL';
  const result =
    givesPpt && isRegular
      ? withTerms(termed, { ppt: read.ppt, pptSource: read.pptSource })
      : termed;
  return isEdited(stored, result) ? result : stored;
}

/** A payment clears a stated Lapsed, unless the row states a status itself. */
export const afterPayment = (policy: PolicyFacts): PolicyFacts =>
  policy.statedStatus === statedAfterPayment(policy.statedStatus)
    ? policy
    : { ...policy, statedStatus: null };

/** A policy that lapsed with no FUP has been revived, if it now turns out to owe nothing yet. */
export const isRevived = (before: PolicyFacts, after: PolicyFacts, today: Day) =>
  isFupUnknown(before) && after.statedFup !== null && after.statedFup >= today;

export const isSameName = (a: string, b: string) =>
  a === b || personKey(stripMarks(a)) === personKey(stripMarks(b));

const FOLLOWERS: Record<GuardedField, (keyof PolicyFacts)[]> = {
  holderName: ['holderName'],
  term: ['term', 'maturityDate'],
  ppt: ['ppt', 'pptSource'],
  statedStatus: ['statedStatus'],
  paidBy: ['paidBy'],
};

/** How a file's value is remembered in `typed`, where null means that no file has differed yet. */
export const markOf = (field: GuardedField, inFile: Partial<PolicyFacts>) =>
  inFile[field] ?? 'InForce';

function withTypedValue(read: PolicyFacts, field: GuardedField, before: PolicyFacts) {
  const { term, ppt, pptSource, doc, maturityDate } = before;
  if (field === 'ppt') return withTerms(read, { ppt, pptSource });
  if (field !== 'term') return { ...read, [field]: before[field] };
  if (read.term === term) return read;
  return withTerms(read, read.doc === doc ? { term, maturityDate } : { term });
}

/** Puts back what the agent typed, and adds to `raised` each difference that is not known yet. */
export function guardTyped(before: BookFacts, read: PolicyFacts, raised: FieldDisagreement[]) {
  const { policyNo, typed, pptSource } = before;
  if (typed === null && pptSource !== 'agent') return read;
  let kept = read;
  for (const field of GUARDED_FIELDS) {
    const isTyped = typed?.[field] !== undefined || (field === 'ppt' && pptSource === 'agent');
    if (!isTyped || (field === 'ppt' && read.mode === 'SGL')) continue;
    kept = withTypedValue(kept, field, before);
    const isSame =
      field === 'holderName'
        ? isSameName(before.holderName, read.holderName)
        : before[field] === read[field] || (field === 'ppt' && !isPptGiven(read));
    if (isSame || typed?.[field] === markOf(field, read)) continue;
    const inFile = Object.fromEntries(FOLLOWERS[field].map((name) => [name, read[name]]));
    const at = raised.findIndex((other) => other.field === field);
    raised[at < 0 ? raised.length : at] = { policyNo, field, before, inFile };
  }
  return kept;
}

/** The policy once the agent has taken the file's side. */
export const withFileValue = (policy: PolicyFacts, { field, inFile }: FieldDisagreement) =>
  field === 'term' || field === 'ppt' ? withTerms(policy, inFile) : { ...policy, ...inFile };
