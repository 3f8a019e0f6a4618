import type { Day } from '@/types/policy-types';

/** Not built yet. */
export async function inspectLapsed(_today: Day) {
  return undefined;
}
