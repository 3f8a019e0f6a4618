import type { ChasedPolicy, DueNotice, DueStage, Hold } from '@/types/due-types';
import type { Day, Payer } from '@/types/policy-types';

/** What the log says of one policy's unpaid premium. */
export interface Marks {
  wasSentLately: boolean;
  wasSkippedToday: boolean;
  promisedFor: Day | null;
}

/** Until grace is over, a bank or an employer may still pay, and the client has nothing to do. */
export const isBeingCollected = (paidBy: Payer, stage: DueStage) =>
  paidBy !== 'self' && stage !== 'PastGrace';

export const isResting = (promisedFor: Day | null | undefined, today: Day) =>
  (promisedFor ?? 0) > today;

export function holdOf(marks: Marks, isCollected: boolean, today: Day): Hold | null {
  if (marks.wasSentLately) return 'Sent';
  if (isResting(marks.promisedFor, today)) return 'Promised';
  if (isCollected) return 'Collected';
  return marks.wasSkippedToday ? 'Skipped' : null;
}

/** Eight policies in all keep the PDF to one page. */
export const MOST_JOINED = 7;

/**
 * The other policies that a quote starts with: those still to be sent, of the whole family once the
 * agent has chosen that. A round takes the client's own in any case, to ask each client once.
 */
export function joinedByDefault(
  { policy, family, getsFamilyMessage }: DueNotice,
  isRound: boolean
) {
  const isOwn = ({ clientId }: ChasedPolicy) => clientId === policy.clientId;
  const waiting = family.filter(({ hold }) => hold === null);
  const own = getsFamilyMessage || isRound ? waiting.filter(isOwn) : [];
  const others = getsFamilyMessage ? waiting.filter((member) => !isOwn(member)) : [];
  return [...own, ...others].slice(0, MOST_JOINED).map(({ id }) => id);
}
