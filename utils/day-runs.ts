import type { Day } from '@/types/policy-types';
import { addDays } from './days';

/** `count` days in a row, starting with `first`. */
export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));
