import { SAMPLE_NOTE } from '@/constants/insight-labels';
import type { Paise } from '@/types/policy-types';
import type { AgentProfile } from '@/types/profile-types';
import type { Listing } from '@/types/query-types';
import type { ByteSink } from '@/utils/byte-source';
import { startCsv, type CsvCell } from '@/utils/csv';
import { formatCount, formatDay, formatDecimal, formatMoney, formatTypedDay } from '@/utils/format';
import { html } from '@/utils/html';
import { reportTable, reportText } from '../documents/report';

const ROWS_READ_AT_ONCE = 500;
/** About sixty pages. A phone's print engine runs out of memory on many more. */
export const MOST_PDF_ROWS = 2000;

/** One column of a list, for its CSV and its PDF alike. Text in a column of figures stays text. */
export interface Column<Row> {
  title: string;
  kind?: 'count' | 'money' | 'day';
  of(row: Row): string | number | null;
}

/** As text, a negative amount would be guarded like a formula, and would not add up. */
const csvMoney = (amount: Paise) => (amount < 0 ? amount / 100 : formatDecimal(amount));

const FOR_CSV = { count: Number, money: csvMoney, day: formatTypedDay };
const FOR_PDF = { count: formatCount, money: formatMoney, day: formatDay };

const cellsOf = <Row>(columns: Column<Row>[], row: Row, formats: typeof FOR_CSV | typeof FOR_PDF) =>
  columns.map(({ kind, of }): CsvCell => {
    const value = of(row);
    return kind && typeof value === 'number' ? formats[kind](value) : value;
  });

/** Starts a CSV under these titles. Returns how to add rows to it. */
export async function startList(sink: ByteSink, columns: { title: string }[]) {
  const add = await startCsv(
    sink,
    columns.map(({ title }) => title)
  );
  return <Row>(own: Column<Row>[], rows: Row[]) => add(rows, (row) => cellsOf(own, row, FOR_CSV));
}

/** Says so where `isCut` left rows out. */
export function pdfTable<Row>(columns: Column<Row>[], rows: Row[], isCut = false, total?: Row) {
  const table = reportTable({
    columns: columns.map(({ title, kind }) => ({ title, isFigure: kind !== undefined })),
    rows: rows.map((row) => cellsOf(columns, row, FOR_PDF)),
    totals: total && cellsOf(columns, total, FOR_PDF),
  });
  const note = `Only the first ${formatCount(rows.length)} rows are printed. The CSV has them all.`;
  return html`${table}${isCut && reportText(note)}`;
}

/** A list's rows, some at a time, so that the screen can draw between reads. */
export async function* pagesOf<Row>({ count, read }: Pick<Listing<Row>, 'count' | 'read'>) {
  for (let offset = 0; offset < count; offset += ROWS_READ_AT_ONCE)
    yield await read(offset, ROWS_READ_AT_ONCE);
}

export async function writeList<Row>(
  sink: ByteSink,
  columns: Column<Row>[],
  pages: AsyncIterable<Row[]> | Row[][]
) {
  const add = await startList(sink, columns);
  for await (const rows of pages) await add(columns, rows);
}

export async function listAsPdfTable<Row>(columns: Column<Row>[], pages: AsyncIterable<Row[]>) {
  const rows: Row[] = [];
  for await (const page of pages) {
    rows.push(...page);
    if (rows.length > MOST_PDF_ROWS) break;
  }
  return pdfTable(columns, rows.slice(0, MOST_PDF_ROWS), rows.length > MOST_PDF_ROWS);
}

export const kickerOf = ({ name, agentCode }: AgentProfile, hasSamples = false) =>
  [name, agentCode, hasSamples && SAMPLE_NOTE].filter(Boolean).join(' · ');
