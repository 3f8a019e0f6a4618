import fc from 'fast-check';
import { recordActivity } from '@/db/activity-table';
import { followOwnNumbers, settleClients } from '@/db/client-placing';
import { changeBook } from '@/db/connection';
import { settleFamilies } from '@/db/family-table';
import { writeProfile } from '@/db/profile-table';
import { ownNumbers } from '@/rules/clients/families';
import { personKey } from '@/rules/clients/person';
import { listClients, listLikelyMatches } from '@/services/clients/client-list-service';
import { setClientLanguage, setClientPhone } from '@/services/clients/client-service';
import {
  joinClients,
  joinFamilies,
  keepApart,
  leaveFamily,
  partPolicies,
} from '@/services/clients/joining-service';
import { undoLastSync } from '@/services/import/undo-service';
import { listHistory } from '@/services/messages/activity-service';
import { addSampleBook, removeSampleBook } from '@/services/policies/sample-service';
import { allPolicies, csvOf, dump, freshBook, importFile, TODAY } from '../support/book';
import {
  clientAt,
  families,
  groupsBy,
  holder,
  numberOf,
  people,
  phoneOf,
  policyAt,
  remove,
  write,
} from './support';

const [BORN, BORN_LATER] = [19800914, 20050101];
const [P1, P2, P3] = [1, 2, 3].map(phoneOf);

let book;
beforeEach(async () => {
  book = await freshBook();
});

const note = (clientId, text, policyNo = null) =>
  changeBook((db) => recordActivity(db, { kind: 'Note', note: text }, [{ clientId, policyNo }]));
const notesOf = async (clientId) =>
  (await listHistory({ clientId, policyNo: null }, 10)).map((item) => item.note).sort();

test.each([
  ['Ramesh K Kulkarni', 'RAMESH K. KULKARNI'],
  ['Shri Ramesh Kulkarni', 'Dr. Ramesh Kulkarni (LA)'],
  ['RAMESH KULKARNI-LA', 'Ramesh Kulkarni(PR)'],
  ['R.K. Rao SO-Mohan', 'RK Rao'],
  ['Mary D’Souza', 'Mrs. Mary DSouza'],
  ['श्री रमेश कुमार', 'रमेश कुमार'],
])('%s matches %s', (name, other) => expect(personKey(name)).toBe(personKey(other)));

test.each([
  ['a name alone joins nobody', [{}, {}], [[1], [2]]],
  ['different phones are different people', [{ phone: P1 }, { phone: P2 }], [[1], [2]]],
  [
    'a birth date joins',
    [
      { dob: BORN, phone: P1 },
      { dob: BORN, phone: P2 },
    ],
    [[1, 2]],
  ],
  [
    'a phone joins where one lacks a birth date',
    [{ dob: BORN, phone: P1 }, { phone: P1 }],
    [[1, 2]],
  ],
  [
    'a phone that father and son share joins neither',
    [{ dob: BORN, phone: P1 }, { phone: P1 }, { dob: BORN_LATER, phone: P1 }],
    [[1], [2], [3]],
  ],
  [
    'the wives of two men are two people, though both are put down as born on one day',
    ['W/O Ram', 'W/O Shyam'].map((kin) => ({
      holderName: `Asha Rao ${kin}`,
      dob: 19700101,
    })),
    [[1], [2]],
  ],
  [
    'a mark that is missing, cut short or of another kind parts nobody',
    ['', 'W/O Ram', 'WO-RAM RAO', 'D/O Shyam'].map((kin) => ({
      holderName: `Asha Rao ${kin}`,
      phone: P1,
    })),
    [[1, 2, 3, 4]],
  ],
])('%s', async (_name, details, wanted) => {
  await write(...details.map((more, at) => holder(at + 1, 'Asha Rao', more)));
  expect(await people()).toEqual(wanted);
});

test('a cousin of the same name on the family’s phone does not get a client’s typed values', async () => {
  await write(holder(1, 'RAM SINGH SO-MOHAN', { phone: P1 }));
  await setClientLanguage(await clientAt(1), 'hi');
  await write(holder(2, 'RAM SINGH SO-SOHAN', { phone: P1 }));
  expect(await policyAt(2)).toMatchObject({ language: null });
  await setClientPhone(await clientAt(2), P1);
  expect([await people(), await families()]).toEqual([[[1], [2]], [[1, 2]]]);
  await joinClients(await clientAt(1), await clientAt(2));
  await write(holder(2, 'RAM SINGH SO-SOHAN', { phone: P1, dob: BORN }));
  expect(await people()).toEqual([[1, 2]]);
});

