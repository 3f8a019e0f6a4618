import type { Tone } from '@/constants/theme';
import type { Due, DueSegment, DueStage } from '@/types/due-types';
import type { Channel } from '@/types/message-types';
import type { Day } from '@/types/policy-types';
import { daysBetween, fromMoment } from '@/utils/days';
import { formatCounted } from '@/utils/format';
import { formatLastSync } from '../policies/policy-text';

export const SEGMENT_LABELS: Record<DueSegment, string> = {
  All: 'All',
  Upcoming: 'Upcoming',
  Today: 'Today',
  InGrace: 'In grace',
  PastGrace: 'Past grace',
};

export const STAGE_TONES: Record<DueStage, Tone> = {
  Upcoming: 'brand',
  Today: 'good',
  InGrace: 'warn',
  PastGrace: 'bad',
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

export function formatDaysLeft({ fup }: Pick<Due, 'fup'>, today: Day): string {
  const days = daysBetween(today, fup);
  if (days === 0) return 'Due today';
  return `${formatCounted(Math.abs(days), 'day')} ${days > 0 ? 'left' : 'late'}`;
}

const daysSince = (moment: number, today: Day) => daysBetween(fromMoment(moment), today);

/** today, yesterday, 9 days ago */
export function formatAge(moment: number, today: Day): string {
  const days = daysSince(moment, today);
  return days <= 0 ? 'today' : days === 1 ? 'yesterday' : `${formatCounted(days, 'day')} ago`;
}

export const formatSyncAge = (lastSyncAt: number | null, today: Day) =>
  formatLastSync(lastSyncAt, (at) => formatAge(at, today));

/** A warning once the last sync is over a week old. */
export const oldSyncWarning = (lastSyncAt: number | null, today: Day) =>
  lastSyncAt !== null && daysSince(lastSyncAt, today) > 7
    ? `Your last sync was ${formatAge(lastSyncAt, today)}. The client may have paid since.`
    : null;
