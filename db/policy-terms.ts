import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Day, Mode, Paise, PremiumTerms } from '@/types/policy-types';
import { readTuples } from './bulk';
import type { Db } from './connection';
import { policies } from './schema/policies';

type Rate = number | null;
type Tuple = [
  number,
  number,
  Paise,
  Mode,
  number,
  Day,
  Day | null,
  Day | null,
  Rate,
  Rate,
  Rate,
  number | null,
  ...unknown[],
];

export interface NumberedTerms<More> extends PremiumTerms {
  number: number;
  /** The raw values of the further columns that were asked for. */
  more: More;
}

const p = policies;
// prettier-ignore
const COLUMNS = [
  p.policyNo, p.planNo, p.installmentPremium, p.mode, p.ppt, p.doc, p.fup, p.statedFup,
  p.firstYearRate, p.earlyRate, p.laterRate, p.fupDate,
];

/** What decides the amounts of every policy that meets `where`, read quickly and in no order. */
export async function readTerms<More extends unknown[] = []>(
  db: Db,
  where: SQL | undefined,
  more: SQLWrapper[] = []
) {
  const tuples = await readTuples<Tuple>(
    db,
    [...COLUMNS, ...more],
    sql`from ${p} where ${where ?? sql`true`}`
  );
  // Destructuring would run an iterator for every row on Hermes.
  return tuples.map((tuple): NumberedTerms<More> => ({
    number: tuple[0],
    planNo: tuple[1],
    installmentPremium: tuple[2],
    mode: tuple[3],
    ppt: tuple[4],
    doc: tuple[5],
    fup: tuple[6],
    statedFup: tuple[7],
    firstYearRate: tuple[8],
    earlyRate: tuple[9],
    laterRate: tuple[10],
    fupDate: tuple[11],
    more: tuple.slice(COLUMNS.length) as More,
  }));
}
