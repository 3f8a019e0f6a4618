import type { ChasedPolicy, DueNotice, DueStage, Hold } from '@/types/due-types';
import type { Day, Payer } from '@/types/policy-types';

/** What is known of one policy's unpaid premium. */
export interface Marks {
  hasClientDied: boolean;
  wasSentLately: boolean;
  /** A client who has just paid is left in peace, though the next premium may be near. */
  wasPaidLately: boolean;
  wasSkippedToday: boolean;
  promisedFor: Day | null;
}

/** Until grace is over, a bank or an employer may still pay, and the client has nothing to do. */
export const isBeingCollected = (paidBy: Payer, stage: DueStage) =>
  paidBy !== 'self' && stage !== 'PastGrace';

export const isResting = (promisedFor: Day | null | undefined, today: Day) =>
  (promisedFor ?? 0) > today;

export function holdOf(marks: Marks, isCollected: boolean, today: Day): Hold | null {
  if (marks.hasClientDied) return 'Died';
  if (marks.wasSentLately) return 'Sent';
  if (marks.wasPaidLately) return 'Paid';
  if (isResting(marks.promisedFor, today)) return 'Promised';
  if (isCollected) return 'Collected';
  return marks.wasSkippedToday ? 'Skipped' : null;
}

/** Eight policies in all keep the PDF to one page. */
export const MOST_JOINED = 7;

/**
 * The other policies that a quote starts with: those still to be sent, of the whole family once the
 * agent has chosen that. A round takes the client's own in any case, to ask each client once, and
 * shows a message that has gone with all that it covered.
 */
export function joinedByDefault(
  { policy, family, getsFamilyMessage }: DueNotice,
  isRound: boolean
) {
  const idsOf = (members: ChasedPolicy[]) => members.slice(0, MOST_JOINED).map(({ id }) => id);
  if (isRound && policy.hold === 'Sent' && policy.lastSent) {
    return idsOf(family.filter(({ lastSent }) => lastSent?.at === policy.lastSent!.at));
  }
  const isOwn = ({ clientId }: ChasedPolicy) => clientId === policy.clientId;
  const waiting = family.filter(
    ({ hold }) => hold === null || (hold === 'Collected' && policy.hold === hold)
  );
  const own = getsFamilyMessage || isRound ? waiting.filter(isOwn) : [];
  const others = getsFamilyMessage ? waiting.filter((member) => !isOwn(member)) : [];
  return idsOf([...own, ...others]);
}
