import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { ownNumbers } from '@/rules/clients/families';
import { personKey, sharesAWord } from '@/rules/clients/person';
import type { PlacedHolder } from '@/rules/clients/placing';
import { remembering } from '@/rules/import/cells/remembering';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { chunksOf, pacer } from '@/utils/pacing';
import { BULK_ROWS, readTuples } from './bulk';
import { regroupClients } from './client-regrouping';
import { hasClients, isIn } from './client-rows';
import type { Db } from './connection';
import { readOwnNumbers } from './family-table';
import { clientPins, clients } from './schema/clients';
import { policies } from './schema/policies';

// What those who write policies call, so that each is with its client.

const [c, p] = [clients, policies];

/** Places the policies that meet `where` again, as they are stored. */
async function regroupPolicies(db: Db, where: SQL) {
  const rows = await readTuples<[number]>(db, [p.clientId], sql`from ${p} where ${where}`);
  if (rows.length > 0) await regroupClients(db, [...new Set(rows.map((row) => row[0]))]);
}

/** Call it after changing these policies' names or details in any way but `writeWithClients`. */
export const settleClients = (db: Db, numbers: readonly number[]) =>
  regroupPolicies(db, isIn(p.policyNo, numbers));

/** Call it after the agent's contact line has changed, because its numbers join nobody. */
export async function followOwnNumbers(db: Db, oldContactLine: string) {
  const [before, now] = [ownNumbers(oldContactLine), await readOwnNumbers(db)];
  if (`${before}` === `${now}`) return;
  const phones = [...before, ...now];
  const sharers = sql`(select ${c.id} from ${c} where ${isIn(c.phone, phones)})`;
  await regroupPolicies(db, sql`${isIn(p.phone, phones)} or ${p.clientId} in ${sharers}`);
}

type Text = string | null;
type Said = [number, number, string, Day, Day | null, Text, Text, Text];

/** What the book holds about the holders of these numbers, and their pins. */
async function readPlaces(db: Db, numbers: number[]) {
  const byNumber = async <Row extends [number, ...unknown[]]>(columns: SQLiteColumn[]) => {
    const from = sql`from ${columns[0]!.table} where ${isIn(columns[0], numbers)}`;
    const rows = numbers.length > 0 ? await readTuples<Row>(db, columns, from) : [];
    return new Map(rows.map((row) => [row[0], row]));
  };
  const pin = clientPins;
  return {
    // prettier-ignore
    stored: await byNumber<Said>([
      p.policyNo, p.clientId, p.holderName, p.doc, p.dob, p.phone, p.email, p.familyCode,
    ]),
    pins: await byNumber<[number, number, string]>([pin.policyNo, pin.clientId, pin.holderName]),
  };
}

const saysTheSame = (said: Said, facts: PolicyFacts) =>
  said[2] === facts.holderName &&
  said[3] === facts.doc &&
  said[4] === facts.dob &&
  said[5] === facts.phone &&
  said[6] === facts.email &&
  said[7] === facts.familyCode;

/**
 * Finds or makes the client of each policy, calls `write` with their ids in the same order, and
 * brings the families up to date. It moves policies that are already in the book by itself,
 * and returns what `regroupClients` does.
 */
export async function writeWithClients(
  db: Db,
  facts: readonly PolicyFacts[],
  write: (clientIds: number[]) => PromiseLike<unknown>
) {
  const pace = pacer();
  const places: { clientId: number | null }[] = [];
  const arriving: PlacedHolder[] = [];
  const touched = new Set<number>();
  const stalePins: number[] = [];
  const keyOf = remembering(personKey);
  const isFirst = !(await hasClients(db));
  for (const chunk of chunksOf(facts, BULK_ROWS)) {
    const numbers = chunk.map(({ policyNo }) => Number(policyNo));
    const { stored, pins } = await readPlaces(db, isFirst ? [] : numbers);
    chunk.forEach((one, index) => {
      const number = numbers[index]!;
      const said = stored.get(number);
      if (said && saysTheSame(said, one)) return places.push({ clientId: said[1] });
      const pin = pins.get(number);
      // A number that comes back under a stranger's name is another policy.
      const isStale = pin && !said && !sharesAWord(pin[2], one.holderName);
      if (isStale) stalePins.push(number);
      if (said || pin) touched.add(said ? said[1] : pin![1]);
      const holder: PlacedHolder = {
        number,
        name: one.holderName,
        key: keyOf(one.holderName),
        doc: one.doc,
        dob: one.dob,
        phone: one.phone,
        email: one.email,
        clientId: said ? said[1] : null,
        pin: pin && !isStale ? pin[1] : null,
        before: said ? { dob: said[4], phone: said[5], email: said[6] } : null,
      };
      arriving.push(holder);
      places.push(holder);
    });
    await pace(0);
  }
  if (stalePins.length > 0) await db.delete(clientPins).where(isIn(clientPins.policyNo, stalePins));
  const writeAll = () => write(places.map(({ clientId }) => clientId!));
  if (arriving.length > 0) return regroupClients(db, [...touched], { arriving, write: writeAll });
  await writeAll();
  return [];
}
