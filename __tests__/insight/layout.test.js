import fc from 'fast-check';
import { layOutTable } from '@/components/insight/table-layout';
import { isMoney, VIEWS } from '@/rules/insight/measures';
import { MEASURES } from '@/types/insight-types';
import { sum } from './support';

function layOut(columns, figureOf, width, fontScale) {
  const total = { figures: Object.fromEntries(MEASURES.map((name) => [name, figureOf(name)])) };
  return layOutTable({ total, months: Array(12).fill(total) }, columns, width, fontScale);
}

const anyView = fc.constantFrom(...Object.values(VIEWS).map(({ columns }) => columns));

test('every view fits one line of the smallest phone, up to the largest book’s year', () =>
  fc.assert(
    fc.property(anyView, fc.nat(99_999), fc.nat(99_00_00_000_00), (columns, count, paise) => {
      const layout = layOut(columns, (name) => (isMoney(name) ? paise : count), 320, 1);
      expect(layout.monthWidth + sum(layout.columns.map(({ width }) => width))).toBeLessThan(320);
    })
  ));

test('with large text a row runs on to more lines, and never off the screen', () =>
  fc.assert(
    fc.property(anyView, fc.nat(99_99_999), fc.constantFrom(1.3, 2), (columns, value, scale) => {
      const { monthWidth, columns: laid } = layOut(columns, () => value, 320, scale);
      for (const { width } of laid) {
        expect(width).toBeGreaterThanOrEqual(52 * scale - 1);
        expect(monthWidth + width).toBeLessThan(320);
      }
    })
  ));
