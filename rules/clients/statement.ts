import type { Day, DayRange, Paise, Policy } from '@/types/policy-types';
import type { Evidence } from '@/types/sync-types';
import { dayIn, monthOf, yearOf } from '@/utils/days';
import { takesPremiums } from '../due/dues';
import { eachUnpaid } from '../policies/installments';
import { paidPremiums } from '../policies/paid-premiums';

const CALENDAR_MONTHS = 12;
const ENDED: readonly Policy['status'][] = ['Matured', 'Surrendered', 'Closed'];

/** 2026-27 */
export const formatFinancialYear = ({ from, to }: DayRange) =>
  `${yearOf(from)}-${String(yearOf(to)).slice(2)}`;

export interface Premium {
  policy: Policy;
  date: Day;
  amount: Paise;
}

/** What a family's statement lists. `year` is the financial year of the premiums paid. */
export function statementOf(
  policies: readonly Policy[],
  year: DayRange,
  today: Day,
  evidenceOf: (policy: Policy) => Evidence
) {
  const held = policies.filter(({ status }) => !ENDED.includes(status));
  const first = monthOf(today);
  const calendar = Array.from({ length: CALENDAR_MONTHS }, (_, at) => ({
    month: first + at,
    premiums: [] as Premium[],
  }));
  for (const policy of held.filter((one) => one.status === 'InForce' && takesPremiums(one))) {
    eachUnpaid(policy, dayIn(first, 1), dayIn(first + CALENDAR_MONTHS - 1, 31), (date) =>
      calendar[monthOf(date) - first]!.premiums.push({
        policy,
        date,
        amount: policy.installmentPremium,
      })
    );
  }
  calendar.forEach(({ premiums }) => premiums.sort((a, b) => a.date - b.date));
  const paid = policies.map((policy) => ({
    policy,
    premiums: paidPremiums(policy, evidenceOf(policy)).filter(
      ({ date, lastDate }) => lastDate >= year.from && date <= year.to
    ),
  }));
  return {
    held,
    calendar,
    // What a lapsed policy pays at maturity, if anything, is the insurer's to say.
    maturing: held
      .filter(({ status, maturityDate }) => status !== 'Lapsed' && maturityDate !== null)
      .sort((a, b) => a.maturityDate! - b.maturityDate!),
    /** For each policy that has any. */
    paid: paid.filter(({ premiums }) => premiums.length > 0),
  };
}

export type Statement = ReturnType<typeof statementOf>;
