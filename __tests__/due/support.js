import { dueLetter } from '@/rules/due/due-letter';
import { joinedByDefault } from '@/rules/due/holds';
import { wholeList } from '@/rules/due/views';
import { wordNotice } from '@/rules/messages/due-notice';
import { composeDue, loadDueNotice } from '@/services/due/due-notice-service';
import { listDues } from '@/services/due/due-service';
import { loadRound } from '@/services/due/round-service';
import { confirmLetter, sendText } from '@/services/messages/send-service';
import { saveProfile } from '@/services/settings/profile-service';
import { toDate } from '@/utils/days';
import { allPolicies, csvOf, freshBook, importFile, TODAY } from '../support/book';

export const AGENT = {
  agentCode: 'A1',
  name: 'Sample Agent',
  signature: '90000 00000',
  language: 'en',
};
export const ALL = wholeList('Due');

/** Columns for a policy in its eighth year whose FUP, written dd/mm/yyyy, is also a due date. */
export const dueOn = (FUP, more) => ({
  FUP,
  DOC: FUP.replace(/\d{4}$/, (year) => year - 7),
  ...more,
});

/** A fresh book of these rows. Returns its policies in the order of the rows. */
export async function bookOf(rows) {
  await freshBook();
  await saveProfile(AGENT);
  await importFile(csvOf(rows));
  return (await allPolicies()).sort((a, b) => a.policyNo - b.policyNo);
}

/** Sets the phone's clock to noon on a day. Timers stay real. */
export function setDay(day) {
  const real = [
    'nextTick',
    'queueMicrotask',
    'setImmediate',
    'setTimeout',
    'clearTimeout',
    'performance',
  ];
  jest.useFakeTimers({ now: toDate(day), doNotFake: real });
}

export const dues = (view, today = TODAY) => listDues({ ...ALL, ...view }, today, 15);

/** The holders of a view, in its order. */
export async function namesIn(view, today) {
  const { listing } = await dues(view, today);
  return (await listing.read(0, listing.count)).map(({ policy }) => policy.holderName);
}

export const round = (view, today = TODAY) => loadRound({ ...ALL, ...view }, null, today, 15);

export const quoteOf = async ({ id }, familyIds = [], today = TODAY) =>
  wordNotice(await loadDueNotice(id, today), { familyIds });

/** Sends a quote as the sheet does. `today` is the day on which the button is tapped. */
export function sendQuote(worded, channel = 'WhatsApp', today = worded.today) {
  const [policyId, ...familyIds] = worded.policies.map(({ id }) => id);
  const confirm = confirmLetter(dueLetter(worded), (db) =>
    composeDue(db, { policyId, familyIds }, today)
  );
  return sendText(channel, worded.message, confirm);
}

/** One tap in a round: sends to whoever is next. Returns that quote, or null at the end. */
export async function sendNext(view, today = TODAY, channel = 'WhatsApp') {
  const { notice } = await round(view, today);
  const worded = notice && wordNotice(notice, { familyIds: joinedByDefault(notice, true) });
  if (worded) await sendQuote(worded, channel);
  return worded;
}
