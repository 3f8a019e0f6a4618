import { and, eq, sql, type SQL } from 'drizzle-orm';
import { readTuples } from './bulk';
import { regroupClients } from './client-regrouping';
import { pinPolicies } from './client-rows';
import type { Db } from './connection';
import { activity } from './schema/activity';
import { clientPins } from './schema/clients';
import { policies } from './schema/policies';

const p = policies;

/** Whether the agent has said or sent anything to a policy's client. */
const hasHistorySql = sql`(${p.clientId} in (select ${clientPins.clientId} from ${clientPins})
  or ${p.clientId} in (select ${activity.clientId} from ${activity})
  or ${p.policyNo} in (select ${activity.policyNo} from ${activity}))`;

/**
 * The one way to take policies out of the book. A client with a history is remembered for when a
 * policy returns. Any other goes with their last policy, and a sample leaves nothing behind.
 */
export async function removePolicies(db: Db, where: SQL) {
  const owners = await readTuples<[number]>(db, [p.clientId], sql`from ${p} where ${where}`);
  if (owners.length === 0) return;
  await pinPolicies(db, and(sql`(${where})`, eq(p.isSample, false), hasHistorySql)!);
  const samples = sql`(select ${p.policyNo} from ${p} where ${p.isSample} and (${where}))`;
  await db.delete(clientPins).where(sql`${clientPins.policyNo} in ${samples}`);
  await db.delete(activity).where(sql`${activity.policyNo} in ${samples}`);
  await db.delete(p).where(where);
  await regroupClients(db, [...new Set(owners.map((row) => row[0]))]);
}
