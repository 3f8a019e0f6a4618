import { zipSync } from 'fflate';
import { cellReaders, readPolicyRow } from '@/rules/import/policy-row';
import { rejectOf } from '@/rules/import/rejects';
import { RowReader } from '@/rules/import/row-reader';
import { readTables } from '@/services/import/tables/reading';
import { openFiles } from '@/services/import/tables/table-source';
import { pacer } from '@/utils/pacing';

const TODAY = 20270106;

export function pickedFile(content, name = 'book.csv') {
  const bytes = new Uint8Array(Buffer.from(content));
  return { name, mimeType: '', size: bytes.length, read: async () => bytes };
}

export const zipOf = (files, level = 6) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, content]) => [name, new Uint8Array(Buffer.from(content))])
      ),
      { level }
    )
  );

/** A file read as far as checked rows, over the policies in `book`, with no database. */
export async function readFile(content, options = {}) {
  const { name, book = [], choices = {}, dateOrders = {}, watch } = options;
  const stored = new Map(book.map((policy) => [Number(policy.policyNo), policy]));
  const opened = await openFiles([pickedFile(content, name)], pacer(watch));
  const readStored = async () => stored;
  const read = await readTables(opened, { today: TODAY, choices, dateOrders, readStored }, pacer());
  const found = {
    ...read,
    table: read.tables[0],
    rows: [],
    policies: [],
    rejected: [],
    warnings: [],
  };
  for (const table of read.tables) {
    if (table.kind === 'commissionBill') found.rejected.push(...table.rejected);
    const readers = cellReaders(TODAY, table.spelling);
    for (const row of [...(table.batches?.() ?? [])].flat()) {
      const reader = new RowReader(row.cells, row.details);
      const facts = readPolicyRow(reader, readers, stored.get(Number(row.policyNo)));
      const reason = row.damage ?? reader.problems.map(({ message }) => message).join(' ');
      if (reason) found.rejected.push(rejectOf(row, reason, table.spelling));
      else found.policies.push(facts);
      found.warnings.push(...reader.warnings.map(({ message }) => message));
      found.rows.push(row);
    }
  }
  return found;
}
