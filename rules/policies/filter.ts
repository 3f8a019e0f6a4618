import type { Day, DayRange } from '@/types/policy-types';
import type { Period, PolicyFilter } from '@/types/query-types';
import { calendarMonth, financialYear } from '../insight/periods';

// Policies start in the past, and fall due or mature in the future.
const PAST: Period[] = ['thisMonth', 'lastMonth', 'thisYear', 'lastYear'];
const COMING: Period[] = ['thisMonth', 'nextMonth', 'thisYear', 'nextYear'];

export const FILTER_RANGES = [
  { label: 'FUP', low: 'fupFrom', high: 'fupTo', period: 'fupPeriod', periods: COMING },
  { label: 'DOC', low: 'docFrom', high: 'docTo', period: 'docPeriod', periods: PAST },
  { label: 'Maturity', low: 'matFrom', high: 'matTo', period: 'matPeriod', periods: COMING },
  { label: 'Sum assured', low: 'saMin', high: 'saMax', period: null },
  { label: 'Premium', low: 'premMin', high: 'premMax', period: null },
  { label: 'Commission', low: 'commMin', high: 'commMax', period: null },
] as const;

export type FilterRange = (typeof FILTER_RANGES)[number];
export type Bound = FilterRange['low' | 'high'];

function periodRange(period: Period, today: Day): DayRange {
  const shift = period.startsWith('this') ? 0 : period.startsWith('next') ? 1 : -1;
  return (period.endsWith('Month') ? calendarMonth : financialYear)(today, shift);
}

/** The filter with each period's dates, as they are today. */
export function withDates(filter: PolicyFilter, today: Day): PolicyFilter {
  const dated = { ...filter };
  for (const { low, high, period } of FILTER_RANGES) {
    const chosen = period && filter[period];
    if (chosen) ({ from: dated[low], to: dated[high] } = periodRange(chosen, today));
  }
  return dated;
}
