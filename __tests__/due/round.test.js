import { openURL } from 'expo-linking';
import { readBook } from '@/db/connection';
import { dueEventOf } from '@/rules/due/dues';
import { joinedByDefault } from '@/rules/due/holds';
import { readPromiseDay } from '@/rules/due/promises';
import { promiseWarning } from '@/rules/due/urgency';
import { setFamilyMessage } from '@/services/clients/client-service';
import { loadDueNotice } from '@/services/due/due-notice-service';
import {
  callClient,
  dropCall,
  endCall,
  loadOpenCall,
  recordNoAnswer,
  recordPromise,
} from '@/services/due/outcome-service';
import { loadRound, skipInRound, unskip } from '@/services/due/round-service';
import { countPromises, loadToday } from '@/services/due/today-service';
import { listHistory } from '@/services/messages/activity-service';
import { markPaid, undoPayment } from '@/services/policies/payment-service';
import { TODAY } from '../support/book';
import {
  ALL,
  bookOf,
  dueOn,
  dues,
  namesIn,
  quoteOf,
  round,
  sendNext,
  sendQuote,
  setDay,
} from './support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
beforeEach(() => {
  jest.resetAllMocks();
  setDay(TODAY);
});

const phoneOf = (name) => `90000123${name.charCodeAt(0)}`;
const named = (name, FUP, more) =>
  dueOn(FUP, { 'Holder Name': name, Phone: phoneOf(name), ...more });
const THREE = [
  named('Asha', '07/01/2027'),
  named('Bala', '08/01/2027'),
  named('Chitra', '09/01/2027'),
];

/** Taps WhatsApp until the round ends. Returns the holders of each message. */
async function sendAll(view, day = TODAY) {
  setDay(day);
  const messages = [];
  for (let sent; (sent = await sendNext(view, day));) {
    messages.push(sent.policies.map(({ holderName }) => holderName).join('+'));
  }
  return messages;
}

describe('a round', () => {
  test('passes over whoever was sent from anywhere, until a week has gone', async () => {
    const [asha] = await bookOf(THREE);
    await sendQuote(await quoteOf(asha));
    expect(await sendAll({ search: 'chitra' })).toEqual(['Chitra']);
    expect(await round({ segment: 'Upcoming' })).toMatchObject({ waiting: 1, held: { Sent: 2 } });
    expect(await sendAll({}, TODAY + 1)).toEqual(['Bala']);
    expect(await sendAll({}, TODAY + 7)).toEqual([]);
    expect(await sendAll({}, TODAY + 8)).toEqual(['Asha', 'Chitra']);
    expect(await sendAll({}, 20270220)).toEqual(['Asha', 'Bala', 'Chitra']);
  });

  test('shows a sent client again only when asked, and says that it went', async () => {
    const [asha] = await bookOf(THREE);
    await sendNext();
    const { notice } = await loadRound(ALL, asha.id, TODAY, 15);
    expect(notice.policy).toMatchObject({ id: asha.id, hold: 'Sent', lastSent: { day: TODAY } });
  });

  test('keeps a skip for the day, and out of the history', async () => {
    const [asha, bala] = await bookOf(THREE);
    await skipInRound([dueEventOf(asha), dueEventOf(bala)]);
    expect(await sendAll()).toEqual(['Chitra']);
    expect(await listHistory(asha, 9)).toEqual([]);
    await unskip((await round({ search: 'bala' })).skipped);
    expect(await sendAll()).toEqual(['Bala']);
    expect(await sendAll({}, TODAY + 1)).toEqual(['Asha']);
  });

  test('leaves bank and salary payers until past grace, unless they are asked for', async () => {
    await bookOf([
      named('Bank', '01/01/2027', { Mode: 'NACH' }),
      named('Salary', '06/01/2027', { Mode: 'SSS' }),
      named('Missed', '01/12/2026', { Mode: 'NACH' }),
    ]);
    expect(await sendAll()).toEqual(['Missed']);
    expect((await round()).held.Collected).toBe(2);
    expect(await sendAll({ filters: ['salary'] })).toEqual(['Salary']);
  });

  test('leaves clients with no phone to the last', async () => {
    await bookOf([named('Asha', '06/01/2027', { Phone: '' }), THREE[1]]);
    expect((await sendNext()).policies).toMatchObject([{ holderName: 'Bala' }]);
    expect((await round()).notice.policy.holderName).toBe('Asha');
  });

  test('invites the lapsed, with or without a FUP', async () => {
    await bookOf([
      named('Asha', '07/01/2026'),
      named('Bala', '07/01/2026', { FUP: '', Status: 'Lapsed' }),
      THREE[2],
    ]);
    expect(await sendAll({ list: 'Lapsed' })).toEqual(['Asha', 'Bala']);
    expect(await namesIn({ list: 'Lapsed', filters: ['NotContacted'] })).toEqual([]);
  });

  test('invites a client once for all their lapsed policies', async () => {
    const lapsed = [
      named('Asha', '07/01/2026'),
      named('Asha', '07/01/2026', { FUP: '', Status: 'Lapsed' }),
    ];
    await bookOf([...lapsed, THREE[0]]);
    const { message, total } = await sendNext({ list: 'Lapsed' });
    expect(message.text).toMatch(
      /200000001.*has lapsed[^]*Also lapsed:\nPolicy 200000002, New Endowment/
    );
    expect([total, message.text.includes('₹')]).toEqual([null, false]);
    expect(await sendAll({ list: 'Lapsed' })).toEqual([]);
    expect(await sendAll()).toEqual(['Asha']);
  });

  test('of bank payers tells each client once', async () => {
    await bookOf(['01/01/2027', '15/01/2027'].map((fup) => named('Bank', fup, { Mode: 'NACH' })));
    expect(await sendAll({ filters: ['bank'] })).toEqual(['Bank+Bank']);
  });

  test('goes back to a message with all that it covered', async () => {
    const [first, second] = await bookOf([THREE[0], named('Asha', '12/01/2027')]);
    await sendNext();
    const { notice } = await loadRound(ALL, first.id, TODAY, 15);
    expect(joinedByDefault(notice, true)).toEqual([second.id]);
  });

  test('does not ask for the next premium within a week of a marked payment', async () => {
    const [asha] = await bookOf([named('Asha', '15/12/2026', { Mode: 'MLY' })]);
    await undoPayment(await markPaid(asha.id, asha.fup, 1, TODAY));
    expect((await round()).waiting).toBe(1);
    await markPaid(asha.id, asha.fup, 1, TODAY);
    expect(await round()).toMatchObject({ notice: null, held: { Paid: 1 } });
    expect(await sendAll({}, TODAY + 8)).toEqual(['Asha']);
  });

  test.each([
    ['Death Claim', []],
    ['Cancelled', ['Asha']],
  ])('after “%s” on another policy, asks %j', async (Status, asked) => {
    const [, , , ravi] = await bookOf([
      named('Asha', '06/01/2027'),
      named('Asha', '06/01/2026'),
      named('Asha', '06/03/2027', { Status }),
      named('Ravi', '06/03/2027', { Phone: phoneOf('Asha') }),
    ]);
    await setFamilyMessage(ravi.clientId, true);
    expect(joinedByDefault(await loadDueNotice(ravi.id, TODAY), false)).toHaveLength(asked.length);
    expect((await loadToday(TODAY, 15)).count).toBe(asked.length);
    expect(await namesIn({ filters: ['Urgent'] })).toEqual(asked);
    expect(await sendAll()).toEqual(asked);
    expect(await sendAll({ list: 'Lapsed' })).toEqual(asked);
    expect((await dues()).totals.count).toBe(1);
  });
});

