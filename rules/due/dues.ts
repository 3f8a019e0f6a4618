import type { ClientEvent } from '@/types/activity-types';
import type { Bucket, Due, DueStage, Owed } from '@/types/due-types';
import type { Day, Mode, Policy, PremiumTerms } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { commissionOn, type RateCard } from '../policies/commission';
import { eachUnpaid, unpaidInstallments } from '../policies/installments';
import { OWING_STATUSES } from '../policies/status';

/** The unpaid installments dated `until` or earlier. On a lapsed policy, its commission is lost. */
export function owedUntil(policy: PremiumTerms, until: Day, rates: RateCard): Owed {
  const owed = { installments: 0, premium: 0, commission: 0 };
  eachUnpaid(policy, policy.doc, until, (_date, policyYear) => {
    owed.installments += 1;
    owed.premium += policy.installmentPremium;
    owed.commission += commissionOn(policy, policyYear, rates);
  });
  return owed;
}

/** What is due is the installment at FUP, plus every later one dated today or earlier. */
const dueUntil = (policy: PremiumTerms, today: Day) => Math.max(policy.fup ?? today, today);

export const amountDue = (policy: PremiumTerms, today: Day, rates: RateCard) =>
  owedUntil(policy, dueUntil(policy, today), rates);

export const dueInstallments = (policy: PremiumTerms, today: Day) =>
  unpaidInstallments(policy, dueUntil(policy, today));

const graceDays = (mode: Mode) => (mode === 'MLY' ? 15 : 30);

export const lastDayOfGrace = (fup: Day, mode: Mode): Day => addDays(fup, graceDays(mode));

export const bucketOf = (date: Day, today: Day): Bucket =>
  date === today ? 'Today' : date > today ? 'Upcoming' : 'Overdue';

/** Returns the stage of a FUP today. The calendar work is done once, for use over a whole book. */
export function stageReader(today: Day) {
  const oldestInGrace: Partial<Record<Mode, Day>> = {};
  return (fup: Day, mode: Mode): DueStage => {
    const bucket = bucketOf(fup, today);
    if (bucket !== 'Overdue') return bucket;
    const oldest = (oldestInGrace[mode] ??= addDays(today, -graceDays(mode)));
    return fup >= oldest ? 'InGrace' : 'PastGrace';
  };
}

/** What the client is asked for. The policy must have a FUP. */
export function dueOf(policy: PremiumTerms, today: Day): Due {
  const fup = policy.fup!;
  const dates = dueInstallments(policy, today).map(({ date }) => date);
  return {
    stage: stageReader(today)(fup, policy.mode),
    fup,
    dates,
    total: dates.length * policy.installmentPremium,
    graceEnds: lastDayOfGrace(fup, policy.mode),
  };
}

/** Whether premiums can still be paid. Any other policy has nothing to quote or to mark paid. */
export const takesPremiums = ({ fup, status }: Pick<Policy, 'fup' | 'status'>) =>
  fup !== null && OWING_STATUSES.includes(status);

/** Whether there is anything to ask the client for. A lapsed policy's FUP may not be known. */
export const canBeChased = (policy: Pick<Policy, 'fup' | 'status'>) =>
  takesPremiums(policy) || policy.status === 'Lapsed';

export const listOf = ({ status }: Pick<Policy, 'status'>) =>
  status === 'Lapsed' ? 'Lapsed' : 'Due';

/** What the log calls a policy's unpaid premium. DOC stands in for a FUP that is not known. */
export const dueEventOf = ({ clientId, policyNo, statedFup, doc }: Policy): ClientEvent => ({
  clientId,
  policyNo,
  event: 'Due',
  eventDate: statedFup ?? doc,
});
