import { and, eq } from 'drizzle-orm';
import { withoutCombined } from '@/rules/clients/combining';
import type { ClientJoin } from '@/types/client-types';
import { regroupClients } from './client-regrouping';
import { isIn } from './client-rows';
import type { Db } from './connection';
import { activity } from './schema/activity';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

/** Takes back joins that a file made. Those who still match are joined again. */
export async function undoJoins(db: Db, joins: readonly ClientJoin[]) {
  const parted: number[] = [];
  for (const { kept, other, numbers, activityIds } of [...joins].reverse()) {
    const now = await db.select().from(clients).where(eq(clients.id, kept.id)).get();
    const moved = await db
      .update(clientPins)
      .set({ clientId: other.id })
      .where(and(eq(clientPins.clientId, kept.id), isIn(clientPins.policyNo, numbers)))
      .returning({ policyNo: clientPins.policyNo });
    if (!now || moved.length === 0) continue;
    await db.insert(clients).values(other);
    await db
      .update(clients)
      .set(withoutCombined(now, kept, other))
      .where(eq(clients.id, kept.id));
    await db
      .update(policies)
      .set({ clientId: other.id })
      .where(and(eq(policies.clientId, kept.id), isIn(policies.policyNo, numbers)));
    await db
      .update(activity)
      .set({ clientId: other.id })
      .where(and(eq(activity.clientId, kept.id), isIn(activity.id, activityIds)));
    parted.push(kept.id, other.id);
  }
  if (parted.length > 0) await regroupClients(db, parted);
}
