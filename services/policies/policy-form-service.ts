import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { writeWithClients } from '@/db/client-placing';
import { regroupClients } from '@/db/client-regrouping';
import { pinPolicies } from '@/db/client-rows';
import { needClient, typeClientDetails } from '@/db/client-table';
import { changeBook, type Db } from '@/db/connection';
import { writeRuns } from '@/db/evidence-table';
import { storedColumns } from '@/db/policy-sql';
import { derivedColumns, editPolicy, readRateCard } from '@/db/policy-table';
import { activity } from '@/db/schema/activity';
import { clientPins } from '@/db/schema/clients';
import { payments } from '@/db/schema/payments';
import { policies } from '@/db/schema/policies';
import { changedDetails } from '@/rules/clients/details';
import { areNamesAlike } from '@/rules/clients/likeness';
import { UNSAID_FACTS } from '@/rules/policies/facts';
import { formerTerms } from '@/rules/policies/paid-premiums';
import { typedAfter } from '@/rules/policies/typed-fields';
import { DETAILS, type Client } from '@/types/client-types';
import type { PolicyFacts, StoredPolicy } from '@/types/policy-types';
import { fromMoment } from '@/utils/days';
import { AgentError } from '@/utils/errors';
import { applyKeptEvidence } from '../import/arrival-service';

const p = policies;

const readStored = (db: Db, where: SQL): Promise<StoredPolicy | undefined> =>
  db.select(storedColumns).from(p).where(where).get();

const clientOf = async (db: Db, id: string) =>
  needClient(db, (await readStored(db, eq(p.id, id)))!.clientId);

async function addPolicy(db: Db, facts: PolicyFacts) {
  const id = randomUUID();
  const row = {
    ...facts,
    ...derivedColumns(facts, await readRateCard(db)),
    id,
    typed: typedAfter({}, facts),
    isHandEdited: true,
    updatedAt: Date.now(),
  };
  await writeWithClients(db, [facts], ([clientId]) =>
    db.insert(p).values({ ...row, clientId: clientId! })
  );
  await typeClientDetails(db, (await clientOf(db, id)).id, changedDetails(UNSAID_FACTS, facts));
  return id;
}

/** What the agent recorded under a mistyped number follows the policy. What the insurer said does not. */
async function renumber(db: Db, from: string, policyNo: string) {
  await db.delete(clientPins).where(eq(clientPins.policyNo, policyNo));
  await db.update(clientPins).set({ policyNo }).where(eq(clientPins.policyNo, from));
  await db.update(activity).set({ policyNo }).where(eq(activity.policyNo, from));
  await db
    .update(payments)
    .set({ policyNo })
    .where(and(eq(payments.policyNo, from), inArray(payments.source, ['agent', 'terms'])));
}

/** A mended spelling stays with its client. Another person's name leaves a client who has more policies. */
async function followName(db: Db, stored: StoredPolicy, name: string, client: Client) {
  if (client.policyCount === 1) return;
  if (areNamesAlike(stored.holderName, name)) await pinPolicies(db, eq(p.clientId, client.id));
  else await db.delete(clientPins).where(eq(clientPins.policyNo, stored.policyNo));
}

async function changePolicy(db: Db, id: string, facts: PolicyFacts) {
  const stored = await readStored(db, eq(p.id, id));
  if (!stored) throw new AgentError('That policy is no longer in the book.');
  const client = await needClient(db, stored.clientId);
  const typed = changedDetails(client, facts);
  // The policy's own details are what a file said. The form's are the client's.
  const { dob, phone, email, ...own } = facts;
  const names = Object.keys(own) as (keyof typeof own)[];
  const isSame = names.every((name) => JSON.stringify(own[name]) === JSON.stringify(stored[name]));
  if (isSame && Object.keys(typed).length === 0) return;

  if (own.holderName !== stored.holderName) await followName(db, stored, own.holderName, client);
  await editPolicy(db, id, {
    ...own,
    typed: typedAfter(stored, own),
    isSample: false,
    ...(own.statedFup !== stored.statedFup && { fupDate: null }),
  });
  if (own.policyNo !== stored.policyNo) await renumber(db, stored.policyNo, own.policyNo);
  const former = formerTerms(stored, facts, fromMoment(Date.now()));
  await writeRuns(
    db,
    former.map((run) => ({ number: Number(own.policyNo), run })),
    null
  );
  await regroupClients(db, [client.id], { keep: client.id });
  const now = await clientOf(db, id);
  // What the form showed goes along to another client who lacks it.
  const lacking = DETAILS.filter((name) => now[name] === null && facts[name] !== null);
  const carried = Object.fromEntries(lacking.map((name) => [name, facts[name]]));
  await typeClientDetails(db, now.id, { ...carried, ...typed });
}

/** Adds a policy, or with `id` changes one, and returns its id. An edited sample is a real policy. */
export const savePolicy = (facts: PolicyFacts, id?: string) =>
  changeBook(async (db) => {
    const same = await readStored(db, eq(p.policyNo, facts.policyNo));
    if (same && same.id !== id) {
      throw new AgentError(
        `Policy ${facts.policyNo} is already in your book, under ${same.holderName}.`
      );
    }
    if (id) await changePolicy(db, id, facts);
    const saved = id ?? (await addPolicy(db, facts));
    if (!same) await applyKeptEvidence(db, facts.policyNo);
    return saved;
  });
