import type { Figures, Measure } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import type { EntryVisit } from './entries';
import { AMOUNT, COMMISSION, COUNT, DEFINITIONS, KINDS, PARTS } from './measures';

const DAY_CELLS = KINDS * PARTS;

/** Orders as days do, with 31 places to every month, so that it needs no calendar. */
export const placeOf = (day: Day) =>
  ((day / 10_000) | 0) * 372 + (((day / 100) | 0) % 100) * 31 + (day % 100);

/** Sums entries day by day, so that one pass over the book answers any range inside `span`. */
export function openLedger(span: DayRange) {
  const first = placeOf(span.from);
  // Doubles hold whole paise exactly up to ₹90 lakh crore.
  const cells = new Float64Array((placeOf(span.to) - first + 1) * DAY_CELLS);

  const enter: EntryVisit = (kind, date, _policyYear, amount, commission) => {
    const at = (placeOf(date) - first) * DAY_CELLS + kind * PARTS;
    cells[at + COUNT]! += 1;
    cells[at + AMOUNT]! += amount;
    cells[at + COMMISSION]! += commission;
  };

  function figuresOf({ from, to }: DayRange, measures: readonly Measure[]) {
    const start = (placeOf(from) - first) * DAY_CELLS;
    const end = (placeOf(to) - first + 1) * DAY_CELLS;
    const figures = {} as Figures;
    for (const measure of measures) {
      const { kinds, part } = DEFINITIONS[measure];
      let sum = 0;
      for (const kind of kinds)
        for (let at = start + kind * PARTS + part; at < end; at += DAY_CELLS) sum += cells[at]!;
      figures[measure] = sum;
    }
    return figures;
  }

  return { enter, figuresOf };
}
