import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import { changeBook } from '@/db/connection';
import { dueLetter } from '@/rules/due/due-letter';
import { setClientLanguage, setClientPhone } from '@/services/clients/client-service';
import { composeThanks } from '@/services/due/due-notice-service';
import { addNote, listHistory, loadLetter, unsend } from '@/services/messages/activity-service';
import { sendAutoSms, sendFile, sendText, settleMessage } from '@/services/messages/send-service';
import { markPaid, undoPayment } from '@/services/policies/payment-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { saveProfile } from '@/services/settings/profile-service';
import { TODAY } from '../support/book';
import { bookOf, dueOn, dues, quoteOf, round, sendQuote, setDay } from './support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));

const ASHA = { 'Holder Name': 'Asha Rao', Phone: '9000012345' };

let policy, second, shown;
beforeEach(async () => {
  jest.resetAllMocks();
  setDay(TODAY);
  [policy, second] = await bookOf([
    dueOn('07/11/2026', { ...ASHA, Mode: 'MLY', Premium: 200 }),
    dueOn('10/01/2027', { ...ASHA, Premium: 1000 }),
  ]);
  shown = await quoteOf(policy);
});

const history = (policyNo = null) => listHistory({ clientId: policy.clientId, policyNo }, 20);
const isOffered = async () => (await round({ search: policy.policyNo })).notice !== null;

test.each([
  ['a payment', () => markPaid(policy.id, policy.fup, 1, TODAY), TODAY],
  ['a new phone number', () => setClientPhone(policy.clientId, '+919000099999'), TODAY],
  ['its deletion', () => deletePolicy(policy.id), TODAY],
  ['a midnight that adds an installment', async () => {}, TODAY + 1],
])('a quote on screen cannot go after %s', async (_name, change, day) => {
  await change();
  await expect(sendQuote(shown, 'WhatsApp', day)).rejects.toThrow('has just changed');
  expect(openURL).not.toHaveBeenCalled();
  expect(await history()).toEqual([]);
});

test('the record is there before the other app opens', async () => {
  let wasOffered;
  openURL.mockImplementation(async () => (wasOffered = await isOffered()));
  await sendQuote(shown);
  expect(wasOffered).toBe(false);
  expect(openURL.mock.calls).toEqual([
    [`whatsapp://send?phone=919000012345&text=${encodeURIComponent(shown.message.text)}`],
  ]);
});

test('nothing opens when the record cannot be written', async () => {
  await changeBook((db) =>
    db.run(
      "create trigger full before insert on activity begin select raise(fail, 'disk is full'); end"
    )
  );
  await expect(sendQuote(shown)).rejects.toThrow();
  expect(openURL).not.toHaveBeenCalled();
});

test('a hand-over that fails or is cancelled leaves no record', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(sendQuote(shown)).rejects.toThrow('WhatsApp is not on this phone. Try Other apps');
  sendSMSAsync.mockResolvedValue({ result: 'cancelled' });
  expect(await sendQuote(shown, 'SMS')).toBeNull();
  expect(sendSMSAsync.mock.calls).toEqual([['+919000012345', shown.message.sms]]);
  const noRoom = () => Promise.reject(new Error('No room'));
  await expect(sendFile('PDF', noRoom, async () => dueLetter(shown).about)).rejects.toThrow(
    'No room'
  );
  expect(await history()).toEqual([]);
});

test('nothing opens without a number or a message', async () => {
  const send = (channel, change) => sendText(channel, { ...shown.message, ...change }, jest.fn());
  await expect(send('WhatsApp', { phone: null })).rejects.toThrow('no phone');
  await expect(send('Email', { text: ' ' })).rejects.toThrow('empty');
  expect(openURL).not.toHaveBeenCalled();
});

test.each(['Copy', 'Email'])(
  '%s with no address counts once the agent says so',
  async (channel) => {
    setStringAsync.mockResolvedValue(true);
    const { ids, delivery } = await sendQuote(shown, channel);
    expect([delivery, await isOffered()]).toEqual(['Unconfirmed', true]);
    await settleMessage(ids, true);
    expect(await isOffered()).toBe(false);
  }
);

test('an auto-SMS shows on Premium Due, and only its failures outlast a no', async () => {
  const take = async () => ({
    about: dueLetter(shown).about[0],
    phone: policy.phone,
    body: 'Hello',
  });
  sendSMSAsync.mockRejectedValueOnce(new Error('No SIM'));
  await expect(sendAutoSms(take)).rejects.toThrow('No SIM');
  sendSMSAsync.mockResolvedValueOnce({ result: 'cancelled' });
  await sendAutoSms(take);
  expect(await history()).toMatchObject([{ delivery: 'Failed' }]);
  expect(await isOffered()).toBe(true);
  sendSMSAsync.mockResolvedValueOnce({ result: 'unknown' });
  await sendAutoSms(take);
  expect(await isOffered()).toBe(false);
  const [row] = (await dues({ search: policy.policyNo })).listing.firstPage;
  expect(row.policy.lastSent).toMatchObject({ isAutoSms: true, delivery: 'Unconfirmed' });
});

test('a joined quote is one line of the client’s history, and is taken back as one', async () => {
  await addNote({ clientId: policy.clientId, policyNo: null }, ' Ring after six ');
  await sendQuote(await quoteOf(policy, [second.id]));
  const note = { kind: 'Note', note: 'Ring after six' };
  expect(await history()).toMatchObject([{ policies: 2, amount: 1400_00 }, note]);
  const ofSecond = await history(second.policyNo);
  expect(ofSecond).toMatchObject([{ policies: 1, amount: 1000_00 }, note]);
  await unsend(ofSecond[0]);
  expect(await history()).toMatchObject([note]);
});

test('a client’s language holds for all their policies', async () => {
  await saveProfile({ acceptedLanguages: ['hi'] });
  await setClientLanguage(policy.clientId, 'hi');
  expect((await quoteOf(second)).language).toBe('hi');
});

test('a thank-you names what was paid, for as long as the payment stands', async () => {
  const payment = await markPaid(policy.id, policy.fup, 2, TODAY);
  const { letter } = await loadLetter(composeThanks, payment, TODAY);
  expect(letter.message.text).toContain('₹400.00');
  expect(letter.about).toMatchObject([{ event: 'Thanks', amount: 400_00 }]);
  await undoPayment(payment);
  expect(await loadLetter(composeThanks, payment, TODAY)).toBeNull();
});
