import { and, desc, eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { changeBook, readBook, type Db } from '@/db/connection';
import { editPolicy, readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { markedPayments } from '@/db/schema/payments';
import { policies } from '@/db/schema/policies';
import { takesPremiums } from '@/rules/due/dues';
import { closingDay, fupAfterPaying, unpaidInstallments } from '@/rules/policies/installments';
import { statedAfterPayment } from '@/rules/policies/status';
import type { Day } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';

/** Changes with a policy's schedule or status, and with any sync, which may have confirmed it. */
async function readStamp(db: Db, policyId: string) {
  const { mode, ppt, doc, fup, statedStatus } = policies;
  const state = await db
    .select({ mode, ppt, doc, fup, statedStatus })
    .from(policies)
    .where(eq(policies.id, policyId))
    .get();
  return JSON.stringify([state, (await readProfile(db)).lastSyncAt]);
}

/**
 * Moves FUP on by `count` installments. `seenFup` is the FUP that the agent was looking at, so a
 * second tap or an old screen cannot pay the next installment as well.
 */
export const markPaid = (policyId: string, seenFup: Day, count: number, today: Day) =>
  changeBook(async (db) => {
    const policy = await readPolicy(db, policyId, today);
    if (!policy || policy.fup !== seenFup || !takesPremiums(policy)) {
      throw new AgentError('This policy has changed, so nothing was marked. Check its FUP.');
    }
    const left = unpaidInstallments(policy).length;
    if (!Number.isInteger(count) || count < 1 || count > left) {
      throw new AgentError(`Choose from 1 to ${left} installments.`);
    }
    const fup = fupAfterPaying(policy, count);
    await editPolicy(db, policyId, {
      fup,
      statedFup: fup ?? closingDay(policy),
      statedStatus: statedAfterPayment(policy.statedStatus),
    });
    const payment = {
      id: randomUUID(),
      policyId,
      markedAt: Date.now(),
      amount: count * policy.installmentPremium,
      fupBefore: seenFup,
      statedBefore: policy.statedStatus,
      stamp: await readStamp(db, policyId),
    };
    await db.insert(markedPayments).values(payment);
    return { ...payment, fup };
  });

async function readUndoable(db: Db, policyId: string) {
  const stamp = await readStamp(db, policyId);
  return db
    .select()
    .from(markedPayments)
    .where(and(eq(markedPayments.policyId, policyId), eq(markedPayments.stamp, stamp)))
    .orderBy(desc(markedPayments.markedAt))
    .get();
}

/** The payment that left the policy as it now is, or null. */
export const loadUndoablePayment = async (policyId: string) =>
  (await readBook((db) => readUndoable(db, policyId))) ?? null;

export const undoPayment = ({ id, policyId }: { id: string; policyId: string }) =>
  changeBook(async (db) => {
    const payment = await readUndoable(db, policyId);
    if (payment?.id !== id) {
      throw new AgentError(
        'This policy has been changed or synced since, so it was left as it is. Correct its FUP under Edit.'
      );
    }
    await editPolicy(db, policyId, {
      fup: payment.fupBefore,
      statedFup: payment.fupBefore,
      statedStatus: payment.statedBefore,
    });
    await db.delete(markedPayments).where(eq(markedPayments.id, id));
  });
