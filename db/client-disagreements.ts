import { eq, or, sql } from 'drizzle-orm';
import { TYPED_FLAGS } from '@/rules/clients/details';
import {
  DETAILS,
  type ClientDetails,
  type ClientRow,
  type DetailDisagreement,
} from '@/types/client-types';
import { valueList } from './bulk';
import { regroupClients } from './client-regrouping';
import type { Db } from './connection';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

const c = clients;

const markOf = ({ field, inFile }: Pick<DetailDisagreement, 'field' | 'inFile'>) =>
  `${field} ${inFile}`;

/** Clients with a typed detail, by the number of each policy that is theirs or will be on its return. */
async function readTypedClients(db: Db, rows: readonly { policyNo: string }[]) {
  const typed = or(eq(c.isDobTyped, true), eq(c.isPhoneTyped, true), eq(c.isEmailTyped, true));
  const byId = new Map((await db.select().from(c).where(typed)).map((row) => [row.id, row]));
  const byNumber = new Map<number, ClientRow>();
  if (byId.size === 0) return byNumber;
  const wanted = sql`client_id in ${valueList([...byId.keys()])} and +policy_no in ${valueList(rows.map(({ policyNo }) => Number(policyNo)))}`;
  const owned = await db.values<[number, number]>(
    sql`select policy_no, client_id from ${policies} where ${wanted}
      union select policy_no, client_id from ${clientPins} where ${wanted}`
  );
  for (const row of owned) byNumber.set(row[0], byId.get(row[1])!);
  return byNumber;
}

/** Where a file differs from what the agent typed: once for each client and value, and never again. */
export async function findDisagreements(
  db: Db,
  said: readonly (ClientDetails & { policyNo: string })[]
) {
  const owners = await readTypedClients(db, said);
  const found = new Map<string, DetailDisagreement>();
  for (const row of owners.size > 0 ? said : []) {
    const client = owners.get(Number(row.policyNo));
    for (const field of client ? DETAILS : []) {
      const [typed, inFile] = [client![field], row[field]];
      if (!client![TYPED_FLAGS[field]] || inFile === null || inFile === typed) continue;
      const mark = markOf({ field, inFile });
      if (client!.raised?.includes(mark) || found.has(`${client!.id} ${mark}`)) continue;
      const { policyNo } = row;
      found.set(`${client!.id} ${mark}`, {
        policyNo,
        clientName: client!.name,
        field,
        typed,
        inFile,
      });
    }
  }
  return [...found.values()];
}

/** Lets `change` alter each disagreement's client, then saves those clients in one statement. */
async function changeClients(
  db: Db,
  disagreements: readonly DetailDisagreement[],
  change: (client: ClientRow, disagreement: DetailDisagreement) => Partial<ClientRow>
) {
  if (disagreements.length === 0) return [];
  const owners = await readTypedClients(db, disagreements);
  const formerPhones = [...owners.values()].flatMap(({ phone }) => phone ?? []);
  for (const disagreement of disagreements) {
    const client = owners.get(Number(disagreement.policyNo));
    if (client) Object.assign(client, change(client, disagreement));
  }
  const changed = [...new Set(owners.values())];
  const rows = changed.map(({ id, dob, phone, email, raised }) => [
    ...[id, dob, phone, email],
    raised?.length ? raised : null,
  ]);
  await db.run(
    sql`update ${c} set dob = value ->> 1, phone = value ->> 2, email = value ->> 3, raised = value ->> 4
      from json_each(${JSON.stringify(rows)}) where ${c.id} = value ->> 0`
  );
  return regroupClients(
    db,
    changed.map(({ id }) => id),
    { formerPhones }
  );
}

const keyOf = (disagreement: DetailDisagreement) =>
  `${disagreement.policyNo} ${markOf(disagreement)}`;

/** Notes that the agent has seen `all`, and takes the file's value for those in `taken`. */
export function settleDisagreements(
  db: Db,
  all: readonly DetailDisagreement[],
  taken: readonly DetailDisagreement[]
) {
  const takes = new Set(taken.map(keyOf));
  return changeClients(db, all, ({ raised }, one) =>
    takes.has(keyOf(one))
      ? { [one.field]: one.inFile }
      : { raised: [...(raised ?? []), markOf(one)] }
  );
}

/** Undoes `settleDisagreements`. A value that the agent has typed since then stays. */
export const reopenDisagreements = (db: Db, all: readonly DetailDisagreement[]) =>
  changeClients(db, all, (client, one) => ({
    raised: client.raised?.filter((mark) => mark !== markOf(one)),
    ...(client[one.field] === one.inFile && { [one.field]: one.typed }),
  }));
