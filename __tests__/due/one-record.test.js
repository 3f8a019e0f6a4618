import { openURL } from 'expo-linking';
import { sendSMSAsync } from 'expo-sms';
import fc from 'fast-check';
import { connect } from '@/db/connection';
import { canBeChased, takesPremiums } from '@/rules/due/dues';
import { joinedByDefault } from '@/rules/due/holds';
import { wordNotice } from '@/rules/messages/due-notice';
import { keyOf } from '@/rules/reminders/reminders';
import {
  setClientLanguage,
  setClientPhone,
  setFamilyMessage,
} from '@/services/clients/client-service';
import { loadDueNotice } from '@/services/due/due-notice-service';
import { recordPromise } from '@/services/due/outcome-service';
import { previewUndo, undoLastSync } from '@/services/import/undo-service';
import { addNote, listHistory, loadLetter } from '@/services/messages/activity-service';
import { confirmLetter, sendText, settleMessage } from '@/services/messages/send-service';
import { loadUndoablePayment, markPaid, undoPayment } from '@/services/policies/payment-service';
import { deletePolicy, saveNotes } from '@/services/policies/policy-service';
import { composeReminder } from '@/services/reminders/letter-service';
import { listOutbox, sendQueuedSms } from '@/services/reminders/outbox-service';
import { listReminders } from '@/services/reminders/reminder-service';
import { saveProfile } from '@/services/settings/profile-service';
import { addDays, daysBetween } from '@/utils/days';
import { makeBackup, restore } from '../backup/support';
import { allPolicies, csvOf, freshBook, importFile, TODAY } from '../support/book';
import { AGENT, dueOn, round, sendQuote, setDay } from './support';

// An agent does anything, in any order. Beside the app, the test keeps its own account of what went
// out and what was typed, and holds every list that offers a message against it.

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: async () => true, sendSMSAsync: jest.fn() }));
jest.mock('@/device/network', () => ({ isOnline: async () => true }));

const ASHA = { 'Holder Name': 'Asha Rao', DOB: '06/01/1980', Phone: '9000011111' };
const ROWS = [
  dueOn('10/01/2027', ASHA),
  dueOn('05/11/2026', { ...ASHA, Mode: 'MLY' }),
  dueOn('08/01/2027', { 'Holder Name': 'Ravi Rao', Phone: ASHA.Phone, Mode: 'QLY' }),
  dueOn('20/12/2026', { 'Holder Name': 'Meena Iyer', DOB: '09/01/1975' }),
  dueOn('06/01/2027', { 'Holder Name': 'Joseph Thomas' }),
  dueOn('20/12/2026', { 'Holder Name': 'Imran Khan', Phone: '9000022222', Mode: 'NACH' }),
  dueOn('08/07/2026', { 'Holder Name': 'Gita Das', Phone: '9000033333' }),
  { 'Holder Name': 'Om Shah', Phone: '9000044444', DOC: '15/01/2007', FUP: '15/01/2027' },
].map((row, index) => ({ ...row, 'Policy No': String(200000001 + index) }));

/** The same book a month on, in which two have paid and a phone is another. */
const LATER = ROWS.map((row, index) => ({
  ...row,
  ...{ 1: { FUP: '05/12/2026' }, 2: { FUP: '08/04/2027' }, 6: { Phone: '9000055555' } }[index],
}));
const FILES = [ROWS, LATER, ROWS.slice(1, 5)].map(csvOf);

const eventKey = (kind, policy) =>
  `${kind} ${kind === 'Birthday' ? policy.holderName : policy.policyNo}`;

/** What the other app does: opens, cannot open, is backed out of, or outlives this one. */
const FATES = ['opens', 'opens', 'opens', 'fails', 'cancelled', 'closes the app'];

