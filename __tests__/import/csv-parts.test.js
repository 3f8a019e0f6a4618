import fc from 'fast-check';
import { unparse } from 'papaparse';
import { csvTable } from '@/services/import/tables/csv';
import { pacer } from '@/utils/pacing';

async function rowsOf(text) {
  const table = await csvTable('book.csv', new Uint8Array(Buffer.from(text)), pacer());
  return [...table.batches()].flatMap(({ rows }) => rows).filter((row) => row.length > 1);
}

const anyCell = fc
  .tuple(
    fc.constantFrom('Asha', 'रमेश ', 'a,b', 'two\nlines', 'say "so" '),
    fc.oneof({ arbitrary: fc.nat(30), weight: 20 }, { arbitrary: fc.nat(3000), weight: 1 })
  )
  .map(([text, times]) => text.repeat(times));

test('a long file gives its cells wherever its parts and slices end', () =>
  fc.assert(
    fc.asyncProperty(
      fc.noShrink(
        fc.array(fc.tuple(anyCell, anyCell, anyCell), { minLength: 100, maxLength: 150 })
      ),
      fc.constantFrom('\n', '\r\n'),
      fc.boolean(),
      async (body, newline, isEnded) => {
        const rows = [['Policy No', 'Holder Name', 'Phone'], ...body];
        expect(await rowsOf(unparse(rows, { newline }) + (isEnded ? newline : ''))).toEqual(rows);
      }
    ),
    { numRuns: 25 }
  ));

test('two dittos stay two cells in whichever of a long file’s rows they stand', async () => {
  const line = `1,${'x'.repeat(7000)},a,b,c`;
  for (let at = 1; at < 20; at++) {
    const lines = Array(20).fill(line).with(at, line.replace('a,b', '","'));
    expect((await rowsOf(`${lines.join('\n')}\n`))[at].slice(2)).toEqual(['"', '"', 'c']);
  }
});
