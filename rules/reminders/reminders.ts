import type { ClientEvent } from '@/types/activity-types';
import {
  PAYOUT_KINDS,
  type DayCounts,
  type Reminder,
  type ReminderKey,
  type ReminderKind,
} from '@/types/reminder-types';
import { formatCount, formatCounted } from '@/utils/format';

/** How long a maturity or a survival benefit stays listed, unless it is ticked as done. */
export const PAYOUT_LISTED_DAYS = 90;

export const isPayout = (kind: ReminderKind) => PAYOUT_KINDS.some((payout) => payout === kind);

export const keyOf = ({ policy, kind, eventDate }: Reminder): ReminderKey => ({
  policyNo: policy.policyNo,
  kind,
  eventDate,
});

/** A reminder as the log names it. */
export function eventOf({
  policy,
  kind,
  eventDate,
  amount,
}: Omit<Reminder, 'lastContact'>): ClientEvent {
  return { clientId: policy.clientId, policyNo: policy.policyNo, event: kind, eventDate, amount };
}

export const KIND_NAMES: Record<ReminderKind, string> = {
  Due: 'due',
  Maturity: 'maturity',
  Benefit: 'survival benefit',
  Birthday: 'birthday',
};

export const ALERT_TITLE = 'Today’s reminders';

/** The daily alert's text. It holds counts only, because a locked phone shows it. */
export function describeDay(counts: DayCounts) {
  const { promises, dues, duesToday, overdue, maturities, benefits, birthdays } = counts;
  const urgent = [
    duesToday > 0 && `${formatCount(duesToday)} today`,
    overdue > 0 && `${formatCount(overdue)} overdue`,
  ].filter(Boolean);
  const parts = [
    promises > 0 && `${formatCounted(promises, 'promise')} to follow up`,
    dues > 0 &&
      `${formatCounted(dues, 'premium')} due${urgent.length > 0 ? ` (${urgent.join(', ')})` : ''}`,
    maturities > 0 && `${formatCounted(maturities, 'maturity', 'maturities')} coming`,
    benefits > 0 && `${formatCounted(benefits, 'survival benefit')} coming`,
    birthdays > 0 && `${formatCounted(birthdays, 'birthday')} today`,
  ].filter(Boolean);
  return parts.join(' · ') || 'No premiums due, maturities or birthdays today.';
}