describe('a family', () => {
  const Phone = phoneOf('Asha');
  const FAMILY = [THREE[0], named('Asha', '12/01/2027'), named('Ravi', '08/01/2027', { Phone })];
  const joined = async ({ id }) => joinedByDefault(await loadDueNotice(id, TODAY), false);

  test('is asked one by one, each client once, until the agent chooses otherwise', async () => {
    const [asha] = await bookOf(FAMILY);
    expect(await joined(asha)).toEqual([]);
    expect(await sendAll()).toEqual(['Asha+Asha', 'Ravi']);
  });

  test('then gets one message, whichever of them it starts from', async () => {
    const [asha, , ravi] = await bookOf([...FAMILY, named('Ravi', '08/03/2027', { Phone })]);
    await setFamilyMessage(asha.clientId, true);
    expect(await joined(ravi)).toHaveLength(2);
    expect(await sendAll()).toEqual(['Asha+Ravi+Asha']);
  });

  test.each([10, 30])('of %i policies is finished with none sent twice', async (size) => {
    const [first] = await bookOf(
      Array.from({ length: size }, (_, index) =>
        named(index % 2 ? 'Asha' : 'Ravi', '08/01/2027', { Phone })
      )
    );
    await setFamilyMessage(first.clientId, true);
    const sizes = (await sendAll()).map((names) => names.split('+').length);
    expect(sizes).toEqual([...Array(Math.floor(size / 8)).fill(8), size % 8]);
  });
});

