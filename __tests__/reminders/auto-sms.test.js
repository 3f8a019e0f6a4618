import { connect, onBookChange } from '@/db/connection';
import { isOnline } from '@/device/network';
import { smsSender } from '@/device/sms-sender';
import { openNodeDriver } from '@/scripts/node/sqlite-driver';
import { deletePolicy } from '@/services/policies/policy-service';
import { addSampleBook } from '@/services/policies/sample-service';
import { runDailyJob } from '@/services/reminders/daily-job-service';
import {
  confirmSms,
  countWaitingSms,
  listOutbox,
  sendQueuedSms,
  smsKeyOf,
} from '@/services/reminders/outbox-service';
import { saveProfile } from '@/services/settings/profile-service';
import { createOutboxStore } from '@/stores/outbox-store';
import { allPolicies, csvOf, dump, freshBook, importFile, TODAY } from '../support/book';
import { AGENT, january } from './phone';

jest.mock('expo-notifications', () => require('./phone').fakeNotifications());
jest.mock('@/device/sms-sender', () => ({ smsSender: { send: jest.fn() } }));
jest.mock('@/device/network', () => ({ isOnline: jest.fn() }));

const NOW = january(6);
const Phone = '9000012345';
const DUE = { Phone, FUP: '10/01/2027' };
const BIRTHDAY = { Phone, DOB: '06/01/1980', 'Holder Name': 'Asha Rao' };

let driver;

beforeEach(async () => {
  smsSender.send.mockReset().mockResolvedValue('Sent');
  isOnline.mockResolvedValue(true);
  driver = await freshBook();
  await saveProfile({ ...AGENT, autoSms: true });
});

const stored = () => dump(driver).sms_messages;
const load = (rows) => importFile(csvOf(rows));

async function start(rows, now = NOW) {
  await load(rows);
  await runDailyJob(now);
}

const namesIn = async (list, today = TODAY) =>
  (await listOutbox(list, today)).listing.firstPage.map(
    ({ policy, kind }) => `${policy.holderName} ${kind}`
  );

async function restart() {
  const image = driver.database.serialize();
  driver = openNodeDriver(image);
  await connect(driver);
}

describe('the daily job', () => {
  test('queues nothing while auto-SMS is off, and turning it off empties the queue', async () => {
    await start([DUE]);
    await saveProfile({ autoSms: false });
    expect(await sendQueuedSms(NOW)).toBeNull();
    await runDailyJob(NOW);
    expect(stored()).toEqual([]);
  });

  test('run twice at once queues one message, and then writes nothing', async () => {
    await load([DUE, { FUP: '10/01/2027' }, BIRTHDAY]);
    await Promise.all([runDailyJob(NOW), runDailyJob(NOW)]);
    expect(stored()).toHaveLength(3);
    const listener = jest.fn();
    const stop = onBookChange(listener);
    await runDailyJob(NOW);
    stop();
    expect(listener).not.toHaveBeenCalled();
  });

  test('before the alert time, only catches up on yesterday', async () => {
    await start(
      [{ Phone, FUP: '20/01/2027' }, { Phone, FUP: '21/01/2027' }, BIRTHDAY],
      january(6, 8, 59)
    );
    expect(await namesIn('Queued')).toEqual(['Client 01 Due']);
    await runDailyJob(january(6, 9));
    expect(await namesIn('Queued')).toEqual([
      'Asha Rao Birthday',
      'Client 01 Due',
      'Client 02 Due',
    ]);
  });

  test('leaves out lapsed and surrendered policies, old maturities and early birthdays', async () => {
    const matured = (date) => ({ Phone, Mode: 'SGL', DOC: `${date}/2006`, FUP: '' });
    await start([
      matured('07/12'),
      matured('06/12'),
      { ...matured('20/12'), Status: 'Surrendered' },
      { ...BIRTHDAY, FUP: '10/03/2026' },
      { Phone, DOC: '10/01/2007', FUP: '10/01/2026' },
      { Phone, DOB: '07/01/1980' },
    ]);
    expect(await namesIn('Queued')).toEqual(['Client 01 Maturity']);
    expect(stored()).toHaveLength(1);
  });

  test('leaves out the sample book', async () => {
    await addSampleBook(TODAY);
    await runDailyJob(NOW);
    expect(stored()).toEqual([]);
  });
});

