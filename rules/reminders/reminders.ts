import type { Day } from '@/types/policy-types';
import type { Bucket, DayCounts } from '@/types/reminder-types';
import { formatCount, formatCounted } from '@/utils/format';

export const MOST_SMS_TRIES = 3;
/** No automatic SMS goes out about a maturity older than this. */
export const MATURITY_SMS_DAYS = 30;

export const bucketOf = (eventDate: Day, today: Day): Bucket =>
  eventDate === today ? 'Today' : eventDate > today ? 'Upcoming' : 'Overdue';

export const ALERT_TITLE = 'Today’s reminders';

/** The daily alert's text. It holds counts only, because a locked phone shows it. */
export function describeDay({
  dues,
  duesToday,
  overdue,
  maturities,
  birthdays,
}: Omit<DayCounts, 'day'>) {
  const urgent = [
    duesToday > 0 && `${formatCount(duesToday)} today`,
    overdue > 0 && `${formatCount(overdue)} overdue`,
  ].filter(Boolean);
  const parts = [
    dues > 0 &&
      `${formatCounted(dues, 'premium')} due${urgent.length > 0 ? ` (${urgent.join(', ')})` : ''}`,
    maturities > 0 && `${formatCounted(maturities, 'maturity', 'maturities')} coming`,
    birthdays > 0 && `${formatCounted(birthdays, 'birthday')} today`,
  ].filter(Boolean);
  return parts.join(' · ') || 'No premiums due, maturities or birthdays today.';
}