const anyDetails = fc.record({
  holderName: fc.constantFrom('Asha Rao', 'ASHA RAO (LA)', 'Vijay Rao'),
  dob: fc.constantFrom(null, null, BORN, BORN_LATER),
  phone: fc.constantFrom(null, P1, P2, P3),
  familyCode: fc.constantFrom(null, null, null, 'F1', 'f1'),
});

test('who is who does not depend on the order of rows or files', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(anyDetails, fc.nat(3)), { minLength: 2, maxLength: 8 }),
      async (rows) => {
        const facts = rows.map(([details], at) => holder(at + 1, '', details));
        const state = async () => (await allPolicies()).map(({ policyNo, dob }) => [policyNo, dob]);
        await freshBook();
        await write(...facts);
        const wanted = [await people(), await state()];
        for (const group of wanted[0]) {
          const own = group.map((place) => facts[place - 1]);
          expect(new Set(own.map(({ holderName }) => personKey(holderName))).size).toBe(1);
          expect(new Set(own.flatMap(({ dob }) => dob ?? [])).size).toBeLessThan(2);
        }
        await freshBook();
        // The names come first and the details later, a few at a time.
        await write(...facts.map((one) => ({ ...one, dob: null, phone: null })));
        for (const file of [3, 2, 1, 0])
          await write(...facts.filter((_, at) => rows[at][1] === file));
        expect([await people(), await state()]).toEqual(wanted);
      }
    ),
    { numRuns: 40 }
  ));

test('what the agent settled holds through any syncs, and every shortcut agrees with starting afresh', () => {
  const place = fc.integer({ min: 1, max: 6 });
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('file'), place, anyDetails) },
    fc.tuple(fc.constant('phone'), place, fc.constantFrom(null, P1, phoneOf(7))),
    fc.tuple(fc.constantFrom('join', 'kin'), place, place),
    fc.tuple(fc.constantFrom('part', 'leave', 'remove'), place)
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(anyDetails, { minLength: 6, maxLength: 6 }),
      fc.array(step, { minLength: 6, maxLength: 14 }),
      async (first, steps) => {
        const driver = await freshBook();
        await write(...first.map((details, at) => holder(at + 1, '', details)));
        const typed = new Map();
        let pairs = [];
        for (const [kind, at, more] of steps) {
          const before = await allPolicies();
          const of = (where) => before.find(({ policyNo }) => policyNo === numberOf(where));
          const placesOf = (id) =>
            groupsBy(
              before.filter((p) => p.clientId === id),
              () => 0
            )[0];
          const id = of(at)?.clientId;
          const otherId = typeof more === 'number' && of(more)?.clientId;
          if (kind === 'file') await write(holder(at, '', more));
          else if (kind === 'remove') await remove(at);
          else if (!id) continue;
          else if (kind === 'leave') await leaveFamily(id);
          else if (kind === 'kin' && otherId) await joinFamilies(id, otherId);
          else if (kind === 'phone' || (kind === 'join' && otherId && otherId !== id)) {
            const pins = dump(driver).client_pins.filter((pin) =>
              [id, otherId].includes(pin.client_id)
            );
            const touched = pins.map((pin) => pin.policy_no - 200000000);
            touched.forEach((where) => typed.delete(where));
            if (kind === 'phone') {
              await setClientPhone(id, more);
              placesOf(id).forEach((where) => typed.set(where, more));
            } else {
              await joinClients(id, otherId);
              pairs = pairs.filter(
                (pair) => pair.isSame || !pair.places.every((p) => touched.includes(p))
              );
              pairs.push({ places: [at, more], isSame: true });
            }
          } else if (kind === 'part' && placesOf(id).length > 1) {
            await partPolicies(id, [numberOf(at)]);
            typed.delete(at);
            pairs = pairs.filter((pair) => !pair.places.includes(at));
            pairs.push({ places: [at, placesOf(id).find((where) => where !== at)], isSame: false });
          }

          const after = await allPolicies();
          const now = (where) => after.find(({ policyNo }) => policyNo === numberOf(where));
          for (const [where, phone] of typed) if (now(where)) expect(now(where).phone).toBe(phone);
          for (const { places, isSame } of pairs.filter((pair) => pair.places.every(now))) {
            expect(now(places[0]).clientId === now(places[1]).clientId).toBe(isSame);
          }
          const { clients } = dump(driver);
          expect(
            clients.filter((row) => row.policy_count > 0).map((row) => [row.id, row.policy_count])
          ).toEqual(
            [...new Set(after.map(({ clientId }) => clientId))]
              .sort((a, b) => a - b)
              .map((one) => [one, after.filter(({ clientId }) => clientId === one).length])
          );
          await changeBook(async (db) => {
            await settleClients(
              db,
              after.map(({ policyNo }) => Number(policyNo))
            );
            await settleFamilies(db);
          });
          expect(dump(driver).clients).toEqual(clients);
        }
      }
    ),
    { numRuns: 25 }
  );
});

