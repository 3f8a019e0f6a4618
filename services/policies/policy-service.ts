import { and, eq, ne } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { clientsFor } from '@/db/client-table';
import { changeBook, readBook } from '@/db/connection';
import { removePolicies } from '@/db/policy-removal';
import { derivedColumns, editPolicy, readPolicy, readRateCard } from '@/db/policy-table';
import { clients } from '@/db/schema/clients';
import { policies } from '@/db/schema/policies';
import { readPhone } from '@/rules/import/cells/contact';
import type { PhoneContact } from '@/types/contact-types';
import type { Day, Policy, PolicyFacts } from '@/types/policy-types';
import { AgentError } from '@/utils/errors';
import { sweepAttachmentFiles } from '../utilities/attachment-sweep-service';
import { readPolicyPage } from './policy-list-service';

const MOST_OTHERS = 20;

/** Null once the policy has been deleted. */
export const loadPolicy = async (id: string, today: Day) =>
  (await readBook((db) => readPolicy(db, id, today))) ?? null;

export const loadPolicyDetail = (id: string, today: Day) =>
  readBook(async (db) => {
    const policy = await readPolicy(db, id, today);
    if (!policy) return null;
    return {
      policy,
      others: await readPolicyPage(
        db,
        and(eq(policies.clientId, policy.clientId), ne(policies.id, id)),
        'newest',
        today,
        0,
        MOST_OTHERS
      ),
    };
  });

/** Adds a policy, or with `id` changes one. Returns its id. */
export const savePolicy = (facts: PolicyFacts, id?: string) =>
  changeBook(async (db) => {
    const holder = await db
      .select({ id: policies.id, name: policies.holderName })
      .from(policies)
      .where(eq(policies.policyNo, facts.policyNo))
      .get();
    if (holder && holder.id !== id) {
      throw new AgentError(
        `Policy ${facts.policyNo} is already in your book, under ${holder.name}.`
      );
    }
    if (id) {
      await editPolicy(db, id, facts);
      return id;
    }
    const added = {
      ...facts,
      ...derivedColumns(facts, await readRateCard(db)),
      id: randomUUID(),
      clientId: (await clientsFor(db, [facts]))[0]!,
      isHandEdited: true,
      updatedAt: Date.now(),
    };
    await db.insert(policies).values(added);
    return added.id;
  });

export const saveNotes = (id: string, notes: string) =>
  changeBook((db) => editPolicy(db, id, { notes: notes.trim() || null }));

/** Links a phone contact, or with null unlinks it. Its number fills in a missing phone. */
export function linkContact(policy: Policy, contact: PhoneContact | null) {
  const offered = contact?.phones.map(readPhone).find((phone) => typeof phone === 'string');
  const link = { contactId: contact?.id ?? null, contactName: contact?.name ?? null };
  return changeBook(async (db) => {
    await db.update(clients).set(link).where(eq(clients.id, policy.clientId));
    if (!policy.phone && offered) await editPolicy(db, policy.id, { phone: offered });
  });
}

/** Whatever belongs to the policy goes with it. */
export async function deletePolicy(id: string) {
  await changeBook((db) => removePolicies(db, eq(policies.id, id)));
  await sweepAttachmentFiles();
}
