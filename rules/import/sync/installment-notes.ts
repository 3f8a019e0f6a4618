import type { Day, Installment, Month, Paise } from '@/types/policy-types';
import type { PaymentSource } from '@/types/statement-types';
import type { Evidence } from '@/types/sync-types';
import { monthOf } from '@/utils/days';
import { formatDay, formatMonth } from '@/utils/format';
import { listedMonth } from './listed-terms';
import { standingReceipts } from './receipts';

/** What is known about one installment. */
export interface InstallmentNote {
  /** How it is known to be paid or, of an unpaid one, that it was reversed. */
  text: string | null;
  /** What bills have paid on it, reversals subtracted. Null where no bill has it. */
  received: Paise | null;
}

const RUN_TEXTS: Partial<Record<PaymentSource, (knownOn: Day) => string>> = {
  silence: (day) => `Taken as paid: not on the ${formatMonth(monthOf(day))} due list`,
  file: (day) => `Shown paid by a file imported on ${formatDay(day)}`,
  agent: (day) => `Marked paid by you on ${formatDay(day)}`,
};

/** Explains a policy's installments. The insurer's own word comes before any other. */
export function installmentNotes({ listings, receipts, runs }: Evidence) {
  const standing = standingReceipts(receipts);
  const oldestFirst = [...listings].sort((a, b) => listedMonth(a) - listedMonth(b));

  const paidText = (month: Month) => {
    const run = runs.findLast(
      (one) => monthOf(one.fromDue) <= month && month < monthOf(one.untilDue)
    );
    const listing = oldestFirst.find(({ fup }) => fup !== null && monthOf(fup) > month);
    if (listing) {
      const { month: listMonth } = listing.list;
      return `Shown paid by ${listMonth === null ? 'a' : `the ${formatMonth(listMonth)}`} due list`;
    }
    return run ? RUN_TEXTS[run.source]!(run.knownOn) : 'Taken as paid: it falls before FUP';
  };

  return ({ date }: Installment, isPaid: boolean): InstallmentNote => {
    const month = monthOf(date);
    const receipt = standing.get(month);
    const rows = receipts.filter(({ dueDate }) => monthOf(dueDate) === month);
    const received = receipt ? rows.reduce((sum, { commission }) => sum + commission, 0) : null;
    const isBilled = receipt !== undefined && receipt.premium > 0;
    const onDay = receipt && formatDay(receipt.paidOn);
    if (isBilled) {
      const text = isPaid
        ? `Paid on ${onDay}, as the bill shows`
        : `A bill shows it paid on ${onDay}`;
      return { text, received };
    }
    return {
      text: isPaid ? paidText(month) : receipt ? `Reversed on ${onDay}` : null,
      received,
    };
  };
}
