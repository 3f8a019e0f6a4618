import fc from 'fast-check';
import { collectedPercent } from '@/rules/insight/comparison';
import { presetRange, splitRange, yearEarlier } from '@/rules/insight/periods';
import { axisStep, plotSeries } from '@/rules/insight/plot';
import { formatChange, formatInUnit, unitFor } from '@/rules/insight/wording';

test.each([
  ['thisYear', 20270331, 20260401, 20270331],
  ['thisYear', 20270401, 20270401, 20280331],
  ['lastYear', 20270106, 20250401, 20260331],
  ['calendarYear', 20270106, 20270101, 20271231],
  ['quarter', 20270106, 20270101, 20270331],
  ['quarter', 20270630, 20270401, 20270630],
  ['twelveMonths', 20270106, 20260201, 20270131],
  ['allTime', 20270106, 20030401, 20270331],
])('%s on %d', (preset, today, from, to) => {
  expect(presetRange(preset, today, 20040215)).toEqual({ from, to });
});

test('a year earlier keeps the whole of February', () => {
  expect(yearEarlier({ from: 20250201, to: 20250228 })).toEqual({ from: 20240201, to: 20240229 });
  expect(yearEarlier({ from: 20240229, to: 20240229 })).toEqual({ from: 20230228, to: 20230228 });
});

test('a month or a year that the range cuts is a part', () => {
  const cut = (unit) =>
    splitRange({ from: 20240215, to: 20240430 }, unit).map(({ range, isPart }) => [
      range.from,
      range.to,
      isPart,
    ]);
  expect(cut('month')).toEqual([
    [20240215, 20240229, true],
    [20240301, 20240331, false],
    [20240401, 20240430, false],
  ]);
  expect(cut('year')).toEqual([
    [20240215, 20240331, true],
    [20240401, 20240430, true],
  ]);
});

test.each([
  [84_986_50, 9_99_999_00, '84,987 ₹'],
  [-172_50, 500_00, '-173 ₹'],
  [40, 100_00, '<1 ₹'],
  [9_65_403_19, 10_00_000_00, '9.65 ₹ lakh'],
  [499_00, 10_00_000_00, '<0.01 ₹ lakh'],
  [1352_00_00_000_00, 1352_00_00_000_00, '1,352.00 ₹ crore'],
])('%d paise in a column of %d is %s', (amount, total, written) => {
  const unit = unitFor(total);
  expect(`${formatInUnit(amount, unit)} ${unit.name}`).toBe(written);
});

test('a long range of small months stays in lakh', () => {
  const total = 15_00_00_000_00;
  expect([unitFor(total, total / 276).name, unitFor(total, total / 12).name]).toEqual([
    '₹ lakh',
    '₹ crore',
  ]);
});

test.each([
  [9, 8, '+12.5%'],
  [0, 8, '−100%'],
  [8, 8, '0%'],
  [100_001, 100_000, '+<0.1%'],
  [5000, 3, '+1,66,567%'],
  [8, 0, null],
])('%d against %d is %s', (now, before, written) => {
  expect(formatChange(now, before)).toBe(written);
});

test('the share collected is 100 only when nothing is unpaid', () => {
  const percent = (renewalPremium, unpaidRenewalPremium) =>
    collectedPercent({ renewalPremium, unpaidRenewalPremium });
  expect([percent(1e12, 1), percent(1e12, 0), percent(0, 5), percent(0, 0)]).toEqual([
    99.9,
    100,
    0,
    null,
  ]);
});

test('the graph needs two months above zero, and leaves off empty months to come', () => {
  const plotted = (...values) => {
    const months = splitRange({ from: 20261101, to: 20270331 }, 'month').map((row, index) => ({
      ...row,
      figures: { sumAssured: values[index] },
    }));
    return plotSeries({ months, today: 20270106 }, 'sumAssured')?.map(({ value }) => value);
  };
  expect(plotted(5, 0, 0, 0, 0)).toBeUndefined();
  expect(plotted(5, 7, 0, 0, 0)).toEqual([5, 7, 0]);
  expect(plotted(5, 0, 0, 7, 0)).toEqual([5, 0, 0, 7]);
});

test('the graph’s line leaves out a month that is not over, or that the range cuts', () => {
  const months = splitRange({ from: 20261010, to: 20270331 }, 'month').map((row) => ({
    ...row,
    figures: { sumAssured: row.range.from < 20270201 ? 5 : 0 },
  }));
  const points = plotSeries({ months, today: 20270106 }, 'sumAssured');
  expect(points.map(({ isWhole }) => isWhole)).toEqual([false, true, true, false]);
});

test('the axis reaches the largest figure in round steps', () =>
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e14 }), (largest) => {
      const step = axisStep(largest, 5);
      expect(String(step)).toMatch(/^[125]0+$/);
      expect(step * 5).toBeGreaterThanOrEqual(largest);
    })
  ));
