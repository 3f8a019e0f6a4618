import { loadDueTotals } from '@/services/due/due-service';
import type { Day } from '@/types/policy-types';

export async function inspectLapsed(today: Day) {
  const { count, commission } = await loadDueTotals(today, 0, 'Lapsed');
  return { count, lostCommission: commission };
}
