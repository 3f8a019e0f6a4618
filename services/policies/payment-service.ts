import { and, desc, eq, sql } from 'drizzle-orm';
import { changeBook, readBook, type Db } from '@/db/connection';
import { noEvidence, readEvidence, readStatements } from '@/db/evidence-table';
import { editPolicy, readPolicy } from '@/db/policy-table';
import { readProfile } from '@/db/profile-table';
import { payments } from '@/db/schema/payments';
import { policies } from '@/db/schema/policies';
import { takesPremiums } from '@/rules/due/dues';
import { movedFup, STEP_MONTHS, unpaidInstallments } from '@/rules/policies/installments';
import { statedAfterPayment } from '@/rules/policies/status';
import type { Day } from '@/types/policy-types';
import { monthOf } from '@/utils/days';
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
    const moved = movedFup(policy, monthOf(seenFup) + count * STEP_MONTHS[policy.mode]);
    await editPolicy(db, policyId, {
      ...moved,
      statedStatus: statedAfterPayment(policy.statedStatus),
    });
    const marked = {
      markedAt: Date.now(),
      amount: count * policy.installmentPremium,
      statedBefore: policy.statedStatus,
      fupDateBefore: policy.fupDate,
      stamp: await readStamp(db, policyId),
    };
    const [added] = await db
      .insert(payments)
      .values({
        policyNo: policy.policyNo,
        fromDue: seenFup,
        untilDue: moved.statedFup,
        source: 'agent',
        knownOn: today,
        marked,
      })
      .returning({ id: payments.id });
    return { ...marked, id: added!.id, policyId, fupBefore: seenFup, fup: moved.fup };
  });

async function readUndoable(db: Db, policyId: string) {
  const stamp = await readStamp(db, policyId);
  const found = await db
    .select({ id: payments.id, fupBefore: payments.fromDue, marked: payments.marked })
    .from(payments)
    .innerJoin(policies, eq(policies.policyNo, payments.policyNo))
    .where(and(eq(policies.id, policyId), sql`${payments.marked} ->> 'stamp' = ${stamp}`))
    .orderBy(desc(payments.id))
    .get();
  return found ? { ...found.marked!, id: found.id, policyId, fupBefore: found.fupBefore } : null;
}

/** The payment that left the policy as it now is, or null. */
export const loadUndoablePayment = (policyId: string) =>
  readBook((db) => readUndoable(db, policyId));

export const undoPayment = ({ id, policyId }: { id: number; policyId: string }) =>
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
      fupDate: payment.fupDateBefore ?? null,
      statedStatus: payment.statedBefore,
    });
    await db.delete(payments).where(eq(payments.id, id));
  });

/** All that lists, bills, files and the agent have said of a policy's payments. */
export const loadEvidence = (policyNo: string) =>
  readBook(async (db) => {
    const number = Number(policyNo);
    return (await readEvidence(db, [number], await readStatements(db))).get(number) ?? noEvidence();
  });
