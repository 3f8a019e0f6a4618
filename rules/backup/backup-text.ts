import type { Day } from '@/types/policy-types';
import { daysBetween, fromMoment, toIsoDay } from '@/utils/days';
import { formatCounted, formatMoment } from '@/utils/format';

const NAMED_POLICIES = 3;

/** Named to the second, because a folder refuses a name that it already holds. */
export function backupFile(madeAt: number, isEncrypted: boolean) {
  const time = formatMoment(madeAt).slice(-5).replace(':', '');
  const second = String(Math.floor(madeAt / 1000) % 60).padStart(2, '0');
  const stem = `agent-tracker-backup-${toIsoDay(fromMoment(madeAt))}-${time}${second}`;
  return isEncrypted
    ? { name: `${stem}.atbackup`, mimeType: 'application/octet-stream' }
    : { name: `${stem}.zip`, mimeType: 'application/zip' };
}

export function formatLastBackup(lastBackupAt: number | null, today: Day) {
  if (lastBackupAt === null) return 'No backup yet';
  const days = daysBetween(fromMoment(lastBackupAt), today);
  const age = days > 1 ? ` (${formatCounted(days, 'day')} ago)` : '';
  return `Last backup ${formatMoment(lastBackupAt)}${age}`;
}

export function formatMissing(policyNos: string[]) {
  if (policyNos.length === 0) return null;
  const each = [...new Set(policyNos)];
  const more = each.length > NAMED_POLICIES ? ` and ${each.length - NAMED_POLICIES} more` : '';
  return `Left out: ${formatCounted(policyNos.length, 'attachment')} that this phone no longer has, on ${each.length > 1 ? 'policies' : 'policy'} ${each.slice(0, NAMED_POLICIES).join(', ')}${more}.`;
}
