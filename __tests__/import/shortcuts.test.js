import fc from 'fast-check';
import { isDitto, isPlainRow, tidyCell } from '@/rules/import/cells/text';
import { csvTable } from '@/services/import/tables/csv';
import { pacer } from '@/utils/pacing';

test('a row that is taken as plain has nothing to tidy and no ditto', () => {
  // prettier-ignore
  const unit = fc.constantFrom(
    ' ', '-', '.', ',', "'", '"', '=', '|', '\n', '\u00a0', '\u200b', '–', '〃', '1', '१', 'क', 'x',
    'do', 'DO', 'Ditto', 'd', 'as', 'same as', 'AS ABOVE', 'above'
  );
  const rows = fc.array(fc.string({ unit, maxLength: 4 }), { minLength: 1, maxLength: 3 });
  const isUntouched = (cell) => tidyCell(cell) === cell && !isDitto(cell);
  fc.assert(
    fc.property(rows, (row) => !isPlainRow(row) || row.every(isUntouched)),
    { numRuns: 30_000 }
  );
  expect(isPlainRow(['300000001', "R. K. D'Costa", 'कविता जोशी', '', '1,00,000'])).toBe(true);
});

test.each(['utf8', 'utf16le'])(
  'a large %s file reads the same wherever its letters and line ends are cut for decoding',
  async (encoding) => {
    const row = ['कवि', '𑄀'];
    const count = 14_000;
    for (let shift = 1; shift <= 16; shift++) {
      const title = 'x'.repeat(shift);
      const text = `\ufeff${title}\r\n${`${row}\r\n`.repeat(count)}`;
      const table = await csvTable('', new Uint8Array(Buffer.from(text, encoding)), pacer());
      const lines = [...table.batches()].flatMap(({ rows }) => rows.map(String));
      expect(lines.join('\n')).toBe(`${title}\n${`${row}\n`.repeat(count)}`);
      expect(table.rowCount).toBe(count + 2);
    }
  }
);
