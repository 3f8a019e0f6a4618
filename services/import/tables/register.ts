import { Problem } from '@/rules/import/cells/problem';
import { readWrittenDate } from '@/rules/import/cells/dates';
import type { Columns } from '@/rules/import/columns';
import { DAMAGE } from '@/rules/import/rejects';
import { RowScan, type TableStart } from '@/rules/import/row-scan';
import {
  bothReadings,
  policyNumbersOf,
  SpellingSurvey,
  weighDateOrder,
} from '@/rules/import/spelling';
import { kindOf } from '@/rules/import/statements/titles';
import type { Register, SkippedRow, SourceRow, Spelling, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Reading } from './reading-context';

/** Reads as far as it takes to be sure how the table is written, which is usually one batch. */
export async function surveySpelling(table: Table, columns: Columns, { pace }: Reading) {
  const survey = new SpellingSurvey(table, columns);
  for (const { rows } of table.batches()) {
    for (const raw of rows) survey.add(raw);
    if (survey.isSure) break;
    await pace();
  }
  // In a month-first file, 03/04/2020 would be misread without any sign.
  if (survey.monthFirstExample && !survey.hasDayFirst) {
    throw new AgentError(
      `The dates in this file have the month first, such as ${survey.monthFirstExample}. Format them as day/month/year and save the file again.`
    );
  }
  const spelling: Spelling = {
    dateOrder: 'dayFirst',
    firstIsMonth: survey.firstIsMonth,
    countsFrom1904: table.countsFrom1904,
    amounts: survey.hasDecimalComma
      ? 'decimalComma'
      : table.delimiter === ';'
        ? 'either'
        : 'decimalPoint',
  };
  return { survey, spelling };
}

function movesFup(start: TableStart, columns: Columns) {
  const dateIn = (row: string[], field: 'doc' | 'fup') => {
    const written = readWrittenDate(columns.cell(row, field));
    return written instanceof Problem ? 0 : written.date;
  };
  return start.sample.some((row) => dateIn(row, 'fup') === 1 && dateIn(row, 'doc') !== 1);
}

/** A table of policies. Its rows are read as they are asked for, since there may be very many. */
export async function readRegister(
  table: Table,
  start: TableStart,
  name: string,
  reading: Reading
): Promise<Register> {
  const { today, choices, dateOrders, readStored } = reading;
  const scan = new RowScan(start, choices);
  const columns = scan.current;
  const { survey, spelling } = await surveySpelling(table, columns, reading);
  const remarks: string[] = [];
  let dateQuestion: Register['dateQuestion'] = null;

  if (survey.doubtfulExample && !survey.hasDayFirst) {
    const { text, written } = survey.doubtfulExample;
    const stored = await readStored(policyNumbersOf(survey.doubtful, columns));
    const shown = weighDateOrder(survey.doubtful, columns, stored, today);
    const answer = dateOrders[name];
    spelling.dateOrder = answer ?? shown ?? 'dayFirst';
    if (!shown)
      dateQuestion = { table: name, example: text, ...bothReadings(written, today), answer };
    if (shown === 'monthFirst')
      remarks.push(
        `Dates such as ${text} were read with the month first, because only that fits the policies’ schedules.`
      );
    if (spelling.dateOrder === 'monthFirst') spelling.firstIsMonth = survey.everyFupIsInJanuary;
  }
  if (spelling.firstIsMonth && movesFup(start, columns))
    remarks.push('Each FUP on the 1st was read as a month, and given its DOC’s day.');

  const skipped: SkippedRow[] = [];
  function* batches() {
    let sources: SourceRow[] = [];
    let [current, isBill] = [columns.layout, false];
    const rows = scan.scan(table, reading.placeName(name), start.headingRow, {
      policy(source, _, { layout }) {
        // Read as a policy, a bill's row would put its PPT in place of the term.
        if (layout !== current)
          isBill = kindOf((current = layout).headings, []) === 'commissionBill';
        if (isBill) source.damage = DAMAGE.billed;
        sources.push(source);
      },
      note: (note) => skipped.push(note),
    });
    while (!rows.next().done) {
      if (sources.length > 0) yield sources;
      sources = [];
    }
  }
  const { layouts } = scan;
  const { rowCount } = table;
  return {
    kind: 'policies',
    statement: null,
    name,
    rowCount,
    remarks,
    layouts,
    skipped,
    spelling,
    dateQuestion,
    batches,
  };
}