/** Sends with that fate, and answers whether the message may have reached its client. */
function sendWith(fate, send) {
  return new Promise((resolve, reject) => {
    let hasOpened = false;
    const otherApp = async () => {
      hasOpened = true;
      if (fate === 'fails') throw new Error('No such app');
      if (fate === 'closes the app') return new Promise(() => resolve(true));
      return { result: fate === 'cancelled' ? 'cancelled' : 'unknown' };
    };
    openURL.mockImplementation(otherApp);
    sendSMSAsync.mockImplementation(otherApp);
    send(fate === 'cancelled' ? 'SMS' : 'WhatsApp').then(
      () => resolve(hasOpened && fate === 'opens'),
      (error) => (hasOpened ? resolve(false) : reject(error))
    );
  });
}

class Agent {
  today = TODAY;
  /** The day on which each event last went out. */
  went = new Map();
  promised = new Set();
  paid = new Set();
  /** By holder, and by policy number. */
  typed = { phone: {}, language: {}, notes: {} };
  history = [];

  async start() {
    setDay(TODAY);
    this.driver = await freshBook();
    await saveProfile({ ...AGENT, autoSms: true, acceptedLanguages: ['hi'] });
    await importFile(FILES[0]);
  }

  async send(fate, keys, send) {
    if (await sendWith(fate, send)) for (const key of keys) this.went.set(key, this.today);
  }

  async sendNotice(fate, notice, isRound) {
    if (!notice?.policy.phone) return;
    const worded = wordNotice(notice, { familyIds: joinedByDefault(notice, isRound) });
    const keys = worded.policies.map((policy) => eventKey('Due', policy));
    await this.send(fate, keys, (channel) => sendQuote(worded, channel));
  }

  outbox = (list) => listOutbox({ list, search: '' }, this.today, this.today);

  /** Every event that the app would send without being asked for that one. */
  async offers(book) {
    const offers = [];
    for (const list of ['Queued', 'NoPhone']) {
      const { firstPage } = (await this.outbox(list)).listing;
      offers.push(...firstPage.map(({ kind, policy }) => [eventKey(kind, policy), 'the outbox']));
    }
    for (const { policyNo, status } of book.filter(canBeChased)) {
      const list = status === 'Lapsed' ? 'Lapsed' : 'Due';
      const { notice } = await round({ list, search: policyNo }, this.today);
      if (!notice) continue;
      const { policies } = wordNotice(notice, { familyIds: joinedByDefault(notice, true) });
      offers.push(...policies.map((policy) => [eventKey('Due', policy), 'a round']));
    }
    return offers;
  }

  async check() {
    const book = await allPolicies(this.today);
    const offers = await this.offers(book);
    const isRecent = (key) =>
      this.went.has(key) && daysBetween(this.went.get(key), this.today) <= 7;
    expect(offers.filter(([key]) => isRecent(key))).toEqual([]);

    for (const policy of book) {
      const { holderName, policyNo, fup, paidBy } = policy;
      const key = eventKey('Due', policy);
      const isOwed = takesPremiums(policy) && fup <= this.today && paidBy === 'self';
      if (isOwed && !isRecent(key) && !this.promised.has(holderName) && !this.paid.has(policyNo)) {
        expect(offers).toContainEqual([key, 'a round']);
      }
      const { phone, language, notes } = this.typed;
      expect(policy).toMatchObject({
        ...(holderName in phone && { phone: phone[holderName] }),
        ...(holderName in language && { language: language[holderName] }),
        ...(policyNo in notes && { notes: notes[policyNo] }),
      });
      const written = this.history.filter((entry) => entry.policyNo === policyNo);
      if (written.length === 0) continue;
      const shown = (await listHistory(policy, 99)).map(({ note }) => note);
      expect(shown).toEqual(expect.arrayContaining(written.map(({ note }) => note)));
    }
  }
}

