import type { Month, PolicyFacts } from '@/types/policy-types';
import type { PaidRun } from '@/types/statement-types';
import type {
  Evidence,
  HeldListing,
  HeldReceipt,
  HeldStatement,
  WholeList,
} from '@/types/sync-types';
import { dateOf, dayIn, LAST_DAY, monthOf } from '@/utils/days';
import { closingMonth, isFupUnknown, STEP_MONTHS } from '../../policies/installments';
import { isStatedOwing } from '../../policies/status';
import { listedMonth } from './listed-terms';
import { standingReceipts } from './receipts';

// FUP is worked out from all that is known, not file by file, so the order of the files cannot matter.
// Evidence that the book already held has had its say: where the stored FUP differs from it, the agent
// or a later file chose so, and only new evidence moves it again. Everything here counts in months.

/** A due list holds the policies whose FUP is in its month or this many before. */
export const MONTHS_LISTED = 6;
const UNKNOWN: Month = -1;

/** Paid to the end of a list's month by its silence, or up to `until` by Mark paid. */
interface Presumption {
  knownOn: number;
  until: Month | null;
  /** The stored FUP rests on it. */
  run: PaidRun | null;
}

/** FUP went back to `fup` during a month, so what was said of the policy before then reaches no further. */
interface Bounce {
  during: Month;
  fup: Month;
  isNew: boolean;
}

export interface Verdict {
  /** FUP's month. It is negative while FUP is not known. */
  month: Month;
  /** The lists' silences that it rests on and that are not stored yet. */
  runs: PaidRun[];
}

/** One policy's evidence, held against its stored FUP. */
export class Weighing {
  /** FUP's month in the book. */
  readonly stored: Month;
  /** The stored FUP without what rests only on a list's silence or on Mark paid. */
  readonly floor: Month;
  private readonly step: number;
  private readonly end: Month;
  private readonly presumed: PaidRun[] = [];
  /** The installments whose latest row is a reversal that no later list has overtaken. */
  private readonly reversed = new Map<Month, HeldReceipt>();

  /** To a policy that is only now arriving in the book, all evidence is new. */
  constructor(
    private readonly policy: PolicyFacts,
    private readonly evidence: Evidence,
    private readonly isArriving: boolean
  ) {
    this.step = STEP_MONTHS[policy.mode];
    this.end = closingMonth(policy);
    this.stored = isFupUnknown(policy) ? UNKNOWN : this.capped(policy.fup ?? LAST_DAY);
    this.floor = this.stored;
    for (let run; !isArriving && (run = this.runUpTo(this.floor));) {
      this.presumed.push(run);
      this.floor = monthOf(run.fromDue);
    }
    if (!evidence.receipts.some(({ premium }) => premium < 0)) return;
    standingReceipts(evidence.receipts).forEach((receipt, month) => {
      const showsPaid = (listing: HeldListing) =>
        monthOf(listing.fup ?? 0) > month && listedMonth(listing) > monthOf(receipt.paidOn);
      if (receipt.premium < 0 && !evidence.listings.some(showsPaid))
        this.reversed.set(month, receipt);
    });
  }

  private capped(day: number) {
    return Math.min(monthOf(day), this.end);
  }

  private runUpTo(month: Month) {
    const run = this.evidence.runs.findLast(
      ({ fromDue, untilDue }) => this.capped(untilDue) === month && monthOf(fromDue) < month
    );
    return run?.source === 'file' ? undefined : run;
  }

  /** The month of the first installment after this one. */
  private after(month: Month) {
    const phase = monthOf(this.policy.fup ?? this.policy.doc);
    const into = (((month - phase) % this.step) + this.step) % this.step;
    return Math.min(month + this.step - into, this.end);
  }

  private isNewlyReversed(month: Month) {
    const receipt = this.reversed.get(month);
    return receipt !== undefined && (this.isArriving || receipt.id === null);
  }

  /** This sync reverses the installment at this FUP, or one between it and the stored FUP. */
  hasNewReversalFrom(fup: Month) {
    return [...this.reversed.keys()].some(
      (month) =>
        (month === fup || (month > fup && month < this.stored)) && this.isNewlyReversed(month)
    );
  }

