import type { Day } from '@/types/policy-types';
import { daysBetween, fromMoment } from '@/utils/days';

const PATIENCE_DAYS = 7;

interface Moments {
  lastBackupAt: number | null;
  /** The first change since that backup. */
  changedAt: number | null;
  /** The writing of the oldest real policy. A book with none has nothing to lose. */
  oldestWork: number | null;
}

export function isBackupDue({ lastBackupAt, changedAt, oldestWork }: Moments, today: Day) {
  if (oldestWork === null) return false;
  const since = lastBackupAt === null ? Math.min(oldestWork, changedAt ?? Infinity) : changedAt;
  return since !== null && daysBetween(fromMoment(since), today) >= PATIENCE_DAYS;
}
