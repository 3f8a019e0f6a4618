import fc from 'fast-check';
import { dueOf } from '@/rules/due/dues';
import { wordNotice } from '@/rules/messages/due-notice';
import { noticePaper } from '@/rules/messages/due-notice-paper';
import { canMessage, wordMessage } from '@/rules/messages/messages';
import { smsSize } from '@/rules/messages/sms';
import { templateProblem } from '@/rules/messages/templates';
import { bundledWording } from '@/rules/messages/wordings';
import { en } from '@/rules/messages/wordings/en';
import { statusOn } from '@/rules/policies/status';
import { dueNoticeReport } from '@/services/messages/due-notice-document';
import { LANGUAGES } from '@/types/language-types';
import { PAYERS } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { anyDay, anyPolicy } from '../support/arbitraries';
import { TODAY } from '../support/book';
import { contextWith, figuresOf, policyWith } from './support';

const SCRIPTS = {
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  bn: 'Bengali',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
};

const placeholders = (text) => (text.match(/\{\w+\}|\d+/g) ?? []).sort();

test.each(Object.entries(SCRIPTS))('%s has every phrase, in %s alone', (language, script) => {
  const wording = bundledWording(language);
  const foreign = new RegExp(`[^\\p{Script=${script}} -@\\n।₹]|(?![0-9])\\p{Nd}`, 'u');
  expect(Object.keys(wording)).toEqual(Object.keys(en));
  for (const [phrase, text] of Object.entries(wording)) {
    expect([phrase, placeholders(text)]).toEqual([phrase, placeholders(en[phrase])]);
    expect(text.replace(/\{\w+\}|SMS/g, '')).not.toMatch(foreign);
    expect(templateProblem(phrase, text)).toBeNull();
  }
});

const anyHeld = fc
  .tuple(anyPolicy, fc.constantFrom(...PAYERS))
  .map(([facts, paidBy]) => ({ ...facts, paidBy, holderName: 'ASHA RAO', id: facts.policyNo }))
  .map((policy) => ({ ...policy, status: statusOn(policy, TODAY), commission: 7654321 }));

test('every language gives the same amounts, dates and numbers, and no commission', () => {
  const kinds = fc.constantFrom('Due', 'Thanks', 'Maturity', 'Benefit', 'Birthday', 'Enquiry');
  fc.assert(
    fc.property(kinds, anyHeld, anyDay(2026, 2027), (kind, policy, eventDate) => {
      fc.pre(canMessage(kind, policy, TODAY));
      const occasion = { kind, policy, eventDate, paid: [eventDate], number: '5', enquiry: 'Q' };
      const [english, ...others] = LANGUAGES.map((language) =>
        wordMessage(occasion, contextWith(), language)
      );
      for (const { text, language } of others) {
        expect(figuresOf(text, language)).toEqual(figuresOf(english.text, 'en'));
        expect(text).not.toMatch(/[{}]|undefined|NaN/);
      }
      const premiums = kind === 'Due' && policy.status === 'InForce' ? dueOf(policy, TODAY) : null;
      const amounts = premiums
        ? [...premiums.dates.map(() => policy.installmentPremium), premiums.total]
        : kind === 'Thanks'
          ? [policy.installmentPremium]
          : [];
      expect(english.text.match(/₹[\d,]+\.\d\d/g) ?? []).toEqual(
        amounts.map((a) => formatMoney(a))
      );
      expect(smsSize(english.sms).isPlain).toBe(true);
    }),
    { numRuns: 200 }
  );
});

test('so do a family’s message and PDF', () => {
  const owing = anyHeld.filter(({ status, fup }) => status === 'InForce' && fup !== null);
  fc.assert(
    fc.property(fc.array(owing, { minLength: 1, maxLength: 3 }), ([policy, ...family]) => {
      const [english, ...others] = LANGUAGES.map((language) => {
        const choice = { language, familyIds: family.map(({ id }) => id) };
        const worded = wordNotice({ ...contextWith(), policy, family }, choice);
        const said = worded.message.text + dueNoticeReport(noticePaper(worded));
        expect(said).not.toMatch(/commission|76,543/i);
        return figuresOf(said, language);
      });
      others.forEach((figures) => expect(figures).toEqual(english));
    }),
    { numRuns: 40 }
  );
});

test.each([
  ['ta', 'hi', ['ta', 'hi'], 'ta'],
  [null, 'hi', ['ta', 'hi'], 'hi'],
  ['en', 'hi', ['hi'], 'en'],
  ['ta', 'hi', ['hi'], 'hi'],
  ['ta', 'hi', [], 'en'],
])(
  'a client of %s, with an agent of %s who accepted %j, gets %s',
  (own, language, acceptedLanguages, used) => {
    const message = wordMessage(
      { kind: 'Due', policy: policyWith({ language: own }) },
      contextWith({ language, acceptedLanguages })
    );
    expect(message.language).toBe(used);
    expect(message.sms).toContain(bundledWording(used).howToPay);
    expect(message.sms.includes('₹')).toBe(used !== 'en');
  }
);

test('a language’s file is not run until it is used', () => {
  jest.isolateModules(() => {
    const loading = jest.fn(() => ({ kn: en }));
    jest.doMock('@/rules/messages/wordings/kn', loading);
    const { voiceOf } = require('@/rules/messages/voice');
    voiceOf('hi');
    expect(loading).not.toHaveBeenCalled();
    voiceOf('kn');
    expect(loading).toHaveBeenCalled();
  });
});