/** Each takes the agent, a policy of the book (if it has any), a small number and a fate. */
const DEEDS = {
  async quote(agent, policy, _n, fate) {
    if (!policy || !canBeChased(policy)) return;
    await agent.sendNotice(fate, await loadDueNotice(policy.id, agent.today), false);
  },
  async round(agent, _policy, n, fate) {
    const view = [{}, {}, { segment: 'InGrace' }, { search: 'rao' }, { list: 'Lapsed' }][n % 5];
    await agent.sendNotice(fate, (await round(view, agent.today)).notice, true);
  },
  async outbox(agent, _policy, n, fate) {
    const { unconfirmed, listing } = await agent.outbox('Queued');
    if (unconfirmed) await settleMessage([unconfirmed.id], true);
    const next = listing.firstPage[n % listing.count];
    if (!next) return;
    const send = () => sendQueuedSms(new Date(), { only: keyOf(next) });
    await agent.send(fate, [eventKey(next.kind, next.policy)], send);
  },
  async forward(agent, _policy, n, fate) {
    const list = ['BirthdaysToday', 'BirthdaysUpcoming', 'Upcoming', 'Overdue'][n % 4];
    const view = { list, topic: 'Money coming', search: '' };
    const [row] = (await listReminders(view, agent.today)).listing.firstPage;
    if (!row?.policy.phone) return;
    const { letter } = await loadLetter(composeReminder, keyOf(row), agent.today);
    const confirm = confirmLetter(letter, (db) => composeReminder(db, keyOf(row), agent.today));
    const send = (channel) => sendText(channel, letter.message, confirm);
    await agent.send(fate, [eventKey(row.kind, row.policy)], send);
  },
  sync: (agent, _policy, n) => importFile(FILES[n % 3], agent.today, n > 5),
  async undoSync(agent) {
    if (await previewUndo(agent.today).catch(() => null)) await undoLastSync();
  },
  async pay(agent, policy) {
    if (!policy || !takesPremiums(policy)) return;
    await markPaid(policy.id, policy.fup, 1, agent.today);
    agent.paid.add(policy.policyNo);
  },
  async undoPay(_agent, policy) {
    const payment = policy && (await loadUndoablePayment(policy.id));
    if (payment) await undoPayment(payment);
  },
  async promise(agent, policy, n) {
    if (!policy || !canBeChased(policy)) return;
    await recordPromise(policy.id, addDays(agent.today, n));
    agent.promised.add(policy.holderName);
  },
  async remove(agent, policy) {
    if (!policy) return;
    await deletePolicy(policy.id);
    delete agent.typed.notes[policy.policyNo];
  },
  async type(agent, policy, n) {
    if (!policy) return;
    const { id, clientId, policyNo, holderName } = policy;
    const { phone, language, notes } = agent.typed;
    const note = `Note ${agent.history.length} ${n}`;
    await [
      () => setClientPhone(clientId, (phone[holderName] = `+91900009999${n}`)),
      () => setClientPhone(clientId, (phone[holderName] = null)),
      () => setClientLanguage(clientId, (language[holderName] = 'hi')),
      () => saveNotes(id, (notes[policyNo] = note)),
      () => agent.history.push({ policyNo, note }) && addNote({ clientId, policyNo }, note),
    ][n % 5]();
  },
  family: (_agent, policy, n) => policy && setFamilyMessage(policy.clientId, n > 1),
  wait: (agent, _policy, n) => setDay((agent.today = addDays(agent.today, 1 + (n % 5)))),
  restart: (agent) => connect(agent.driver),
  /** Restoring an older book is the agent's own way back to older details, but not to older records. */
  async backUpOrRestore(agent) {
    if (!agent.backup) {
      agent.backup = { bytes: await makeBackup(), typed: JSON.stringify(agent.typed) };
      return;
    }
    await restore(agent.backup.bytes);
    agent.typed = JSON.parse(agent.backup.typed);
  },
};

const anyDeed = fc.tuple(
  fc.constantFrom(...Object.keys(DEEDS), 'round', 'outbox', 'type', 'sync'),
  fc.nat(ROWS.length - 1),
  fc.nat(9),
  fc.constantFrom(...FATES)
);

test(
  'no event is offered twice within 7 days, and nothing typed is lost',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(anyDeed, { maxLength: 25, size: 'max' }), async (deeds) => {
        const agent = new Agent();
        await agent.start();
        for (const [name, place, n, fate] of deeds) {
          const book = await allPolicies(agent.today);
          await DEEDS[name](agent, book[place % book.length], n, fate);
          await agent.check();
        }
      }),
      { numRuns: 12 }
    ),
  600_000
);
