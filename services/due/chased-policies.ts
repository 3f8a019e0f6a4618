import { eq, getTableColumns, sql } from 'drizzle-orm';
import { NO_MARKS, readMarks } from '@/db/activity-marks';
import { lastSentIdSql, NEXT_DUE } from '@/db/activity-sql';
import { readLastContacts } from '@/db/activity-table';
import { valueList } from '@/db/bulk';
import type { Db } from '@/db/connection';
import { readPolicies } from '@/db/policy-table';
import { activity } from '@/db/schema/activity';
import { policies } from '@/db/schema/policies';
import { stageReader } from '@/rules/due/dues';
import { holdOf, isBeingCollected } from '@/rules/due/holds';
import type { ChasedPolicy } from '@/types/due-types';
import type { Day } from '@/types/policy-types';

/** The policies with these numbers, in the order given, each with what the log says of it. */
export async function readChased(
  db: Db,
  numbers: readonly (number | string)[],
  today: Day
): Promise<ChasedPolicy[]> {
  if (numbers.length === 0) return [];
  const [found, allMarks, messages] = await Promise.all([
    readPolicies(db, numbers, today),
    readMarks(db, today),
    db
      .select(getTableColumns(activity))
      .from(policies)
      .innerJoin(activity, eq(activity.id, lastSentIdSql(NEXT_DUE)))
      .where(sql`${policies.policyNo} in ${valueList(numbers.map(Number))}`),
  ]);
  const contacts = await readLastContacts(
    db,
    found.map(({ clientId }) => clientId)
  );
  const sent = new Map(messages.map((message) => [message.policyNo, message]));
  const stageOf = stageReader(today);
  return found.map((policy) => {
    const { policyNo, clientId, status, fup, mode, paidBy } = policy;
    const marks = allMarks.get(Number(policyNo)) ?? NO_MARKS;
    const isCollected =
      status === 'InForce' && fup !== null && isBeingCollected(paidBy, stageOf(fup, mode));
    return {
      ...policy,
      lastSent: sent.get(policyNo) ?? null,
      lastContact: contacts.get(clientId) ?? null,
      promisedFor: marks.promisedFor,
      hold: holdOf(marks, isCollected, today),
    };
  });
}

/** Null once the policy has been deleted. */
export async function readChasedPolicy(db: Db, id: string, today: Day) {
  const rows = await db
    .select({ number: policies.policyNo })
    .from(policies)
    .where(eq(policies.id, id));
  const [policy] = await readChased(
    db,
    rows.map(({ number }) => number),
    today
  );
  return policy ?? null;
}