  /** The first premium was taken back, and nothing has been paid since. */
  get isCancelled() {
    const reversal = this.reversed.get(monthOf(this.policy.doc));
    const isLater = (row: HeldReceipt) => row.premium > 0 && row.paidOn > reversal!.paidOn;
    return reversal !== undefined && !this.evidence.receipts.some(isLater);
  }

  /** The same, on what the book held before this sync. */
  get earlier() {
    const { listings, receipts, runs } = this.evidence;
    const held = {
      listings: listings.filter(({ list }) => !list.isNew),
      receipts: receipts.filter(({ id }) => id !== null),
      runs,
    };
    return new Weighing(this.policy, held, false);
  }

  private beforeReversals(fup: Month) {
    while (this.reversed.has(fup - this.step)) fup -= this.step;
    return fup;
  }

  private beforeNewReversals(fup: Month) {
    return this.isNewlyReversed(fup - this.step) ? this.beforeReversals(fup) : fup;
  }

  /** Where a month's newest download shows unpaid what an earlier one showed paid, a payment bounced. */
  private bounces() {
    const { listings } = this.evidence;
    const found: Bounce[] = [];
    for (const { list, fup } of listings) {
      if (fup === null || !list.supersedes) continue;
      const showsUnpaid = (earlier: HeldStatement) =>
        listings.some((row) => row.list === earlier && monthOf(row.fup ?? 0) <= monthOf(fup));
      const showPaid = list.supersedes.filter((earlier) => !showsUnpaid(earlier));
      if (showPaid.length === 0) continue;
      const isNew = this.isArriving || list.isNew || showPaid.every((earlier) => earlier.isNew);
      found.push({ during: list.month!, fup: this.capped(fup), isNew });
    }
    return found;
  }

  /** FUP by the rows of lists and bills, and by what files and the agent stated outright. */
  private firmFup() {
    const bounces = this.bounces();
    let { floor } = this;
    let held = UNKNOWN;
    let fresh = UNKNOWN;
    const claim = (claimed: Month, saidIn: Month, isNew: boolean) => {
      let month = claimed;
      for (const bounce of bounces) {
        if (saidIn >= bounce.during) continue;
        month = Math.min(month, bounce.fup);
        if (bounce.isNew && floor <= claimed) floor = Math.min(floor, bounce.fup);
      }
      if (isNew || this.isArriving) fresh = Math.max(fresh, month);
      else held = Math.max(held, month);
    };
    for (const { fup, list } of this.evidence.listings) {
      // An earlier download speaks from before whatever its month's newest shows.
      const saidIn = (list.month ?? Infinity) - (list.isSuperseded ? 1 : 0);
      if (fup !== null) claim(this.capped(fup), saidIn, list.isNew);
    }
    for (const { premium, dueDate, paidOn, id } of this.evidence.receipts) {
      if (premium > 0) claim(this.after(monthOf(dueDate)), monthOf(paidOn), id === null);
    }
    return Math.max(
      this.beforeNewReversals(floor),
      this.beforeReversals(Math.min(held, this.stored)),
      this.beforeReversals(fresh)
    );
  }

  /**
   * FUP once the list of `month` has left the policy out. Up to `accepted` the book has taken that
   * silence already, so there only new rows can stand against it.
   */
  private afterSilence(fup: Month, month: Month, accepted = UNKNOWN) {
    if (fup > month || fup < month - MONTHS_LISTED) return fup;
    // It was too far behind to be listed, and came back within reach only after the list was drawn.
    const isRevival = ({ dueDate, paidOn, id }: HeldReceipt) =>
      monthOf(paidOn) >= month &&
      monthOf(dueDate) < month - MONTHS_LISTED &&
      (id === null || accepted === UNKNOWN);
    if (this.evidence.receipts.some(isRevival)) return fup;
    const until = this.after(month);
    while (fup < until && !(fup < accepted ? this.isNewlyReversed(fup) : this.reversed.has(fup)))
      fup += this.step;
    return Math.min(fup, this.end);
  }

