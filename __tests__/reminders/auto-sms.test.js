import { recordActivity } from '@/db/activity-table';
import { changeBook, connect, readBook } from '@/db/connection';
import { isOnline } from '@/device/network';
import { smsSender } from '@/device/sms-sender';
import { willRetry } from '@/rules/reminders/auto-sms';
import { eventOf, keyOf } from '@/rules/reminders/reminders';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { setClientPhone } from '@/services/clients/client-service';
import { undoLastSync } from '@/services/import/undo-service';
import { sendText, settleMessage } from '@/services/messages/send-service';
import { markPaid } from '@/services/policies/payment-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { composeReminder } from '@/services/reminders/letter-service';
import { countWaitingSms, sendQueuedSms } from '@/services/reminders/outbox-service';
import { dismissReminder } from '@/services/reminders/reminder-service';
import { saveProfile } from '@/services/settings/profile-service';
import { createOutboxStore } from '@/stores/outbox-store';
import { allPolicies, freshBook, TODAY } from '../support/book';
import { BIRTHDAY, DUE, load, namesIn, NOW, outboxAt, Phone, rowsIn } from './outbox';
import { AGENT, january } from './phone';

jest.mock('@/device/sms-sender', () => ({ smsSender: { send: jest.fn() } }));
jest.mock('@/device/network', () => ({ isOnline: jest.fn() }));
jest.mock('@/device/whatsapp');

const MONTHLY = { Phone, Mode: 'MLY', Premium: '500' };
const MONEY_BACK = { Phone, 'Plan No': '820', DOC: '10/03/2022' };
const NOTHING = { Queued: 0, NoPhone: 0, Failed: 0, Sent: 0 };
const matured = (date) => ({ Phone, Mode: 'SGL', DOC: `${date}/2006`, FUP: '' });
const counts = async (now) => (await outboxAt(now)).counts;

let driver;