describe('a promise', () => {
  test('rests the client, then leads the list, until it is paid', async () => {
    const [, bala, , second] = await bookOf([...THREE, named('Bala', '20/01/2027')]);
    await recordPromise(bala.id, 20270109);
    expect(await namesIn()).toEqual(['Asha', 'Chitra', 'Bala', 'Bala']);
    expect(await namesIn({ filters: ['Promised'] })).toEqual(['Bala', 'Bala']);
    expect((await dues()).totals.count).toBe(4);
    expect(await sendAll()).toEqual(['Asha', 'Chitra']);
    const promised = () => readBook((db) => countPromises(db, [20270108, 20270109, 20270110]));
    expect(await promised()).toEqual([0, 1, 1]);

    expect(await namesIn({}, 20270109)).toEqual(['Bala', 'Bala', 'Chitra', 'Asha']);
    const payment = await markPaid(bala.id, bala.fup, 1, TODAY);
    await markPaid(second.id, second.fup, 1, TODAY);
    expect(await promised()).toEqual([0, 0, 0]);
    await undoPayment(payment);
    expect(await sendAll({}, 20270109)).toEqual(['Bala']);
  });

  test('is closed by the last premium, and by a part payment', async () => {
    const book = await bookOf([
      named('Asha', '07/01/2027', { PPT: 8 }),
      named('Bala', '01/11/2026', { Mode: 'MLY' }),
    ]);
    for (const { id, fup } of book) {
      await recordPromise(id, TODAY);
      await markPaid(id, fup, 1, TODAY);
    }
    expect(await readBook((db) => countPromises(db, [TODAY]))).toEqual([0]);
  });

  test('for a day past grace or the lapse comes with a warning', async () => {
    const [inGrace, lapsing] = await bookOf([
      named('Asha', '09/12/2026'),
      named('Bala', '09/07/2026'),
    ]);
    const warnings = (policy) =>
      [8, 9, 10].map((date) => promiseWarning(policy, 20270100 + date, TODAY));
    expect(warnings(inGrace)).toEqual([null, ...Array(2).fill('Grace ends first, on 08 Jan.')]);
    expect(warnings(lapsing)).toEqual([null, null, 'The policy lapses first, on 10 Jan.']);
  });

  test('that is missed leads for 30 days', async () => {
    const [, bala] = await bookOf(THREE);
    await recordPromise(bala.id, TODAY);
    expect(await readBook((db) => countPromises(db, [20270205, 20270206]))).toEqual([1, 0]);
    expect(await namesIn({}, 20270205)).toEqual(['Bala', 'Asha', 'Chitra']);
    expect(await namesIn({}, 20270206)).toEqual(['Asha', 'Bala', 'Chitra']);
  });

  test('can be moved or removed, but not into the past or far ahead', async () => {
    const [{ id }] = await bookOf(THREE);
    const promisedFor = async () => (await loadDueNotice(id, TODAY)).policy.promisedFor;
    await recordPromise(id, 20270120);
    await recordPromise(id, 20270110);
    for (const day of [20270105, 20280110]) {
      await expect(recordPromise(id, day)).rejects.toThrow('from today to 06 Jul 2027');
    }
    expect(await promisedFor()).toBe(20270110);
    await recordPromise(id, null);
    expect(await promisedFor()).toBeNull();
  });

  test.each([
    ['15', 20270115],
    ['6', 20270106],
    [' 05 ', 20270205],
    ['15/02/2027', 20270215],
    ['32', null],
    ['', null],
  ])('typed as "%s" is for %s', (typed, day) => expect(readPromiseDay(typed, TODAY)).toBe(day));
});

describe('a call', () => {
  const kinds = async (party) => (await listHistory(party, 9)).map(({ kind }) => kind);

  test('is recorded before it is dialled, and stays open until the agent answers', async () => {
    const [asha] = await bookOf(THREE);
    let open;
    openURL.mockImplementation(async () => (open = await loadOpenCall(TODAY)));
    await callClient(asha);
    expect(openURL.mock.calls).toEqual([[`tel:${asha.phone}`]]);
    expect(open).toMatchObject({ name: 'Asha', policy: { id: asha.id } });
    expect(await loadOpenCall(TODAY + 3)).toBeNull();
  });

  test.each([
    ['Spoke', endCall, ['Call'], 2],
    ['No answer', recordNoAnswer, ['NoAnswer'], 3],
    ['a promise', ({ id }) => recordPromise(id, TODAY), ['Promise', 'Call'], 2],
    ['I did not call', dropCall, [], 3],
  ])('is closed by %s', async (_name, answer, recorded, notContacted) => {
    const [asha] = await bookOf(THREE);
    await callClient(asha);
    await answer(asha);
    expect([await loadOpenCall(TODAY), await kinds(asha)]).toEqual([null, recorded]);
    expect(await namesIn({ filters: ['NotContacted'] })).toHaveLength(notContacted);
  });

  test('that cannot be dialled leaves nothing', async () => {
    const [asha] = await bookOf(THREE);
    openURL.mockRejectedValue(new Error('No dialler'));
    await expect(callClient(asha)).rejects.toThrow('No app here can make a call');
    expect(await kinds(asha)).toEqual([]);
  });
});

test('Today names each client who cannot wait, once', async () => {
  const book = await bookOf([
    named('Today', '06/01/2027'),
    named('Today', '08/12/2026'),
    named('Grace', '10/12/2026'),
    named('More grace', '11/12/2026'),
    named('Lapsing', '12/07/2026'),
    named('Later lapse', '13/07/2026'),
    named('Bank', '06/01/2027', { Mode: 'NACH' }),
    named('Promised', '06/01/2026'),
    named('Resting', '06/01/2027'),
    named('Upcoming', '07/01/2027'),
  ]);
  await recordPromise(book[7].id, TODAY);
  await recordPromise(book[8].id, TODAY + 1);
  const { count, rows } = await loadToday(TODAY, 15);
  expect(rows.map(({ policy, label }) => `${policy.holderName}: ${label}`)).toEqual([
    'Promised: Promised for today',
    'Today: Due today',
    'Grace: Grace ends in 3 days',
    'Lapsing: Lapses on 13 Jan',
  ]);
  expect(count).toBe(4);
});
