import type { Day, DayRange } from '@/types/policy-types';

/** Not built yet. */
export async function inspectMonths(_range: DayRange, _today: Day) {
  return undefined;
}