test('a later phone joins two clients and their histories, and taking it back parts them', async () => {
  const namesakes = (phone) => [1, 2].map((place) => holder(place, 'Asha Rao', { phone }));
  await write(...namesakes(null));
  await note(await clientAt(1), 'first', numberOf(1));
  await note(await clientAt(2), 'second');
  await write(...namesakes(P1));
  expect(await people()).toEqual([[1, 2]]);
  expect(await notesOf(await clientAt(1))).toEqual(['first', 'second']);
  await write(...namesakes(null));
  expect(await people()).toEqual([[1], [2]]);
  expect(await notesOf(await clientAt(2))).toEqual(['second']);
});

describe('undoing a sync that joined two clients on whom the agent had worked', () => {
  const namesakes = (DOB) => csvOf([1, 2].map(() => ({ 'Holder Name': 'Asha Rao', DOB })));
  let before;
  beforeEach(async () => {
    await importFile(namesakes(''));
    await setClientLanguage(await clientAt(1), 'mr');
    await setClientPhone(await clientAt(2), P2);
    await note(await clientAt(2), 'second');
    before = dump(book);
    await importFile(namesakes('14/09/1980'));
    expect(await people()).toEqual([[1, 2]]);
  });

  test('parts them as they were', async () => {
    await undoLastSync();
    const { clients, client_pins, activity } = before;
    expect(dump(book)).toMatchObject({ clients, client_pins, activity });
  });

  test('keeps a phone that was typed since', async () => {
    await setClientPhone(await clientAt(1), P3);
    await undoLastSync();
    expect(await allPolicies()).toMatchObject([{ phone: P3 }, { phone: P2, language: null }]);
  });
});

test('a typed phone joins a namesake, and the client on screen keeps their id', async () => {
  await write(holder(1, 'Asha Rao', { phone: P1 }), holder(2, 'Asha Rao'));
  const id = await clientAt(2);
  await setClientPhone(id, P1);
  expect(await allPolicies()).toMatchObject([{ clientId: id }, { clientId: id }]);
});

test('a new number for one policy holds for all, until it is taken back', async () => {
  const facts = [1, 2].map((place) => holder(place, 'Asha Rao', { dob: BORN, phone: P1 }));
  await write(...facts);
  await write({ ...facts[0], phone: P2 });
  expect(await allPolicies()).toMatchObject([{ phone: P2 }, { phone: P2 }]);
  await write(facts[0]);
  expect(await allPolicies()).toMatchObject([{ phone: P1 }, { phone: P1 }]);
});

test('a client whose policy has left shows nowhere, and is whole when it returns', async () => {
  await write(holder(1, 'Asha Rao'));
  const id = await clientAt(1);
  await setClientPhone(id, P1);
  await setClientLanguage(id, 'mr');
  await remove(1);
  expect((await listClients('', false)).all).toBe(0);
  await write(holder(2, 'Vijay Rao', { phone: P1 }));
  expect((await policyAt(2)).familyId).toBeNull();
  await write(holder(1, 'ASHA RAO'));
  expect(await policyAt(1)).toMatchObject({ clientId: id, phone: P1, language: 'mr' });
  expect(await families()).toEqual([[1, 2]]);
  await remove(1);
  await write(holder(1, 'Imran Khan'));
  expect(await policyAt(1)).toMatchObject({ phone: null, language: null });
});

test('samples, and policies that nobody worked on, leave nothing behind', async () => {
  await addSampleBook(TODAY);
  const [{ clientId, policyNo }] = await allPolicies();
  await setClientPhone(clientId, P1);
  await note(clientId, 'tried');
  await note(clientId, 'tried', policyNo);
  await removeSampleBook();
  await write(holder(1, 'Asha Rao', { phone: P1 }));
  await remove(1);
  expect(dump(book)).toMatchObject({ clients: [], client_pins: [], activity: [] });
});

