import type { Day } from '@/types/policy-types';

/** Not built yet. */
export async function inspectDue(_today: Day, _leadDays: number) {
  return undefined;
}
