import type { Day, Month } from '@/types/policy-types';
import type { Receipt } from '@/types/statement-types';
import { monthOf } from '@/utils/days';
import { standingReceipts } from './receipts';

// A due list does not say when it was drawn. Each policy that two downloads of one month differ on
// either paid between them or had a payment taken back, and paying is far the commoner.

/** FUP by policy number. It is null for a row that could not be read. */
export type ListedFups = ReadonlyMap<number, Day | null>;

/** An installment that one download shows unpaid and the other paid. */
export interface Difference {
  number: number;
  due: Month;
}

type Entry = Pick<Receipt, 'dueDate' | 'paidOn' | 'premium'>;

export interface Rivals {
  month: Month;
  /** What only the first shows unpaid, and what only the second does. */
  unpaid: readonly [Difference[], Difference[]];
  receiptsOf(number: number): readonly Entry[];
  /** The month's second bill is in, so a payment with no reversal did not bounce. */
  isBilledToEnd: boolean;
  /** The first was imported before the second was chosen. */
  isInTurn: boolean;
}

/** An order is clear when this many times more policies speak for it than against. */
const CLEAR_LEAD = 3;
/** So many do not bounce together, unrecorded, while hardly anyone pays. */
const TOO_MANY_TO_BOUNCE = 10;

export function unpaidOnlyOn(list: ListedFups, other: ListedFups) {
  const found: Difference[] = [];
  list.forEach((fup, number) => {
    const there = other.get(number);
    if (fup !== null && (there === undefined || monthOf(there ?? 0) > monthOf(fup)))
      found.push({ number, due: monthOf(fup) });
  });
  return found;
}

/** Which of the two is the newer, and whether that is more than a guess. */
export function judgeDownloads({ month, unpaid, receiptsOf, isBilledToEnd, isInTurn }: Rivals) {
  const tally = [0, 1].map(() => ({ votes: 0, billed: 0 }));
  let hasOpenBounce = false;
  unpaid.forEach((differences, side) => {
    for (const { number, due } of differences) {
      const own = receiptsOf(number).filter(({ paidOn }) => monthOf(paidOn) <= month);
      const last = standingReceipts(own).get(due);
      // Paid before the month, it has bounced. Whether it was then paid again, only the order says.
      if (last && last.premium > 0 && monthOf(last.paidOn) < month) {
        hasOpenBounce = true;
        continue;
      }
      const rows = own.filter(
        ({ dueDate, paidOn }) => monthOf(dueDate) === due && monthOf(paidOn) === month
      );
      const isPaid = rows.some(({ premium }) => premium > 0);
      const isReversed = rows.some(({ premium }) => premium < 0);
      // It was unpaid both before and after it was paid, so it tells nothing.
      if (isPaid && isReversed) continue;
      const newer = tally[isReversed ? side : 1 - side]!;
      newer.votes++;
      if (isReversed || (isPaid && isBilledToEnd)) newer.billed++;
    }
  });
  const isSecondNewer = tally[1]!.votes >= tally[0]!.votes;
  const [lead, rest] = isSecondNewer ? [tally[1]!, tally[0]!] : [tally[0]!, tally[1]!];
  const isBacked =
    (isInTurn && isSecondNewer) || lead.billed > rest.billed || lead.votes >= TOO_MANY_TO_BOUNCE;
  return {
    isSecondNewer,
    isSettled:
      lead.votes === 0 ? !hasOpenBounce : isBacked && lead.votes >= CLEAR_LEAD * rest.votes,
  };
}