test('joining keeps both typed phones, and a policy under either name then finds the client', async () => {
  await write(holder(1, 'Asha Rao', { dob: BORN }), holder(2, 'Asha Patil', { dob: BORN }));
  const [id, otherId] = [await clientAt(1), await clientAt(2)];
  await setClientPhone(id, P1);
  await setClientPhone(otherId, P2);
  await setClientLanguage(otherId, 'hi');
  await joinClients(id, otherId);
  expect(await policyAt(2)).toMatchObject({ clientId: id, phone: P1, language: 'hi' });
  expect(await notesOf(id)).toEqual(['Also on record for Asha Patil: Phone 90000 00002.']);
  await write(holder(3, 'Asha Rao', { dob: BORN }));
  await write(holder(4, 'Asha Patil', { dob: BORN }));
  expect(await people()).toEqual([[1, 2, 3, 4]]);
});

test('likely matches are offered with their reason, until the agent says no', async () => {
  await write(
    holder(1, 'Ramesh Kulkarni', { dob: BORN, phone: P1 }),
    holder(2, 'Ramesh Kulkarni'),
    holder(3, 'Ramesh K Kulkarni', { dob: BORN }),
    holder(4, 'Kulkarni R', { phone: P1 }),
    holder(5, 'Ramesh Kulkarni', { dob: BORN_LATER }),
    holder(6, 'Sunita Kulkarni', { phone: P1 })
  );
  const id = await clientAt(1);
  const offered = async () =>
    Object.fromEntries(
      (await listLikelyMatches(id)).map(({ client, why }) => [client.policyNo, why])
    );
  expect(await people()).toHaveLength(6);
  expect(await offered()).toEqual({
    [numberOf(2)]: 'Same name',
    [numberOf(3)]: 'Similar name, same birth date',
    [numberOf(4)]: 'Similar name, same phone',
  });
  await keepApart(id, await clientAt(2));
  await write(holder(2, 'Ramesh Kulkarni', { dob: BORN }));
  expect(await offered()).not.toHaveProperty(numberOf(2));
  expect(await people()).toHaveLength(6);
});

describe('families', () => {
  test('come from a shared phone or code, in a chain', async () => {
    await write(
      holder(1, 'Asha Rao', { phone: P1 }),
      holder(2, 'Vijay Rao', { phone: P1, familyCode: 'R7' }),
      holder(3, 'Tanvi Rao', { familyCode: 'r7' }),
      holder(4, 'Imran Rao', { phone: P2 })
    );
    expect(await families()).toEqual([[1, 2, 3], [4]]);
    await setClientPhone(await clientAt(1), P2);
    expect(await families()).toEqual([
      [1, 4],
      [2, 3],
    ]);
  });

  test('a phone that a thirteenth client shares joins nobody', async () => {
    const sharer = (place) => holder(place, `Client ${place}`, { phone: P1 });
    await write(...Array.from({ length: 12 }, (_, at) => sharer(at + 1)));
    expect(await families()).toHaveLength(1);
    await write(sharer(13));
    expect(await families()).toHaveLength(13);
    await setClientPhone(await clientAt(13), null);
    expect(await families()).toHaveLength(2);
  });

  test('nor does it make one client of namesakes, in one file or a later one', async () => {
    const sharer = (place) => holder(place, `Client ${place % 13}`, { phone: P1 });
    await write(...Array.from({ length: 14 }, (_, at) => sharer(at + 1)));
    await write(sharer(15));
    expect(await people()).toHaveLength(15);
  });

  test('the agent’s own number joins nobody', async () => {
    await write(
      ...['Asha Rao', 'Asha Rao', 'Vijay Rao'].map((name, at) =>
        holder(at + 1, name, { phone: P1 })
      )
    );
    await changeBook(async (db) => {
      await writeProfile(db, { signature: 'Call +91 90000-00001' });
      await followOwnNumbers(db, '');
    });
    expect(await families()).toEqual([[1], [2], [3]]);
    expect(ownNumbers('Code 0123456A, 090000 00001 / 9000000002 919000000003')).toEqual([
      P1,
      P2,
      P3,
    ]);
  });

  test('the agent’s joins and partings hold, and a newcomer on the phone still joins', async () => {
    await write(
      holder(1, 'Asha Rao', { phone: P1 }),
      holder(2, 'Lodger', { phone: P1 }),
      holder(3, 'Uma Das')
    );
    await leaveFamily(await clientAt(2));
    await joinFamilies(await clientAt(1), await clientAt(3));
    await remove(3);
    await write(holder(3, 'Uma Das', { phone: P3 }), holder(4, 'Baby Rao', { phone: P1 }));
    expect(await families()).toEqual([[1, 3, 4], [2]]);
  });
});
