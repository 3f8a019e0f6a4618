import { listLapsed } from '@/services/due/lapsed-service';
import type { Day } from '@/types/policy-types';

export async function inspectLapsed(today: Day) {
  const { count, lostCommission } = await listLapsed(today);
  return { count, lostCommission };
}
