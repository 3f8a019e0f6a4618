import { sql } from 'drizzle-orm';
import { mergeActivityBack, setActivityAside } from '@/db/activity-restore';
import { mayAutoSmsSql, refOf, wasEverSentSql, wasSentLatelySql } from '@/db/activity-sql';
import { readLastContacts, readLastSent, recordActivity } from '@/db/activity-table';
import { changeBook, readBook } from '@/db/connection';
import { activity } from '@/db/schema/activity';
import { addDays, toDate } from '@/utils/days';
import { TODAY } from '../support/book';
import { bookOf, dueOn } from './support';

const SENT = { kind: 'Message', channel: 'WhatsApp', delivery: 'Sent' };
const AUTO = { ...SENT, channel: 'SMS', isAutoSms: true };
const ASHA = { 'Holder Name': 'Asha Rao', DOB: '06/01/1980', Mode: 'MLY' };

const eventOf = ({ clientId, policyNo, fup }, event = 'Due', eventDate = fup) => ({
  clientId,
  policyNo,
  event,
  eventDate,
});
const record = (deed, about, day = TODAY) =>
  changeBook((db) => recordActivity(db, deed, [about], toDate(day)));

/** Asks with the event's kind both as a value and as a column, which must agree. */
async function ask(question, about, day = TODAY) {
  const ref = refOf(about);
  const asColumn = { ...ref, event: sql`${ref.event}` };
  const [[first, second]] = await readBook((db) =>
    db.values(sql`select ${question(ref, day)}, ${question(asColumn, day)}`)
  );
  expect(second).toBe(first);
  return first === 1;
}

let first, second, other;
beforeEach(async () => {
  [first, second, other] = await bookOf([
    dueOn('01/11/2026', ASHA),
    dueOn('10/01/2027', ASHA),
    dueOn('10/01/2027'),
  ]);
});

test.each([
  [0, true],
  [7, true],
  [8, false],
  [-3, true],
  [-365, false],
])('a message of %i days ago counts as recent: %s', async (days, isRecent) => {
  await record(SENT, eventOf(first), addDays(TODAY, -days));
  expect(await ask(wasSentLatelySql, eventOf(first))).toBe(isRecent);
  expect(await ask(wasEverSentSql, eventOf(first))).toBe(true);
  expect(await ask(wasEverSentSql, eventOf(second))).toBe(false);
});

test('a quote covers the installments that it listed, and keeps the next quiet for a week', async () => {
  await record(SENT, eventOf(first));
  const due = (fup) => eventOf(first, 'Due', fup);
  expect(await ask(mayAutoSmsSql, due(20270101), 20270120)).toBe(false);
  expect(await ask(mayAutoSmsSql, due(20270201), 20270110)).toBe(false);
  expect(await ask(mayAutoSmsSql, due(20270201), 20270120)).toBe(true);
  expect(await ask(mayAutoSmsSql, eventOf(first, 'Maturity', 20270120))).toBe(true);
});

test('a birthday is the client’s, whichever policy carried the greeting', async () => {
  await record(SENT, eventOf(first, 'Birthday', TODAY));
  expect(await ask(wasSentLatelySql, eventOf(second, 'Birthday', TODAY))).toBe(true);
  expect(await ask(wasSentLatelySql, eventOf(other, 'Birthday', TODAY))).toBe(false);
  expect(await ask(mayAutoSmsSql, eventOf(first, 'Birthday', 20280106), 20280106)).toBe(true);
  const last = await readBook((db) => readLastSent(db, eventOf(second, 'Birthday', TODAY)));
  expect(last).toMatchObject({ channel: 'WhatsApp', day: TODAY });
});

test.each([
  ['an unconfirmed auto-SMS', { ...AUTO, delivery: 'Unconfirmed' }, false],
  ['a failed one', { ...AUTO, delivery: 'Failed' }, true],
  ['a copied text', { ...SENT, channel: 'Copy', delivery: 'Unconfirmed' }, true],
  ['a skip in the outbox', { kind: 'Skip', isAutoSms: true }, false],
  ['a skip in a round', { kind: 'Skip' }, true],
  ['a promise for tomorrow', { kind: 'Promise', promisedFor: TODAY + 1 }, false],
  ['a promise for today', { kind: 'Promise', promisedFor: TODAY }, true],
])('after %s, auto-SMS may go', async (_name, deed, mayGo) => {
  await record(deed, eventOf(first));
  expect(await ask(mayAutoSmsSql, eventOf(first))).toBe(mayGo);
});

test('the last contact is the client’s latest, on any policy', async () => {
  await record(SENT, eventOf(first), TODAY - 3);
  await record({ kind: 'NoAnswer' }, eventOf(second), TODAY - 2);
  await record({ kind: 'Note', note: 'Moved house' }, eventOf(first));
  await record({ ...AUTO, delivery: 'Failed' }, eventOf(other));
  const contacts = await readBook((db) => readLastContacts(db, [first.clientId, other.clientId]));
  expect([...contacts]).toMatchObject([[first.clientId, { kind: 'NoAnswer', day: TODAY - 2 }]]);
});

test('a restore keeps later records once each, under the restored book’s clients', async () => {
  await record({ ...AUTO, delivery: 'Unconfirmed' }, eventOf(first), TODAY - 3);
  const backup = await readBook((db) => db.select().from(activity));
  await changeBook((db) => db.update(activity).set({ delivery: 'Sent' }));
  await record({ kind: 'Note', note: 'Later' }, { clientId: first.clientId, policyNo: null });
  await record(SENT, eventOf(other));
  await changeBook(async (db) => {
    await setActivityAside(db);
    await db.delete(activity);
    await db.run(sql`delete from policies where policy_no = ${Number(other.policyNo)}`);
    await db.run(sql`update policies set client_id = 77`);
    await db.insert(activity).values(backup.map((row) => ({ ...row, clientId: 77 })));
    await mergeActivityBack(db);
  });
  expect(await readBook((db) => db.select().from(activity))).toMatchObject([
    { clientId: 77, delivery: 'Sent' },
    { clientId: 77, note: 'Later' },
    { clientId: 0, policyNo: other.policyNo },
  ]);
});
