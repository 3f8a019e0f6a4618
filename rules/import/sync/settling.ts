import type { Day, Month, PolicyFacts } from '@/types/policy-types';
import type { PaidRun } from '@/types/statement-types';
import type { Evidence, Outcome, PolicyChange, Saving, WholeList } from '@/types/sync-types';
import { dateOf, dayIn, monthOf } from '@/utils/days';
import { areNamesAlike } from '../../clients/likeness';
import type { RateCard } from '../../policies/commission';
import { closingDay, fupOrSettled, withFup } from '../../policies/installments';
import { FINAL_STATUSES } from '../../policies/status';
import { guarded, type Draft } from './draft';
import { insurerRates, listedMonth, withInsurerPpt } from './listed-terms';
import {
  afterPayment,
  carriedFup,
  fupMove,
  isEdited,
  isRevived,
  isSameName,
  withBlanksFilled,
} from './row-change';
import { Weighing, type Verdict } from './weighing';

export interface SyncContext {
  today: Day;
  rates: RateCard;
  /** Every whole due list, held or new, oldest first. */
  lists: readonly WholeList[];
  /** Those of them that are among the chosen files. */
  chosenLists: readonly WholeList[];
}

export interface Settled {
  outcome: Outcome;
  change: PolicyChange;
  /** The policy if the silence of a list that may not be its own is believed. */
  offer: PolicyChange | null;
}

const NO_RUNS: readonly PaidRun[] = [];

/** The installments that a register shows to be paid since the book last knew. */
function runsOfFile({ stored, facts }: Draft, today: Day): readonly PaidRun[] {
  if (!stored || !facts || stored === facts || fupMove(stored, facts) <= 0) return NO_RUNS;
  const fromDue = fupOrSettled(facts, carriedFup(stored, facts))!;
  return [{ fromDue, untilDue: facts.fup ?? closingDay(facts), source: 'file', knownOn: today }];
}

/** `moved` names the outcome where FUP has moved. */
function settled(
  draft: Draft,
  saving: Saving,
  moved: (move: number) => Outcome | undefined
): Settled {
  const { stored: before, place, older } = draft;
  const { after, runs } = saving;
  const change: PolicyChange = { before, after, runs, place, unticked: null };
  if (!before) return { outcome: 'new', change, offer: null };
  let outcome = moved(after === before ? 0 : fupMove(before, after));
  if (!outcome && older) {
    Object.assign(change, { after: older, runs: NO_RUNS, unticked: saving });
    outcome = 'olderFup';
  }
  return {
    outcome: outcome ?? (isEdited(before, after) ? 'edited' : 'unchanged'),
    change,
    offer: null,
  };
}

const paidByFile = (move: number) => (move > 0 ? 'paid' : undefined);

/** What a sync does to a policy of which only registers speak. */
export const settleRegistered = (draft: Draft, today: Day) =>
  settled(draft, { after: draft.facts!, runs: runsOfFile(draft, today) }, paidByFile);

/** The insurer's spelling on one policy would part it from those that share its birth date or phone. */
const keepsName = ({ holderName, dob, phone }: PolicyFacts, listed: PolicyFacts) =>
  isSameName(holderName, listed.holderName) ||
  ((dob ?? phone) !== null && areNamesAlike(holderName, listed.holderName));

/**
 * The policy with what its due list's row says, FUP aside. Only the newest list replaces values, and
 * not where the book has been paid further on terms that may since have changed.
 */
function withListedFacts(draft: Draft, evidence: Evidence, context: SyncContext): PolicyFacts {
  const { facts, listed, listings } = draft;
  if (!facts || !listed) return (facts ?? listed)!;
  const own = listings!.findLast(({ fup }) => fup !== null) ?? listings!.at(-1)!;
  const holderName = keepsName(facts, listed) ? facts.holderName : listed.holderName;
  const read = guarded(draft, { ...listed, holderName });
  const isOlder = fupMove(facts, read) < 0;
  const isOvertaken =
    draft.billed !== undefined ||
    own.list.isSuperseded ||
    context.chosenLists.some(({ month }) => month > listedMonth(own));
  if (isOlder && !isOvertaken) draft.older = read;

  const lastPaid = evidence.receipts.reduce(
    (last, row) => (row.premium > 0 && row.dueDate > last.dueDate ? row : last),
    { dueDate: 0, premium: 0 }
  );
  const isCurrent =
    own.list.isNew &&
    evidence.listings.every(
      (other) =>
        listedMonth(other) <= listedMonth(own) && !other.list.supersedes?.includes(own.list)
    ) &&
    (!isOlder ||
      lastPaid.premium === read.installmentPremium ||
      new Weighing(facts, evidence, !draft.stored).floor <= monthOf(read.statedFup!));
  if (!isCurrent) return withBlanksFilled(facts, read);
  // Until it is weighed, FUP is the book's. A month alone must not move it onto another schedule.
  const isSameMonth = monthOf(read.statedFup ?? 0) === monthOf(facts.statedFup ?? 0);
  return withFup(read, isSameMonth ? read.statedFup : carriedFup(facts, read));
}

