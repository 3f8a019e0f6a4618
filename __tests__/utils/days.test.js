import * as fns from 'date-fns';
import fc from 'fast-check';
import { addDays, fromDate, toDate } from '@/utils/days';
import { anyDay } from '../support/arbitraries';

test('adding days agrees with date-fns', () => {
  fc.assert(
    fc.property(anyDay(1900, 2150), fc.integer({ min: -9000, max: 9000 }), (day, days) => {
      expect(addDays(day, days)).toBe(fromDate(fns.addDays(toDate(day), days)));
    }),
    { numRuns: 2000 }
  );
});
