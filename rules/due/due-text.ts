import type { Tone } from '@/constants/theme';
import type {
  Bucket,
  DueFilter,
  DueSegment,
  DueSort,
  DueStage,
  DueView,
  Hold,
} from '@/types/due-types';
import type { Channel } from '@/types/message-types';
import type { Day } from '@/types/policy-types';
import { daysBetween, fromMoment } from '@/utils/days';
import { formatCounted, formatDay } from '@/utils/format';
import { formatLastSync } from '../policies/policy-text';
import { QUIET_DAYS } from './quiet';

export const SEGMENT_LABELS: Record<DueSegment, string> = {
  All: 'All',
  Upcoming: 'Upcoming',
  Today: 'Today',
  InGrace: 'In grace',
  PastGrace: 'Past grace',
};

export const LIST_TITLES: Record<DueView['list'], string> = {
  Due: 'Premium Due',
  Lapsed: 'Lapsed',
};

export const DUE_SORT_LABELS: Record<DueView['list'], Record<DueSort, string>> = {
  Due: { deadline: 'Nearest deadline', amount: 'Largest amount', oldest: 'Oldest FUP' },
  Lapsed: { deadline: 'Latest to lapse', amount: 'Largest arrears', oldest: 'Oldest FUP' },
};

export const DUE_FILTER_LABELS: Record<DueFilter, string> = {
  Urgent: 'Urgent',
  NotContacted: 'Not contacted',
  Promised: 'Promised',
  NoPhone: 'No phone',
  FirstYear: 'First year',
  self: 'Client pays',
  bank: 'Bank pays',
  salary: 'From salary',
};

export const HOLD_LABELS: Record<Hold, string> = {
  Died: 'Death claim on another policy',
  Sent: `Sent within ${QUIET_DAYS} days`,
  Paid: `Marked paid within ${QUIET_DAYS} days`,
  Promised: 'Promised a later day',
  Collected: 'Left to bank or salary',
  Skipped: 'Skipped today',
};

export const BUCKET_TONES: Record<Bucket, Tone> = {
  Upcoming: 'brand',
  Today: 'good',
  Overdue: 'bad',
};

export const STAGE_TONES: Record<DueStage, Tone> = {
  Upcoming: BUCKET_TONES.Upcoming,
  Today: BUCKET_TONES.Today,
  InGrace: 'warn',
  PastGrace: BUCKET_TONES.Overdue,
};

/** The app only ever knows that it handed a quote over, never that it arrived. */
export const SHARED_LABELS: Record<Channel, string> = {
  WhatsApp: 'Shared on WhatsApp',
  SMS: 'Shared by SMS',
  Email: 'Shared by email',
  Other: 'Shared in another app',
  Copy: 'Copied to share',
  PDF: 'Shared as a PDF',
  Image: 'Shared as an image',
};

/** 10 Jan, for a day near enough to need no year. */
export const formatNearDay = (day: Day) => formatDay(day).replace(/ \d+$/, '');

/** today, yesterday, 9 days ago. A day still to come was written by a wrong clock, so it is named. */
export function formatAge(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days < 0) return `on ${formatDay(day)}`;
  return days === 0 ? 'today' : days === 1 ? 'yesterday' : `${formatCounted(days, 'day')} ago`;
}

export const formatSyncAge = (lastSyncAt: number | null, today: Day) =>
  formatLastSync(lastSyncAt, (at) => formatAge(fromMoment(at), today));

const FRESH_SYNC_DAYS = 7;

/** A warning once the last sync is over a week old, or its age cannot be told. */
export function oldSyncWarning(lastSyncAt: number | null, today: Day) {
  if (lastSyncAt === null) return null;
  const day = fromMoment(lastSyncAt);
  if (day > today) {
    return `Your last sync is dated ${formatDay(day)}, which is still to come. Check the phone’s clock, and sync again.`;
  }
  return daysBetween(day, today) > FRESH_SYNC_DAYS
    ? `Your last sync was ${formatAge(day, today)}. The client may have paid since.`
    : null;
}
