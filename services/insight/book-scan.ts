import { and, between, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import { readTuples } from '@/db/bulk';
import type { Db } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { receipts } from '@/db/schema/statements';
import type { Walk } from '@/rules/insight/entries';
import { fupOrSettled } from '@/rules/policies/installments';
import type { InsightPolicy } from '@/types/insight-types';
import { MODES, STATUSES, type Day, type Paise } from '@/types/policy-types';
import { chunksOf, pacer } from '@/utils/pacing';
import { pause } from '@/utils/pause';
import { groupReceipts, NO_RECEIPTS, readReceipts, readUnusualReceipts } from './receipt-reads';

const CHUNK_POLICIES = 10_000;
/** A policy brings several receipts for each year. */
const CHUNK_WITH_RECEIPTS = 2000;
const QUERY_HEAD_START_MS = 2;
const POLICIES_BETWEEN_PAUSES = 250;
const LAST_POLICY_NO = 999_999_999;
/** Adding this to a day adds a year. */
const YEAR = 10_000;

/** Writing values out is most of a scan's cost, so the last five are read only where needed. */
type Tuple = [
  policyNo: number,
  doc: Day,
  statedFup: Day | null,
  premium: Paise,
  sumAssured: Paise | null,
  ppt: number,
  mode: number,
  status: number,
  planNo: number,
  firstYearRate: number | null,
  earlyRate: number | null,
  laterRate: number | null,
];

const p = policies;

const indexIn = (values: readonly string[], value: SQL) =>
  sql`case ${value} ${sql.raw(values.map((name, index) => `when '${name}' then ${index}`).join(' '))} end`;

const columnsFor = ({ range, needs, today }: Walk) => [
  p.policyNo,
  p.doc,
  p.statedFup,
  p.installmentPremium,
  sql`iif(${p.doc} >= ${range.from}, ${p.sumAssured}, 0)`,
  p.ppt,
  indexIn(MODES, sql`${p.mode}`),
  ...(needs.commission || needs.unpaid || needs.anniversaries
    ? [indexIn(STATUSES, statusSql(today))]
    : []),
  ...(needs.commission ? [p.planNo, p.firstYearRate, p.earlyRate, p.laterRate] : []),
];

/** Leaves out policies that can have no entry. No installment falls after DOC plus the PPT. */
const canMatterSql = ({ range: { from, to }, needs }: Walk) =>
  and(
    lte(p.doc, to),
    needs.renewals
      ? gte(sql`${p.doc} + ${p.ppt} * ${YEAR}`, from)
      : or(
          gte(p.doc, needs.firstYear || needs.anniversaries ? from - YEAR : from),
          needs.unpaid ? lte(p.fup, to) : undefined
        )
  );

/** Every `size`th number. Real numbers cluster, so equal steps would not share the work. */
async function readChunkStarts(db: Db, size: number) {
  const rows = await db.values<[number]>(sql`
    with recursive starts(number) as (
      select min(${p.policyNo}) from ${p}
      union all
      select (select ${p.policyNo} from ${p} where ${p.policyNo} >= number order by 1 limit 1 offset ${size})
      from starts where number is not null
    ) select number from starts where number is not null`);
  return rows.map(([number]) => number);
}

/**
 * Visits each policy that meets `where` and can have an entry in the walk. `visit` is handed the same
 * object every time. Without `needs.commission`, it has only the receipts that change a premium.
 */
export async function scanBook(
  db: Db,
  walk: Walk,
  where: SQL | undefined,
  visit: (policy: InsightPolicy, policyNo: number) => void
) {
  const { needs, range } = walk;
  const columns = columnsFor(walk);
  const usesReceipts =
    (needs.firstYear || needs.renewals || needs.anniversaries) &&
    (await db.select({ id: receipts.id }).from(receipts).limit(1)).length > 0;
  const readRows = needs.commission ? readReceipts : readUnusualReceipts;
  const policy = {} as InsightPolicy;
  const pace = pacer();

  async function readChunk(start: number, end: number) {
    const chosen = and(between(sql`${p.policyNo}`, start, end), canMatterSql(walk), where)!;
    const tuples = await readTuples<Tuple>(db, columns, sql`from ${p} where ${chosen}`);
    return { tuples, rows: usesReceipts ? await readRows(db, chosen, range) : [] };
  }

  function visitSome(tuples: Tuple[], billed: ReturnType<typeof groupReceipts>) {
    for (let index = 0; index < tuples.length; index++) {
      // Destructuring would run an iterator for every row on Hermes.
      const tuple = tuples[index]!;
      policy.doc = tuple[1];
      policy.statedFup = tuple[2];
      policy.installmentPremium = tuple[3];
      policy.sumAssured = tuple[4];
      policy.ppt = tuple[5];
      policy.mode = MODES[tuple[6]]!;
      policy.fup = fupOrSettled(policy, tuple[2]);
      policy.receipts = billed.get(tuple[0]) ?? NO_RECEIPTS;
      if (tuple.length > 7) policy.status = STATUSES[tuple[7]]!;
      if (needs.commission) {
        policy.planNo = tuple[8];
        policy.firstYearRate = tuple[9];
        policy.earlyRate = tuple[10];
        policy.laterRate = tuple[11];
      }
      visit(policy, tuple[0]);
    }
  }

  async function visitChunk(
    { tuples, rows }: Awaited<ReturnType<typeof readChunk>>,
    isLast: boolean
  ) {
    // The next query needs this thread until it is prepared. Then SQLite reads while this sums.
    if (!isLast) await pause(QUERY_HEAD_START_MS);
    const billed = groupReceipts(rows);
    for (const some of chunksOf(tuples, POLICIES_BETWEEN_PAUSES)) {
      visitSome(some, billed);
      await pace(0);
    }
  }

  const isHeavy = usesReceipts && needs.commission && needs.renewals;
  const starts = await readChunkStarts(db, isHeavy ? CHUNK_WITH_RECEIPTS : CHUNK_POLICIES);
  let visited: Promise<void> | undefined;
  for (const [index, start] of starts.entries()) {
    const end = (starts[index + 1] ?? LAST_POLICY_NO + 1) - 1;
    const [chunk] = await Promise.all([readChunk(start, end), visited]);
    visited = visitChunk(chunk, index === starts.length - 1);
  }
  await visited;
}
