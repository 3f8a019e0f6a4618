import { eq } from 'drizzle-orm';
import { readBook } from '@/db/connection';
import { policies } from '@/db/schema/policies';
import { fileLayouts } from '@/db/schema/sync';
import { readBookStamp, readFacts } from '@/db/sync-table';
import { readPolicyNo } from '@/rules/import/cells/codes';
import { tidyCell } from '@/rules/import/cells/text';
import { headingScore, layoutKey } from '@/rules/import/headings';
import { isShifted, looksLikePolicy } from '@/rules/import/row-kinds';
import type { PickedFile } from '@/types/file-types';
import type { ColumnChoices, ImportPlan } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { pacer, type Watch } from '@/utils/pacing';
import { checkRowLimit, findTable, rowBatches, type TableStart } from './csv-table';
import { readCsvTexts, type CsvText } from './file-texts';
import { DAMAGE, PlanBuilder, type SourceRow } from './plan-builder';
import { Columns, FileSpelling } from './table-reader';

type Choices = Record<string, ColumnChoices>;

async function readTable(
  table: CsvText & TableStart,
  choices: Choices,
  builder: PlanBuilder,
  readStored: (sources: SourceRow[]) => Promise<Map<number, PolicyFacts>>,
  afterBatch: (read: number) => Promise<void>
) {
  const { name: file, text, delimiter, headingRow } = table;
  const { layouts, skipped, remarks } = builder.lists;
  const openColumns = (headings: string[], sample: string[][]) => {
    const opened = new Columns(headings, sample, choices);
    if (!layouts.some(({ key }) => key === opened.layout.key)) layouts.push(opened.layout);
    return opened;
  };
  let columns = openColumns(table.headings, table.sample);
  const spelling = new FileSpelling(text, table, columns);
  if (spelling.fupIsMonth)
    remarks.push(
      'Every FUP is the 1st of a month, so each was read as a month and given its DOC’s day.'
    );
  const hasUndecodable = text.includes('\uFFFD');

  for (const { rows, firstRow, end } of rowBatches(text, delimiter)) {
    const sources: SourceRow[] = [];
    rows.forEach((raw, index) => {
      const row = firstRow + index;
      if (row <= headingRow) return;
      const cells = columns.cells(raw);
      const read = readPolicyNo(cells.policyNo);
      const policyNo = typeof read === 'string' ? read : undefined;
      if (!policyNo) {
        const tidy = raw.map(tidyCell);
        if (!tidy.some(Boolean) || layoutKey(tidy) === columns.layout.key) return;
        // Lists pasted one below the other may each have their own order of columns.
        if (headingScore(tidy) > 3)
          return void (columns = openColumns(tidy, rows.slice(index + 1, index + 20)));
        if (!looksLikePolicy(tidy, cells))
          return void skipped.push({ file, row, reason: tidy.filter(Boolean).join(', ') });
      }
      const { fields } = columns.layout;
      const isLast = end === text.length && index === rows.length - 1;
      let damage: string | undefined;
      if (hasUndecodable && raw.some((cell) => cell.includes('\uFFFD')))
        damage = DAMAGE.undecodable;
      else if (raw.length > fields.length && isShifted(raw.map(tidyCell), fields))
        damage = DAMAGE.shifted;
      else if (
        isLast &&
        raw.length < fields.length &&
        isFullWidth(rows.slice(0, -1), fields.length)
      )
        damage = DAMAGE.cutShort;
      sources.push({ file, row, raw, cells, policyNo, damage });
    });
    const stored = await readStored(sources);
    for (const source of sources)
      builder.add(source, stored.get(Number(source.policyNo)), spelling);
    await afterBatch(end);
  }
  spelling.checkDayFirst();
}

/** Whether the file writes out its empty last cells, so that a short last row was cut off. */
function isFullWidth(rows: string[][], width: number) {
  const recent = rows.slice(-20).filter((row) => row.length > width / 2);
  return recent.length > 1 && recent.every((row) => row.length >= width);
}

/** Says which CSV of a zip a refusal is about. */
async function naming<Result>(name: string | null, work: () => Result | Promise<Result>) {
  try {
    return await work();
  } catch (error) {
    if (name && error instanceof AgentError) error.message = `${name}: ${error.message}`;
    throw error;
  }
}

/** Reads a file against the book and says what importing it would do. Writes nothing. */
export async function planImport(
  file: PickedFile,
  today: Day,
  newChoices: Choices = {},
  watch?: Watch
): Promise<ImportPlan> {
  const pace = pacer(watch);
  const texts = (await readCsvTexts(file, pace)).filter(({ text }) => /[^\s,;"]/.test(text));
  if (texts.length === 0)
    throw new AgentError('The file is empty. Download the policy list from the portal again.');
  const tables = await Promise.all(
    texts.map((csv) => naming(csv.name, () => ({ ...csv, ...findTable(csv.text) })))
  );
  await checkRowLimit(tables, pace);

  const { stamp: bookStamp, isEmpty } = await readBook(readBookStamp);
  // Samples do not count as stored: the import removes them.
  const readStored = async (sources: SourceRow[]) =>
    isEmpty
      ? new Map()
      : readBook((db) =>
          readFacts(
            db,
            sources.map(({ policyNo }) => Number(policyNo ?? -1)),
            eq(policies.isSample, false)
          )
        );
  const remembered = await readBook((db) => db.select().from(fileLayouts));
  const choices = {
    ...Object.fromEntries(remembered.map((row) => [row.layout, row.choices])),
    ...newChoices,
  };
  const builder = new PlanBuilder(today);
  const total = tables.reduce((length, { text }) => length + text.length, 0);
  let done = 0;
  for (const table of tables) {
    await naming(table.name, () =>
      readTable(table, choices, builder, readStored, (read) => pace((done + read) / total))
    );
    done += table.text.length;
  }
  const found = builder.finish();
  if (found.preview.length + found.rejected.length === 0) {
    throw new AgentError(
      'The file has headings but no policies under them. Download the policy list from the portal again.'
    );
  }
  return { ...found, fileName: file.name, choices: newChoices, bookStamp };
}