const hasSameRates = (a: PolicyFacts, b: PolicyFacts) =>
  a.firstYearRate === b.firstYearRate && a.earlyRate === b.earlyRate && a.laterRate === b.laterRate;

/** The policy with the terms that its lists and bills give. */
function withInsurerTerms(draft: Draft, evidence: Evidence, context: SyncContext) {
  const isArriving = !draft.stored;
  const listed = withListedFacts(draft, evidence, context);
  const withPpt = withInsurerPpt(listed, evidence, isArriving);
  const policy = withPpt === listed ? listed : guarded(draft, withPpt);
  if (!evidence.listings.some(({ list }) => isArriving || list.isNew)) return policy;
  const rated = { ...policy, ...insurerRates(policy, evidence.listings, context.rates) };
  return hasSameRates(policy, rated) ? policy : rated;
}

/** The insurer's FUP is on DOC's day of the month. */
function withFupIn(policy: PolicyFacts, month: Month, from: Month, today: Day) {
  if (month === from || policy.mode === 'SGL') return policy;
  const moved = withFup(policy, dayIn(month, dateOf(policy.doc)));
  const isPaid = from < 0 ? isRevived(policy, moved, today) : month > from;
  return isPaid ? afterPayment(moved) : moved;
}

/** A reversed first premium closes a policy, and paying it again reopens it. */
function withCancellation(draft: Draft, policy: PolicyFacts, weighing: Weighing): PolicyFacts {
  const { isCancelled } = weighing;
  const { statedStatus } = policy;
  if (isCancelled ? FINAL_STATUSES.includes(statedStatus!) : statedStatus !== 'Closed')
    return policy;
  const wasCancelled = draft.stored !== undefined && weighing.earlier.isCancelled;
  if (isCancelled === wasCancelled) return policy;
  return guarded(draft, { ...policy, statedStatus: isCancelled ? 'Closed' : null });
}

/** What a sync does to a policy, on all that lists and bills have ever said of it. */
export function settleWeighed(draft: Draft, held: Evidence, context: SyncContext): Settled {
  const { stored } = draft;
  const ofFile = runsOfFile(draft, context.today);
  const evidence = ofFile.length > 0 ? { ...held, runs: [...held.runs, ...ofFile] } : held;
  const termed = withInsurerTerms(draft, evidence, context);
  let weighing = new Weighing(termed, evidence, !stored);
  const policy = withCancellation(draft, termed, weighing);
  if (policy !== termed) weighing = new Weighing(policy, evidence, !stored);

  const savingOf = ({ month, runs }: Verdict): Saving => {
    const after = withFupIn(policy, month, weighing.stored, context.today);
    const isSame =
      stored &&
      !isEdited(stored, after) &&
      hasSameRates(stored, after) &&
      stored.pptSource === after.pptSource;
    return { after: isSame ? stored : after, runs: [...ofFile, ...runs] };
  };
  const verdict = weighing.verdict(context.lists);
  const saving = savingOf(verdict);
  const plain =
    stored && verdict.runs.length > 0 ? weighing.verdict(context.lists, false) : verdict;
  const isReversed =
    weighing.hasNewReversalFrom(verdict.month) ||
    (policy.statedStatus === 'Closed' && termed.statedStatus !== 'Closed');

  const result = settled(draft, saving, (move) => {
    if (move > 0) return plain.month < verdict.month ? 'unlisted' : 'paid';
    if (isReversed) return 'reversed';
    return move < 0 ? 'stillUnpaid' : undefined;
  });
  if (result.outcome === 'unlisted') result.change.unticked = savingOf(plain);

  const offered = weighing.offer(verdict.month, context.chosenLists);
  if (offered.month > verdict.month) {
    const after = withFupIn(saving.after, offered.month, verdict.month, context.today);
    result.offer = { before: stored, after, runs: offered.runs, place: null, unticked: null };
  }
  return result;
}