describe('a message', () => {
  test('goes once, across restarts, syncs and days, and again for the next premium', async () => {
    await start([DUE]);
    expect(await sendQueuedSms(NOW)).toBe('Sent');
    await restart();
    await start([DUE], january(7));
    expect(await sendQueuedSms(january(7))).toBeNull();
    expect(smsSender.send.mock.calls).toEqual([
      ['+919000012345', expect.stringMatching(/200000001.*9,000\.00/s)],
    ]);
    await start([{ Phone, FUP: '10/01/2028' }], new Date(2028, 0, 6, 10));
    expect(stored().map(({ state }) => state)).toEqual(['Sent', 'Queued']);
  });

  test('states the amount of the day on which it is opened', async () => {
    await start([{ Phone, Mode: 'MLY', Premium: '500', FUP: '10/12/2026' }]);
    await sendQueuedSms(january(10));
    expect(smsSender.send.mock.calls[0][1]).toContain('1,000.00');
  });

  test('is not opened once its premium is paid or its birthday is past', async () => {
    await start([DUE, BIRTHDAY]);
    await load([{ Phone, FUP: '10/01/2028' }]);
    expect(await sendQueuedSms(january(7, 0, 1))).toBeNull();
    await runDailyJob(january(7, 0, 1));
    expect(stored()).toEqual([]);
  });

  test('goes with its policy', async () => {
    await start([DUE]);
    await deletePolicy((await allPolicies())[0].id);
    expect(stored()).toEqual([]);
  });

  test('without a phone number is skipped and flagged, until there is one', async () => {
    await start([{ ...DUE, Phone: '' }]);
    expect(await sendQueuedSms(NOW)).toBeNull();
    expect(await namesIn('NoPhone')).toEqual(['Client 01 Due']);
    expect(await countWaitingSms(TODAY)).toBe(0);
    await load([DUE]);
    expect(await sendQueuedSms(NOW)).toBe('Sent');
  });

  test('stays queued while offline', async () => {
    await start([DUE]);
    isOnline.mockResolvedValue(false);
    await expect(sendQueuedSms(NOW)).rejects.toThrow('offline');
    expect(stored()).toMatchObject([{ state: 'Queued', tries: 0 }]);
    expect(smsSender.send).not.toHaveBeenCalled();
  });

  test('that fails is retried at the next run, up to 3 tries', async () => {
    smsSender.send.mockRejectedValue(new Error('No SIM'));
    await load([DUE]);
    for (const date of [6, 7, 8]) {
      await runDailyJob(january(date));
      await expect(sendQueuedSms(january(date))).rejects.toThrow('No SIM');
      await runDailyJob(january(date + 1, 8));
      expect(stored()).toMatchObject([{ state: 'Failed', tries: date - 5 }]);
    }
    for (const autoSms of [false, true]) {
      await saveProfile({ autoSms });
      await runDailyJob(january(9));
    }
    expect(await sendQueuedSms(january(9))).toBeNull();
    expect(await namesIn('Failed', 20270109)).toEqual(['Client 01 Due']);
  });

  test('that is cancelled is not sent, uses no try and goes to the back', async () => {
    await start([DUE, DUE]);
    smsSender.send.mockResolvedValueOnce('Cancelled');
    await sendQueuedSms(NOW);
    expect(stored()).toMatchObject(Array(2).fill({ state: 'Queued', tries: 0 }));
    expect(await namesIn('Queued')).toEqual(['Client 02 Due', 'Client 01 Due']);
  });

  test('whose composer outlived the app is asked about, not sent again', async () => {
    await start([DUE, DUE]);
    await new Promise((opened) => {
      smsSender.send.mockImplementationOnce(() => new Promise(() => opened()));
      void sendQueuedSms(NOW);
    });
    await restart();
    await runDailyJob(january(7));
    await expect(sendQueuedSms(january(7))).rejects.toThrow('First say');
    const { unconfirmed } = await listOutbox('Queued', 20270107);
    await confirmSms(smsKeyOf(unconfirmed), true);
    expect(await namesIn('Sent')).toEqual(['Client 01 Due']);
    expect(await countWaitingSms(TODAY)).toBe(1);
  });

  test('greets a person once, whichever policy has the number', async () => {
    const noPhone = { ...BIRTHDAY, Phone: '' };
    await start([noPhone, noPhone]);
    expect(await namesIn('NoPhone')).toEqual(['Asha Rao Birthday']);
    await start([noPhone, BIRTHDAY]);
    expect(await sendQueuedSms(NOW)).toBe('Sent');
    await start([BIRTHDAY, BIRTHDAY, BIRTHDAY]);
    expect(stored()).toMatchObject([{ kind: 'Birthday', state: 'Sent' }]);
  });
});

describe('sending one by one', () => {
  let run;
  const states = () =>
    stored()
      .map(({ state }) => state)
      .sort();
  const answer = async (wasSent) =>
    run().answer(smsKeyOf((await listOutbox('Queued', TODAY)).unconfirmed), wasSent);

  beforeEach(async () => {
    await start([DUE, DUE, DUE]);
    jest.useFakeTimers({ now: NOW });
    run = createOutboxStore().getState;
  });
  afterEach(() => jest.useRealTimers());

  test('opens each composer once, even after a double tap', async () => {
    await Promise.all([run().sendAll(), run().sendAll()]);
    expect(states()).toEqual(['Sent', 'Sent', 'Sent']);
    expect(smsSender.send).toHaveBeenCalledTimes(3);
    expect(run()).toMatchObject({ isRunning: false, isBusy: false, error: null });
  });

  test('ends at a cancel', async () => {
    smsSender.send.mockResolvedValueOnce('Sent').mockResolvedValueOnce('Cancelled');
    await run().sendAll();
    expect(states()).toEqual(['Queued', 'Queued', 'Sent']);
  });

  test('ends at a failure, so that the rest keep their tries', async () => {
    smsSender.send.mockRejectedValue(new Error('No SIM'));
    await run().sendAll();
    expect(states()).toEqual(['Failed', 'Queued', 'Queued']);
    expect(run().error).toContain('No SIM');
  });

  test('waits for the agent where the phone cannot tell, and can be stopped', async () => {
    smsSender.send.mockResolvedValue('Unknown');
    await run().sendAll();
    await answer(true);
    expect(states()).toEqual(['Queued', 'Sent', 'Unconfirmed']);
    run().stop();
    await answer(true);
    expect(states()).toEqual(['Queued', 'Sent', 'Sent']);
  });
});
