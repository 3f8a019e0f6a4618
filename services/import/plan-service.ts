import { eq } from 'drizzle-orm';
import { findDisagreements } from '@/db/client-disagreements';
import { readBook } from '@/db/connection';
import { readStatements } from '@/db/evidence-table';
import { policies } from '@/db/schema/policies';
import { fileLayouts } from '@/db/schema/sync';
import { readBookStamp, readFacts } from '@/db/sync-table';
import type { PickedFile } from '@/types/file-types';
import type { Day } from '@/types/policy-types';
import type { HeldStatement, ImportPlan } from '@/types/sync-types';
import type { DateOrder, OpenedFile, ReadTable } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import { formatCounted } from '@/utils/format';
import { pacer, type Pace, type Watch } from '@/utils/pacing';
import { orderDownloads } from './download-service';
import { PlanBuilder, type ReadStored } from './plan-builder';
import { settlePlan } from './plan-settler';
import { readTables } from './tables/reading';
import { naming } from './tables/refusals';
import { openFiles } from './tables/table-source';

/** What the agent has said of how these files are to be read. */
export interface Answers {
  choices: ImportPlan['choices'];
  dateOrders: Record<string, DateOrder>;
  /** The digest of the newer of two downloads of a due list, by the key of their order. */
  newerLists: Record<string, number>;
}

export const NO_ANSWERS: Answers = { choices: {}, dateOrders: {}, newerLists: {} };

const BACKUP_NAME = /^agent-tracker-backup-|\.atbackup$/i;
const KINDS: ReadTable['kind'][] = ['policies', 'dueList', 'commissionBill'];

/**
 * Registers keep their order. Of two copies of a statement the whole one comes first, and of two
 * downloads of a list the one that is `superseded` or, until that is known, the larger.
 */
function inSyncOrder(tables: readonly ReadTable[], superseded: readonly HeldStatement[]) {
  const rank = ({ kind, statement: s }: ReadTable) =>
    s
      ? [
          KINDS.indexOf(kind),
          s.month ?? s.rowsMonth ?? 0,
          s.batch ?? 3,
          s.isWhole ? 0 : 1,
          superseded.some(({ month, premium }) => month === s.month && premium === s.premium)
            ? 0
            : 1,
          -s.premium,
        ]
      : [0];
  const firstGap = (a: number[], b: number[]) =>
    a.map((value, at) => value - b[at]!).find((gap) => gap !== 0) ?? 0;
  return [...tables].sort((a, b) => firstGap(rank(a), rank(b)));
}

const within =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + Math.min(share, 1) * (to - from));

/** The share of the progress bar that opening the files takes. */
const OPENING = 0.5;

/** The slow half of reading. Its result can be planned again with other answers. */
export function openImport(files: readonly PickedFile[], watch?: Watch) {
  const backup = files.find(({ name }) => BACKUP_NAME.test(name));
  if (backup)
    throw new AgentError(
      `${backup.name}: This is a backup. Restore it from More, Backup and restore.`
    );
  return openFiles([...files], within(pacer(watch), 0, OPENING));
}

/** Reads opened files against the book and says what one sync of them would do. Writes nothing. */
export async function planOpened(
  files: OpenedFile[],
  today: Day,
  answers: Answers,
  watch?: Watch
): Promise<ImportPlan> {
  const pace = within(pacer(watch), OPENING, 1);
  const { stamp, isEmpty, remembered } = await readBook(async (db) => ({
    ...(await readBookStamp(db)),
    remembered: await db.select().from(fileLayouts),
  }));
  // Samples do not count as stored: the import removes them.
  const readStored: ReadStored = async (numbers) =>
    isEmpty || numbers.length === 0
      ? new Map()
      : readBook((db) => readFacts(db, numbers, eq(policies.isSample, false)));
  const choices = {
    ...Object.fromEntries(remembered.map((row) => [row.layout, row.choices])),
    ...answers.choices,
  };
  const options = { today, choices, dateOrders: answers.dateOrders, readStored };

  async function build(superseded: readonly HeldStatement[]) {
    const { tables, remarks } = await readTables(files, options, within(pace, 0, 0.2));
    const total = tables.reduce((rows, { rowCount }) => rows + rowCount, 0);
    const paceRows = within(pace, 0.2, 0.7);
    let done = 0;
    const builder = new PlanBuilder(today, await readBook(readStatements), readStored, (rows) =>
      paceRows((done += rows) / total)
    );
    const ordered = inSyncOrder(tables, superseded);
    for (const table of ordered) await naming(table.name, () => builder.add(table));
    const ordering = { builder, answers: answers.newerLists, pace: () => paceRows(1) };
    return { tables, remarks, ordered, builder, downloads: await orderDownloads(ordering) };
  }

  const bySize = await build([]);
  const superseded = bySize.builder.statements.filter(({ isSuperseded }) => isSuperseded);
  // The last row read gives a policy its terms, so the newest download has to be read last.
  const isInOrder = inSyncOrder(bySize.tables, superseded).every(
    (table, at) => table === bySize.ordered[at]
  );
  const { tables, remarks, builder, downloads } = isInOrder ? bySize : await build(superseded);
  if (builder.notes.files.every(({ rows, statement }) => rows === 0 && !statement?.isWhole)) {
    throw new AgentError(`${tables[0]!.name}: The file has headings but no policies under them.`);
  }
  const settled = await settlePlan(builder, today, within(pace, 0.7, 1));
  const details = await readBook((db) => findDisagreements(db, builder.said));
  await pace(1);

  const layouts = new Map(
    tables.flatMap((table) => table.layouts).map((layout) => [layout.key, layout])
  );
  const named = (table: ReadTable, remark: string) =>
    tables.length > 1 ? `${table.name}: ${remark}` : remark;
  return {
    ...builder.notes,
    ...settled,
    fileName: files.length === 1 ? files[0]!.name : formatCounted(files.length, 'file'),
    today,
    layouts: [...layouts.values()],
    choices: answers.choices,
    dateQuestions: tables.flatMap(
      (table) => (table.kind !== 'commissionBill' && table.dateQuestion) || []
    ),
    downloads,
    disagreements: [...settled.disagreements, ...details],
    // A whole statement has proved that none of its policies was among them.
    skipped: tables.flatMap(({ skipped, statement }) => (statement?.isWhole ? [] : skipped)),
    remarks: [
      ...remarks,
      ...tables.flatMap((table) => table.remarks.map((remark) => named(table, remark))),
    ],
    bookStamp: stamp,
  };
}

/** Both halves at once, for one file or several. */
export async function planImport(
  files: PickedFile | readonly PickedFile[],
  today: Day,
  choices: Answers['choices'] = {},
  watch?: Watch
) {
  return planOpened(
    await openImport([files].flat(), watch),
    today,
    { ...NO_ANSWERS, choices },
    watch
  );
}

export const isPlanCurrent = async ({ bookStamp }: ImportPlan) =>
  (await readBook(readBookStamp)).stamp === bookStamp;
