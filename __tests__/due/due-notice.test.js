import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import { noticePaper } from '@/rules/messages/due-notice-paper';
import { dueNoticeReport } from '@/services/due/due-document-service';
import {
  confirmNotice,
  listShares,
  loadDueNotice,
  recordShare,
  savePhone,
} from '@/services/due/due-notice-service';
import { handOver } from '@/services/messages/channel-service';
import { markPaid } from '@/services/policies/payment-service';
import { deletePolicy } from '@/services/policies/policy-service';
import { TODAY } from '../support/book';
import { ALONE, bookOf, dueOn, quoteOf } from './support';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));

const Phone = '9000012345';

describe('a family quote', () => {
  const FAMILY = [
    dueOn('10/01/2027', { Phone, Premium: 1000 }),
    dueOn('01/12/2026', { Phone, Premium: 200, Mode: 'MLY' }),
    dueOn('10/03/2027', { Phone }),
    dueOn('10/03/2026', { Phone }),
    dueOn('10/01/2027', { Phone: '9000099999' }),
    dueOn('10/01/2027'),
    dueOn('10/01/2027'),
  ];

  test('is offered only among due policies with the same number', async () => {
    const book = await bookOf(FAMILY);
    const offered = async ({ id }) =>
      (await loadDueNotice(id, TODAY)).family.map(({ holderName }) => holderName);
    expect(await offered(book[0])).toEqual(['Client 02']);
    for (const alone of book.slice(3)) expect(await offered(alone)).toEqual([]);
  });

  test('has one total, and is recorded on each policy with its own amount', async () => {
    const book = await bookOf(FAMILY);
    expect((await quoteOf(book[0])).message.text).not.toContain('Client 02');
    const quote = await quoteOf(book[0], { language: 'en', familyIds: book.map(({ id }) => id) });
    expect(quote.message.text).toContain('Total for all policies: ₹1,400.00');
    expect(dueNoticeReport(noticePaper(quote))).toContain('₹1,400.00');
    await recordShare(quote, 'PDF');
    expect(await listShares(book[1].id)).toMatchObject([{ channel: 'PDF', amount: 400_00 }]);
    expect(await listShares(book[2].id)).toEqual([]);
  });

  test('holds eight policies and counts the rest', async () => {
    const [{ id }] = await bookOf(Array(11).fill(FAMILY[0]));
    const { family, familyLeftOut } = await loadDueNotice(id, TODAY);
    expect([family.length, familyLeftOut]).toEqual([7, 3]);
  });
});

test.each([
  ['a payment', (policy) => markPaid(policy.id, policy.fup, 1, TODAY), TODAY],
  ['a new phone number', (policy) => savePhone(policy.id, '9000099999'), TODAY],
  ['its deletion', (policy) => deletePolicy(policy.id), TODAY],
  ['a midnight that adds an installment', async () => {}, TODAY + 1],
])('a quote on screen cannot go after %s', async (_name, change, day) => {
  const [policy] = await bookOf([dueOn('07/11/2026', { Phone, Mode: 'MLY' })]);
  const shown = await quoteOf(policy);
  await confirmNotice(shown, ALONE, TODAY);
  await change(policy);
  await expect(confirmNotice(shown, ALONE, day)).rejects.toThrow('has just changed');
});

describe('on a phone', () => {
  const MESSAGE = {
    text: 'A & B #1 + ₹5\nरमेश',
    sms: 'A & B #1 + Rs.5\nरमेश',
    subject: 'Due & owed',
    phone: '+919000012345',
    email: 'a+b@example.com',
  };
  beforeEach(() => jest.resetAllMocks());

  test('WhatsApp opens on the client’s chat, or says that it is missing', async () => {
    await handOver('WhatsApp', MESSAGE);
    expect(openURL.mock.calls).toEqual([
      [`whatsapp://send?phone=919000012345&text=${encodeURIComponent(MESSAGE.text)}`],
    ]);
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await expect(handOver('WhatsApp', MESSAGE)).rejects.toThrow('WhatsApp is not on this phone');
  });

  test('an SMS that the agent cancels does not count as shared', async () => {
    sendSMSAsync.mockResolvedValue({ result: 'cancelled' });
    expect(await handOver('SMS', MESSAGE)).toBe(false);
    expect(sendSMSAsync.mock.calls).toEqual([[MESSAGE.phone, MESSAGE.sms]]);
  });

  test('nothing opens without a number or a message', async () => {
    await expect(handOver('WhatsApp', { ...MESSAGE, phone: null })).rejects.toThrow('no phone');
    await expect(handOver('Email', { ...MESSAGE, text: ' ' })).rejects.toThrow('empty');
    expect(openURL).not.toHaveBeenCalled();
  });
});
