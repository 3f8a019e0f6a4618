import fc from 'fast-check';
import { layOutTable } from '@/components/insight/table-layout';
import { COLUMNS } from '@/types/insight-types';

const tableOf = (figureOf) => ({
  totals: Object.fromEntries(COLUMNS.map((column, index) => [column, figureOf(index)])),
  months: Array(12),
});

test('an ordinary year shows four columns at a time on the smallest phone', () => {
  const totals = [
    68, 4_01_75_000_00, 1047, 94_12_345_00, 53_00_000_00, 18_00_000_00, 340, 36_00_000_00,
  ];
  const { columns, pageStarts } = layOutTable(
    tableOf((index) => totals[index]),
    320,
    1
  );
  expect(pageStarts).toHaveLength(2);
  expect(columns.slice(0, 4).reduce((sum, { width }) => sum + width, 0)).toBeCloseTo(pageStarts[1]);
});

test('no column is split between two pages, whatever the figures, screen and text size', () =>
  fc.assert(
    fc.property(
      fc.array(fc.nat(99_99_999), { minLength: 8, maxLength: 8 }),
      fc.integer({ min: 320, max: 1000 }),
      fc.constantFrom(0.85, 1, 1.3, 2),
      (totals, width, fontScale) => {
        const { columns, pageStarts } = layOutTable(
          tableOf((index) => totals[index]),
          width,
          fontScale
        );
        let edge = 0;
        const edges = columns.map((column) => Math.round((edge += column.width)));
        expect([0, ...edges]).toEqual(expect.arrayContaining(pageStarts));
      }
    )
  ));
