import * as fns from 'date-fns';
import fc from 'fast-check';
import { calendarMonth, financialYear } from '@/rules/insight/periods';
import {
  addDays,
  addMonths,
  daysBetween,
  fromDate,
  fromIsoDay,
  toDate,
  toIsoDay,
} from '@/utils/days';
import { formatCount, formatDay, formatMoney } from '@/utils/format';
import { anyDay } from '../support/arbitraries';

test('adding months agrees with date-fns', () => {
  fc.assert(
    fc.property(anyDay(1900, 2150), fc.integer({ min: -500, max: 500 }), (day, months) => {
      expect(addMonths(day, months)).toBe(fromDate(fns.addMonths(toDate(day), months)));
    }),
    { numRuns: 2000 }
  );
});

test('days survive adding and counting back, and writing as ISO', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: -900, max: 900 }), (day, days) => {
      expect(daysBetween(day, addDays(day, days))).toBe(days);
      expect(fromIsoDay(toIsoDay(day))).toBe(day);
    })
  );
});

test('the financial year runs from April to March', () => {
  expect(financialYear(20270331)).toEqual({ from: 20260401, to: 20270331 });
  expect(financialYear(20270401)).toEqual({ from: 20270401, to: 20280331 });
  expect(calendarMonth(20240131, 1)).toEqual({ from: 20240201, to: 20240229 });
});

test('money and days are shown the Indian way', () => {
  expect(formatMoney(123456700)).toBe('₹12,34,567.00');
  expect(formatMoney(5)).toBe('₹0.05');
  expect(formatDay(20270106)).toBe('06 Jan 2027');
  fc.assert(
    fc.property(fc.maxSafeNat(), (value) => formatCount(value) === value.toLocaleString('en-IN'))
  );
});
