import { headingScore, layoutKey, matchHeadings } from '@/rules/import/headings';
import { hasPolicyNo } from '@/rules/import/row-kinds';
import { findStart, openingRows, type TableStart } from '@/rules/import/row-scan';
import { kindOf } from '@/rules/import/statements/titles';
import type { OpenedFile, ReadTable, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import type { Pace } from '@/utils/pacing';
import { nameOf, type Reading, type ReadingOptions } from './reading-context';
import { naming } from './refusals';
import { readRegister } from './register';
import { readStatements, type StartedTable } from './statements';

export { ColumnsNeeded } from '@/rules/import/columns';

const WHAT_TO_CHOOSE =
  'Choose the Premium Due List or commission bill from the portal, or your own register.';
const NOTHING_IN = {
  empty: `The file is empty. ${WHAT_TO_CHOOSE}`,
  headingsOnly: `The file has headings but no policies under them. ${WHAT_TO_CHOOSE}`,
  otherTable: `This file has no policy numbers. ${WHAT_TO_CHOOSE}`,
  otherPdf: `This PDF has no table of policy numbers. ${WHAT_TO_CHOOSE}`,
  otherZip: `The zip holds no CSV, workbook or PDF with policy numbers. ${WHAT_TO_CHOOSE}`,
};
const NO_HEADINGS =
  'The file has no heading row. Add one that names the columns, starting with “Policy number”, as in the blank template.';

/** Why a table gives no policies, if it gives none. Beside others, a stray number is not enough. */
function lackOf(
  table: Table,
  { headings, sample }: TableStart,
  reading: Reading,
  isAlone: boolean
) {
  const filled = sample.filter((row) => row.some(Boolean));
  if (headings.length === 0 && filled.length === 0) return NOTHING_IN.empty;
  const { fields } = matchHeadings(headings, reading.choices[layoutKey(headings)]);
  if (fields.includes('policyNo'))
    return filled.length === 0 && table.rowCount <= sample.length + 200
      ? NOTHING_IN.headingsOnly
      : undefined;
  const numbered = filled.filter(hasPolicyNo);
  const isPolicies =
    isAlone ||
    headingScore(headings) > 1 ||
    numbered.filter((row) => row.filter(Boolean).length > 4).length > 1;
  if (numbered.length > 0 && isPolicies) return undefined;
  return table.isPrinted ? NOTHING_IN.otherPdf : NOTHING_IN.otherTable;
}

async function readDocument(tables: Table[], reading: Reading, isAlone: boolean) {
  const started = await naming(tables[0]?.file ?? '', () =>
    tables.map((table) => {
      const start = findStart(openingRows(table));
      return { table, start, kind: kindOf(start.headings, start.titles) };
    })
  );
  const hasStatement = started.some(({ kind }) => kind !== 'policies');
  const ofStatements: StartedTable[] = [];
  const read: ReadTable[] = [];
  const passedOver: { name: string; lack: string }[] = [];
  for (const { table, start, kind } of started) {
    const name = nameOf(table);
    const lack = lackOf(table, start, reading, isAlone && !table.isPrinted);
    if (kind !== 'policies') ofStatements.push({ table, start, kind });
    // A bill's summary, or a page without its headings.
    else if (hasStatement && (lack || headingScore(start.headings) === 0))
      ofStatements.push({ table, start, kind: null });
    else if (lack) passedOver.push({ name, lack });
    else {
      await naming(name, async () => {
        if (start.headingRow === 0) throw new AgentError(NO_HEADINGS);
        read.push(await readRegister(table, start, name, reading));
      });
    }
  }
  if (hasStatement) {
    const { file } = tables[0]!;
    const statements = await naming(file, () => readStatements(ofStatements, reading));
    if (statements.length === 0) passedOver.push({ name: file, lack: NOTHING_IN.headingsOnly });
    read.push(...statements);
  }
  return { read, passedOver };
}

/**
 * Says what each table is and how it is written. A zip's entry or a sheet that holds no policies is
 * passed over, but a picked file that holds none is refused.
 */
export async function readTables(files: OpenedFile[], options: ReadingOptions, pace: Pace) {
  const everyTable = files.flatMap(({ documents }) => documents.flat());
  let done = 0;
  const reading: Reading = {
    ...options,
    pace: () => pace(done / everyTable.length),
    placeName: (name) => (everyTable.length > 1 ? name : null),
  };
  const tables: ReadTable[] = [];
  const unread: string[] = [];
  for (const { name, documents } of files) {
    const before = tables.length;
    let lack = NOTHING_IN.otherZip;
    for (const document of documents) {
      const { read, passedOver } = await readDocument(
        document,
        reading,
        documents.flat().length === 1
      );
      tables.push(...read);
      const filled = passedOver.filter((table) => table.lack !== NOTHING_IN.empty);
      unread.push(...filled.map((table) => table.name));
      if (documents.length === 1) lack = filled[0]?.lack ?? NOTHING_IN.empty;
      done += document.length;
      await reading.pace();
    }
    if (tables.length === before) throw new AgentError(`${name}: ${lack}`);
  }
  const remarks =
    unread.length > 0 ? [`Passed over, for having no policies: ${unread.join('; ')}.`] : [];
  return { tables, remarks };
}