beforeEach(async () => {
  jest.useFakeTimers({
    now: NOW,
    doNotFake: ['setTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  });
  smsSender.send.mockReset().mockResolvedValue('Sent');
  isOnline.mockResolvedValue(true);
  driver = await freshBook();
  await saveProfile({ ...AGENT, autoSms: true });
});
afterEach(() => jest.useRealTimers());

async function restart() {
  driver = openNodeDriver(driver.database.serialize());
  await connect(driver);
}

describe('the queue', () => {
  test('is empty while auto-SMS is off', async () => {
    await load([DUE, BIRTHDAY]);
    await saveProfile({ autoSms: false });
    expect(await sendQueuedSms(NOW)).toBeNull();
    expect(await counts()).toEqual(NOTHING);
  });

  test('before the alert time, holds only what yesterday’s run found', async () => {
    await load([{ Phone, FUP: '20/01/2027' }, { Phone, FUP: '21/01/2027' }, BIRTHDAY]);
    expect(await namesIn('Queued', january(6, 8, 59))).toEqual(['Client 01 Due']);
    expect(await namesIn('Queued', january(6, 9))).toEqual([
      'Asha Rao Birthday',
      'Client 01 Due',
      'Client 02 Due',
    ]);
  });

  test('leaves out lapsed, surrendered and closed policies, old maturities and early birthdays', async () => {
    await load([
      matured('07/12'),
      matured('06/12'),
      { ...matured('20/12'), Status: 'Surrendered' },
      { ...BIRTHDAY, FUP: '10/03/2026' },
      { Phone, DOC: '10/01/2007', FUP: '10/01/2026' },
      { Phone, DOC: '01/01/2007', FUP: '01/01/2008' },
      { Phone, DOB: '07/01/1980' },
      { ...DUE, DOB: '06/01/1950', Status: 'Death Claim' },
      MONEY_BACK,
    ]);
    expect(await namesIn('Queued')).toEqual(['Client 01 Maturity', 'Client 09 Benefit']);
    expect(await counts()).toEqual({ ...NOTHING, Queued: 2 });
  });

  test('has nothing for any policy of a client who has died', async () => {
    const others = [DUE, matured('30/12'), MONEY_BACK, { Status: 'Death Claim' }];
    await load(others.map((row) => ({ ...row, ...BIRTHDAY })));
    expect(await counts()).toEqual(NOTHING);
  });

  test('costs each reminder only index look-ups, however long the log grows', async () => {
    await load([DUE, BIRTHDAY]);
    const query = jest.spyOn(driver, 'query');
    await sendQueuedSms(NOW);
    const [statement, params] = query.mock.calls.find(([text]) => text.includes('as tries'));
    const plan = await driver.query(`explain query plan ${statement}`, params);
    const steps = plan
      .map((step) => step[3])
      .filter((step) => /^\w+ (activity|payments)\b/.test(step));
    expect(steps.length).toBeGreaterThan(0);
    expect(steps.filter((step) => !/\((policy_no|client_id)=/.test(step))).toEqual([]);
  });

  test('leaves out the sample book', async () => {
    await addSampleBook(TODAY);
    expect(await counts()).toEqual(NOTHING);
  });

  test('can be searched, and then sends only the matches', async () => {
    await load([DUE, DUE, BIRTHDAY]);
    expect(await namesIn('Queued', NOW, 'rao')).toEqual(['Asha Rao Birthday']);
    await createOutboxStore().getState().sendAll('200000002');
    expect(await namesIn('Sent')).toEqual(['Client 02 Due']);
    expect(await namesIn('Sent', NOW, 'rao')).toEqual([]);
  });

  test('drops whatever was sent by hand, for good', async () => {
    await load([DUE, BIRTHDAY, matured('30/12'), MONEY_BACK]);
    const rows = await rowsIn('Queued');
    expect(rows).toHaveLength(4);
    for (const row of rows) {
      const { message, about } = await readBook((db) => composeReminder(db, keyOf(row), TODAY));
      await sendText('WhatsApp', message, async () => about);
    }
    for (const date of [6, 20]) expect(await counts(january(date))).toEqual(NOTHING);
  });

  test('drops what is skipped or done, until that is undone', async () => {
    await load([DUE, BIRTHDAY, matured('30/12')]);
    const undos = [];
    for (const row of await rowsIn('Queued')) {
      undos.push(await dismissReminder(row, row.kind === 'Maturity' ? 'Done' : 'Skip'));
    }
    for (const date of [6, 20]) expect(await sendQueuedSms(january(date))).toBeNull();
    for (const undo of undos) await undo();
    expect((await counts()).Queued).toBe(3);
  });

  test('lets a promise rest until its day', async () => {
    await load([DUE]);
    const about = (await rowsIn('Queued')).map(eventOf);
    await changeBook((db) => recordActivity(db, { kind: 'Promise', promisedFor: 20270115 }, about));
    expect(await namesIn('Queued', january(14))).toEqual([]);
    expect(await namesIn('Queued', january(15))).toEqual(['Client 01 Due']);
  });

  test.each([
    ['next month’s premium', '10/12/2026'],
    ['the rest of a part payment', '10/11/2026'],
  ])('waits a week after Mark paid before it asks for %s', async (_name, FUP) => {
    await load([{ ...MONTHLY, FUP }]);
    const [{ id, fup }] = await allPolicies();
    await markPaid(id, fup, 1, TODAY);
    expect(await namesIn('Queued')).toEqual([]);
    expect(await namesIn('Queued', january(13))).toEqual([]);
    expect(await namesIn('Queued', january(14))).toEqual(['Client 01 Due']);
  });
});

describe('a message', () => {
  test('goes once, across restarts, syncs, undos and days, and again for the next premium', async () => {
    await load([DUE]);
    expect(await sendQueuedSms(NOW)).toBe('Sent');
    await undoLastSync();
    await restart();
    await load([DUE]);
    for (const date of [6, 7, 30]) expect(await sendQueuedSms(january(date))).toBeNull();
    expect(smsSender.send.mock.calls).toEqual([
      ['+919000012345', expect.stringMatching(/200000001.*9,000\.00/s)],
    ]);
    await load([{ Phone, FUP: '10/01/2028' }]);
    expect(await counts(new Date(2028, 0, 6, 10))).toEqual({ ...NOTHING, Queued: 1, Sent: 1 });
    expect(await rowsIn('Sent')).toMatchObject([{ amount: null, sentAt: NOW.getTime() }]);
  });

  test('greets a client once, even after the policy that carried it is deleted', async () => {
    await load([BIRTHDAY, { ...BIRTHDAY, 'Holder Name': 'Smt. ASHA RAO' }]);
    const [greeting, ...others] = await rowsIn('Queued');
    expect(others).toEqual([]);
    await sendQueuedSms(NOW);
    await deletePolicy(greeting.policy.id);
    expect(await sendQueuedSms(NOW)).toBeNull();
  });

  test('states the amount of the day on which it is opened', async () => {
    await load([{ ...MONTHLY, FUP: '10/12/2026' }]);
    await sendQueuedSms(january(10));
    expect(smsSender.send.mock.calls[0][1]).toContain('1,000.00');
  });

  test.each(['bank', 'salary'])('never asks a %s payer to pay', async (payer) => {
    await load([DUE]);
    driver.database.prepare('update policies set paid_by = ?').run(payer);
    await sendQueuedSms(NOW);
    const [[, body]] = smsSender.send.mock.calls;
    expect(body).toContain(payer);
    expect(body).not.toMatch(/please pay/i);
  });

  test('is not opened once its premium is paid or its birthday is past', async () => {
    await load([DUE, BIRTHDAY]);
    await load([{ Phone, FUP: '10/01/2028' }]);
    expect(await sendQueuedSms(january(7, 0, 1))).toBeNull();
  });

  test('without a phone number is flagged, until the client has one', async () => {
    await load([{ ...DUE, Phone: '' }]);
    expect(await sendQueuedSms(NOW)).toBeNull();
    expect(await countWaitingSms(TODAY, TODAY)).toBe(0);
    const [{ policy }] = await rowsIn('NoPhone');
    await setClientPhone(policy.clientId, '+919000054321');
    await sendQueuedSms(NOW);
    expect(smsSender.send.mock.calls[0][0]).toBe('+919000054321');
  });

  test('stays queued while offline, or after a cancel, and uses no try', async () => {
    await load([DUE]);
    isOnline.mockResolvedValueOnce(false);
    await expect(sendQueuedSms(NOW)).rejects.toThrow('offline');
    expect(smsSender.send).not.toHaveBeenCalled();
    smsSender.send.mockResolvedValueOnce('Cancelled');
    await sendQueuedSms(NOW);
    expect(await rowsIn('Queued')).toMatchObject([{ tries: 0, lastContact: undefined }]);
  });

  test('that fails is retried at the next run, up to 3 tries', async () => {
    smsSender.send.mockRejectedValue(new Error('No SIM'));
    await load([DUE]);
    for (const date of [6, 7, 8]) {
      await expect(sendQueuedSms(january(date))).rejects.toThrow('No SIM');
      const [failed] = await rowsIn('Failed', january(date + 1, 8));
      expect([failed.tries, willRetry(failed, TODAY)]).toEqual([date - 5, date < 8]);
    }
    expect(await sendQueuedSms(january(9))).toBeNull();
    expect(await namesIn('Failed', january(9))).toEqual(['Client 01 Due']);
  });

  test('promises a retry only where tomorrow’s run makes one', async () => {
    smsSender.send.mockRejectedValue(new Error('No SIM'));
    await load([BIRTHDAY, matured('07/12'), matured('08/12'), { Phone, FUP: '06/07/2026' }, DUE]);
    for (let sent = 0; sent < 5; sent++) await sendQueuedSms(NOW).catch(String);
    const promised = (await rowsIn('Failed')).filter((sms) => willRetry(sms, TODAY));
    expect(promised).toHaveLength(2);
    expect((await rowsIn('Queued', january(7))).map(keyOf)).toEqual(promised.map(keyOf));
  });

  test('whose composer outlived the app is asked about, not sent again', async () => {
    await load([DUE, DUE]);
    await new Promise((opened) => {
      smsSender.send.mockImplementationOnce(() => new Promise(() => opened()));
      void sendQueuedSms(NOW);
    });
    await restart();
    await expect(sendQueuedSms(january(7))).rejects.toThrow('First say');
    expect(await countWaitingSms(TODAY, TODAY)).toBe(2);
    await settleMessage([(await outboxAt()).unconfirmed.id], true);
    expect(await namesIn('Sent')).toEqual(['Client 01 Due']);
    expect(await countWaitingSms(TODAY, TODAY)).toBe(1);
  });
});

describe('sending one by one', () => {
  let run;
  const answer = async (wasSent) => run().answer((await outboxAt()).unconfirmed.id, wasSent);

  beforeEach(async () => {
    await load([DUE, DUE, DUE]);
    run = createOutboxStore().getState;
  });

  test('opens each composer once, even after a double tap', async () => {
    await Promise.all([run().sendAll(''), run().sendAll('')]);
    expect(await counts()).toEqual({ ...NOTHING, Sent: 3 });
    expect(smsSender.send).toHaveBeenCalledTimes(3);
    expect(run()).toMatchObject({ isRunning: false, isBusy: false, error: null });
  });

  test('ends at a cancel', async () => {
    smsSender.send.mockResolvedValueOnce('Sent').mockResolvedValueOnce('Cancelled');
    await run().sendAll('');
    expect(await counts()).toMatchObject({ Queued: 2, Sent: 1 });
  });

  test('ends at a failure, so that the rest keep their tries', async () => {
    smsSender.send.mockRejectedValue(new Error('No SIM'));
    await run().sendAll('');
    expect(await counts()).toMatchObject({ Queued: 2, Failed: 1 });
    expect(run().error).toContain('No SIM');
  });

  test('waits for the agent where the phone cannot tell, and can be stopped', async () => {
    smsSender.send.mockResolvedValue('Unknown');
    await run().sendAll('');
    await answer(true);
    expect(await counts()).toMatchObject({ Queued: 1, Sent: 1 });
    run().stop();
    await answer(true);
    expect(await counts()).toMatchObject({ Queued: 1, Sent: 2 });
  });
});