  /** Those of these lists that leave the policy out since it was last listed, and who listed it. */
  private silences(lists: readonly WholeList[]) {
    const { listings } = this.evidence;
    let last = UNKNOWN;
    for (const listing of listings) last = Math.max(last, listedMonth(listing));
    const isOwing = isStatedOwing(this.policy.statedStatus);
    const isOn = (list: WholeList) => listings.some((one) => one.list === list);
    return lists.filter((list) => isOwing && list.month >= last && !isOn(list));
  }

  /** The silences of the agency whose list last held the policy. */
  private ownSilences(lists: readonly WholeList[]) {
    const titled = this.evidence.listings.filter(({ list }) => list.agency !== null);
    const last = Math.max(...titled.map(listedMonth));
    return this.silences(lists).filter(({ agency }) =>
      titled.some(({ list }) => list.month === last && list.agency === agency)
    );
  }

  /** The book held this list and could have taken its silence, so the agent chose not to. */
  private wasDeclined(list: WholeList) {
    const { stored } = this;
    if (list.isNew || this.isArriving || stored > list.month) return false;
    const { earlier } = this;
    return (
      earlier.ownSilences([list]).length > 0 && earlier.afterSilence(stored, list.month) > stored
    );
  }

  /** A list drawn since then still holds an installment that this run took as paid. */
  private isContradicted(run: PaidRun, lists: readonly WholeList[]) {
    const knownIn = monthOf(run.knownOn);
    // The silence was another agency's, or that of an earlier download.
    const isVoidIn = (month: Month) =>
      month === knownIn &&
      run.source === 'silence' &&
      !this.ownSilences(lists).some((list) => list.month === month);
    return this.evidence.listings.some(({ list, fup }) => {
      if (!list.isNew || list.month === null || fup === null) return false;
      const isNewest = !lists.some(
        ({ agency, month }) => agency === list.agency && month > list.month!
      );
      return (
        (knownIn < list.month || isVoidIn(list.month)) &&
        monthOf(fup) < monthOf(run.untilDue) &&
        (isNewest || run.source === 'silence')
      );
    });
  }

  private presume(from: Month, presumptions: Presumption[]): Verdict {
    const day = (month: Month) => dayIn(month, dateOf(this.policy.doc));
    const runs: PaidRun[] = [];
    let month = from;
    for (const { knownOn, until, run } of presumptions.sort((a, b) => a.knownOn - b.knownOn)) {
      const next =
        until === null
          ? this.afterSilence(month, monthOf(knownOn), run ? monthOf(run.untilDue) : UNKNOWN)
          : Math.max(month, this.beforeNewReversals(until));
      const isStored = run && monthOf(run.fromDue) <= month && this.capped(run.untilDue) === next;
      if (next > month && until === null && !isStored)
        runs.push({ fromDue: day(month), untilDue: day(next), source: 'silence', knownOn });
      month = next;
    }
    return { month, runs };
  }

  /** FUP on all the evidence. Without `takesSilence`, no list's silence counts that does not already. */
  verdict(lists: readonly WholeList[], takesSilence = true): Verdict {
    const standing = this.presumed
      .filter((run) => !this.isContradicted(run, lists))
      .map((run) => ({
        knownOn: run.knownOn,
        until: run.source === 'agent' ? this.capped(run.untilDue) : null,
        run,
      }));
    const silent = takesSilence
      ? this.ownSilences(lists).filter((list) => !this.wasDeclined(list))
      : [];
    return this.presume(this.firmFup(), [...standing, ...silent.map(silenceOf)]);
  }

  /** FUP if these lists' silence were believed too, whoever listed the policy before. */
  offer(from: Month, lists: readonly WholeList[]): Verdict {
    return this.presume(from, this.silences(lists).map(silenceOf));
  }
}

const silenceOf = ({ month }: WholeList): Presumption => ({
  knownOn: dayIn(month, 1),
  until: null,
  run: null,
});
