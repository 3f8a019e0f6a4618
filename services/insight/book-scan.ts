import { and, between, gte, lte, sql, type SQL } from 'drizzle-orm';
import { readTuples } from '@/db/bulk';
import type { Db } from '@/db/connection';
import { statusSql } from '@/db/policy-sql';
import { policies } from '@/db/schema/policies';
import { lastOwedDay } from '@/rules/insight/measures';
import type { InsightPolicy } from '@/types/insight-types';
import { MODES, STATUSES, type Day, type DayRange, type Paise } from '@/types/policy-types';
import { pacer } from '@/utils/pacing';

const CHUNK_POLICIES = 10_000;
const QUERY_HEAD_START_MS = 2;
const POLICIES_BETWEEN_PAUSES = 250;
const LAST_POLICY_NO = 999_999_999;

type Tuple = [
  doc: Day,
  fup: Day | null,
  premium: Paise,
  sumAssured: Paise | null,
  planNo: number,
  ppt: number,
  mode: number,
  status: number,
  policyNo: number,
  statedFup: Day | null,
  firstYearRate: number | null,
  earlyRate: number | null,
  laterRate: number | null,
];

const indexIn = (values: readonly string[], value: SQL) =>
  sql`case ${value} ${sql.raw(values.map((name, index) => `when '${name}' then ${index}`).join(' '))} end`;

/** Every `CHUNK_POLICIES`th number. Real numbers cluster, so equal steps would not share the work. */
async function readChunkStarts(db: Db) {
  const { policyNo } = policies;
  const rows = await db.values<[number]>(sql`
    with recursive starts(number) as (
      select min(${policyNo}) from ${policies}
      union all
      select (select ${policyNo} from ${policies} where ${policyNo} >= number order by 1 limit 1 offset ${CHUNK_POLICIES})
      from starts where number is not null
    ) select number from starts where number is not null`);
  return rows.map(([number]) => number);
}

/**
 * Visits each policy that meets `where` and can have an entry in `span`. `visit` is handed the same
 * object every time. This returns once the book is read, so that the caller can let go of it;
 * `visited` settles after the last visit.
 */
export async function scanBook(
  db: Db,
  span: DayRange,
  where: SQL | undefined,
  today: Day,
  visit: (policy: InsightPolicy, policyNo: number) => void
) {
  const p = policies;
  const columns = [
    p.doc,
    p.fup,
    p.installmentPremium,
    sql`iif(${p.doc} >= ${span.from}, ${p.sumAssured}, 0)`,
    p.planNo,
    p.ppt,
    indexIn(MODES, sql`${p.mode}`),
    indexIn(STATUSES, statusSql(today)),
    p.policyNo,
    p.statedFup,
    p.firstYearRate,
    p.earlyRate,
    p.laterRate,
  ];
  // Adding 10,000 to a day adds a year, and no installment falls after DOC plus the PPT.
  const canMatter = and(
    lte(p.doc, span.to),
    gte(sql`${p.doc} + ${p.ppt} * 10000`, span.from),
    where
  );
  const owedUntil = STATUSES.map((status) => lastOwedDay(status, today));
  const policy = {} as InsightPolicy;
  const pace = pacer();

  function visitSome(tuples: Tuple[], start: number) {
    const end = Math.min(tuples.length, start + POLICIES_BETWEEN_PAUSES);
    for (let index = start; index < end; index++) {
      // Destructuring would run an iterator for every row on Hermes.
      const tuple = tuples[index]!;
      policy.doc = tuple[0];
      policy.fup = tuple[1];
      policy.installmentPremium = tuple[2];
      policy.sumAssured = tuple[3];
      policy.planNo = tuple[4];
      policy.ppt = tuple[5];
      policy.mode = MODES[tuple[6]]!;
      policy.owedUntil = owedUntil[tuple[7]]!;
      policy.statedFup = tuple[9];
      policy.firstYearRate = tuple[10];
      policy.earlyRate = tuple[11];
      policy.laterRate = tuple[12];
      visit(policy, tuple[8]);
    }
  }

  async function visitChunk(tuples: Tuple[]) {
    // The next query needs this thread until it is prepared. Then SQLite reads while this sums.
    await new Promise((resume) => setTimeout(resume, QUERY_HEAD_START_MS));
    for (let start = 0; start < tuples.length; start += POLICIES_BETWEEN_PAUSES) {
      visitSome(tuples, start);
      await pace(0);
    }
  }

  const starts = await readChunkStarts(db);
  let visited = Promise.resolve();
  for (const [index, start] of starts.entries()) {
    const end = (starts[index + 1] ?? LAST_POLICY_NO + 1) - 1;
    const inChunk = between(sql`${p.policyNo}`, start, end);
    const tuples = await readTuples<Tuple>(
      db,
      columns,
      sql`from ${p} where ${and(inChunk, canMatter)}`
    );
    visited = visited.then(() => visitChunk(tuples));
  }
  return { visited };
}
