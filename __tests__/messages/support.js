import { wordMessage } from '@/rules/messages/messages';
import { bundledWording } from '@/rules/messages/wordings';
import { UNSAID_FACTS } from '@/rules/policies/facts';
import { LANGUAGES } from '@/types/language-types';
import { TODAY } from '../support/book';

export const AGENT = {
  name: 'Sample Agent',
  signature: '90000 00000',
  language: 'en',
  acceptedLanguages: LANGUAGES,
  howToPay: 'UPI sample@bank',
};

/** Monthly, two installments behind and past grace. */
export const policyWith = (change = {}) => ({
  ...UNSAID_FACTS,
  policyNo: '200000001',
  holderName: 'Asha Rao',
  dob: 19800229,
  planNo: 714,
  term: 20,
  ppt: 20,
  mode: 'MLY',
  installmentPremium: 1015_50,
  doc: 20200131,
  fup: 20261130,
  statedFup: change.fup === undefined ? 20261130 : change.fup,
  maturityDate: 20400131,
  status: 'InForce',
  ...change,
});

/** `own` is the agent's English wording, by phrase. */
export const contextWith = ({ own = {}, ...profile } = {}) => ({
  profile: { ...AGENT, ...profile },
  templates: { en: own },
  today: TODAY,
});

export const textOf = (occasion, settings) => wordMessage(occasion, contextWith(settings)).text;

export const dueText = (change, settings) =>
  textOf({ kind: 'Due', policy: policyWith(change) }, settings);

/** Every number of a text or a page, sorted. A date counts as one, with its month as a number. */
export function figuresOf(said, language) {
  const months = bundledWording(language).months.split(' ');
  const date = new RegExp(
    `(\\d\\d)\\s(${months.join('|')})(?![\\p{L}\\p{M}])(?:\\s(\\d{4}))?`,
    'gu'
  );
  const text = said
    .replace(/<style>[^]*<\/style>|<[^>]*>|&#\d+;/g, ' ')
    .replace(date, (_, day, month, year = '') => `${day}/${months.indexOf(month) + 1}/${year}`);
  return text.match(/₹?\d(?:[\d,./]*\d)?/g).sort();
}
