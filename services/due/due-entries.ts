import { eq, type SQL } from 'drizzle-orm';
import { keptRead, type Db } from '@/db/connection';
import { isDueSql, statusSql } from '@/db/policy-sql';
import { readRateCard } from '@/db/policy-table';
import { readTerms } from '@/db/policy-terms';
import { policies } from '@/db/schema/policies';
import { amountDue, owedUntil } from '@/rules/due/dues';
import { deadlineReader, type Deadline } from '@/rules/due/urgency';
import type { DueTotals, DueView, Owed } from '@/types/due-types';
import type { Day, Payer } from '@/types/policy-types';
import { addDays } from '@/utils/days';
import { chunksOf, pacer } from '@/utils/pacing';

// Every due or lapsed policy as figures only. Home, the lists, their rounds and exports share these,
// and they are read again only when a policy or a rate changes.

export interface DueEntry extends Owed {
  number: number;
  clientId: number;
  paidBy: Payer;
  doc: Day;
  /** Null only for a lapsed policy whose FUP is not known. */
  fup: Day | null;
  deadline: Deadline;
}

const LAPSED: Deadline = { stage: 'PastGrace', day: 0, isNear: false };
const PACED_ROWS = 1000;

async function readEntries(db: Db, list: DueView['list'], where: SQL, today: Day) {
  const [rates, rows] = await Promise.all([
    readRateCard(db),
    readTerms<[number, Payer]>(db, where, [policies.clientId, policies.paidBy]),
  ]);
  const [owedBy, deadlineOf] = [list === 'Due' ? amountDue : owedUntil, deadlineReader(today)];
  const entries: DueEntry[] = [];
  const pace = pacer();
  for (const chunk of chunksOf(rows, PACED_ROWS)) {
    for (const terms of chunk) {
      const { installments, premium, commission } = owedBy(terms, today, rates);
      const { number, doc, fup, mode, more } = terms;
      const deadline = list === 'Due' ? deadlineOf(fup!, mode) : LAPSED;
      entries.push({
        number,
        clientId: more[0],
        paidBy: more[1],
        doc,
        fup,
        deadline,
        installments,
        premium,
        commission,
      });
    }
    await pace(0);
  }
  return entries;
}

export const listSql = (list: DueView['list'], today: Day, leadDays: number) =>
  list === 'Due' ? isDueSql(today, addDays(today, leadDays)) : eq(statusSql(today), 'Lapsed');

const entriesOf = (list: DueView['list']) =>
  keptRead((db, today: Day, leadDays: number): Promise<readonly DueEntry[]> =>
    readEntries(db, list, listSql(list, today, leadDays), today)
  );

/** In no order. */
export const readList = { Due: entriesOf('Due'), Lapsed: entriesOf('Lapsed') };

export function totalsOf(entries: readonly DueEntry[]): DueTotals {
  const totals = { count: entries.length, premium: 0, commission: 0 };
  for (const entry of entries) {
    totals.premium += entry.premium;
    totals.commission += entry.commission;
  }
  return totals;
}
