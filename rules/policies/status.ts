import type { Day, PolicyFacts, StatedStatus, Status } from '@/types/policy-types';
import { dateOf, dayIn, isMonthEnd, monthOf } from '@/utils/days';
import { isFupUnknown } from './installments';

const MONTHS_TO_LAPSE = 6;

/**
 * A policy's status on every day at once. The book stores this, so that SQL can filter by status
 * without knowing the rule, and nothing needs rewriting when the day changes.
 */
export interface StatusTimeline {
  baseStatus: Status;
  lapsedAfter: Day | null;
  maturedAfter: Day | null;
}

type StatusFacts = Pick<
  PolicyFacts,
  'mode' | 'fup' | 'statedFup' | 'maturityDate' | 'statedStatus'
>;

export function statusTimeline(policy: StatusFacts): StatusTimeline {
  const { fup, maturityDate } = policy;
  const statedStatus = policy.statedStatus === 'DeathClaim' ? 'Closed' : policy.statedStatus;
  if (statedStatus && FINAL_STATUSES.includes(statedStatus)) {
    return { baseStatus: statedStatus, lapsedAfter: null, maturedAfter: null };
  }
  const maturedAfter = maturityDate;
  if (statedStatus === 'PaidUp') return { baseStatus: 'PaidUp', lapsedAfter: null, maturedAfter };
  if (fup === null) {
    const baseStatus = (isFupUnknown(policy) && statedStatus) || 'InForce';
    return { baseStatus, lapsedAfter: null, maturedAfter };
  }
  // The last day from which six months back, clamped, is still no later than FUP.
  const lapsedAfter = dayIn(monthOf(fup) + MONTHS_TO_LAPSE, isMonthEnd(fup) ? 31 : dateOf(fup));
  return { baseStatus: statedStatus ?? 'InForce', lapsedAfter, maturedAfter };
}

export function statusOn(policy: StatusFacts, today: Day): Status {
  const { baseStatus, lapsedAfter, maturedAfter } = statusTimeline(policy);
  if (maturedAfter !== null && maturedAfter < today) return 'Matured';
  return lapsedAfter !== null && lapsedAfter < today ? 'Lapsed' : baseStatus;
}

/** The statuses under which premiums are still owed. */
export const OWING_STATUSES: readonly Status[] = ['InForce', 'Lapsed'];

/** Whether what was stated, if anything, leaves premiums owed. */
export const isStatedOwing = (stated: PolicyFacts['statedStatus']) =>
  stated === null || stated === 'Lapsed';

/** A policy never comes back from these. */
export const FINAL_STATUSES: readonly StatedStatus[] = [
  'Surrendered',
  'Matured',
  'Closed',
  'DeathClaim',
];

/** A payment revives a policy that was stated as Lapsed. */
export const statedAfterPayment = (stated: PolicyFacts['statedStatus']) =>
  stated === 'Lapsed' ? null : stated;
