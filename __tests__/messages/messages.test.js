import fc from 'fast-check';
import { readBook } from '@/db/connection';
import { takesPremiums } from '@/rules/due/dues';
import { composeMessage } from '@/rules/messages/messages';
import { smsSize } from '@/rules/messages/sms';
import { previewTemplate } from '@/rules/messages/template-preview';
import { templateProblem } from '@/rules/messages/templates';
import { BUNDLED_TEMPLATES, WORDING } from '@/rules/messages/wording';
import { statusOn } from '@/rules/policies/status';
import { readTemplates, saveTemplate } from '@/services/messages/template-service';
import { DUE_STAGES } from '@/types/due-types';
import { MESSAGE_KINDS } from '@/types/message-types';
import { AGENT, CONTEXT } from '../due/support';
import { anyPolicy } from '../support/arbitraries';
import { dump, freshBook, TODAY } from '../support/book';

const POLICY = {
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
  maturityDate: 20400131,
  statedStatus: null,
};

const due = (change, context, channel = 'text') =>
  composeMessage('Due', { ...POLICY, ...change }, { ...CONTEXT, ...context }, channel);
const withDue = (Due) => ({ templates: { en: { Due } } });

test('a quote lists each unpaid installment, the total and the end of grace', () => {
  expect(due({}, {}, 'sms')).toBe(`Dear Asha Rao,
A reminder of the premium on your policy 200000001, due 30 Nov 2026.
Plan 714/20, Monthly
30 Nov 2026: Rs.1,015.50
31 Dec 2026: Rs.1,015.50
Total: Rs.2,031.00
The last day of grace was 15 Dec 2026. A late fee applies and your cover may be affected, so please pay soon.
Thank you,
Sample Agent
90000 00000`);
});

test.each([
  [20270107, 'Please pay by the due date. The last day of grace is 22 Jan 2027.'],
  [20270106, 'It is due today. The last day of grace is 21 Jan 2027.'],
  [
    20261222,
    'It is overdue. Please pay by 06 Jan 2027, the last day of grace, to avoid a late fee.',
  ],
])('the wording fits FUP %i', (fup, sentence) => {
  expect(due({ fup })).toContain(`\nTotal: ₹1,015.50\n${sentence}\n`);
});

test('Hindi has Hindi months and keeps the rupee sign in an SMS', () => {
  const text = due({}, { profile: { ...AGENT, language: 'hi' } }, 'sms');
  expect(text).toContain('प्लान 714/20, मासिक\n30 नवंबर 2026: ₹1,015.50\n31 दिसंबर 2026');
  expect(text.replace(/Asha Rao|Sample Agent/g, '')).not.toMatch(/[a-z{}]/i);
});

test('only the due message of a policy in force has an amount, and English fits the SMS alphabet', () =>
  fc.assert(
    fc.property(anyPolicy, fc.constantFrom(...MESSAGE_KINDS), (facts, kind) => {
      const policy = { ...facts, holderName: 'Asha Rao' };
      const status = statusOn(policy, TODAY);
      const compose = () => composeMessage(kind, policy, CONTEXT, 'sms');
      if (kind === 'Due' && !takesPremiums({ ...policy, status })) {
        return void expect(compose).toThrow('no premium to quote');
      }
      expect(/\d\.\d\d/.test(compose())).toBe(kind === 'Due' && status === 'InForce');
      expect(/revive/.test(compose())).toBe(kind === 'Due' && status === 'Lapsed');
      expect(smsSize(compose()).isPlain).toBe(true);
    }),
    { numRuns: 300 }
  ));

test('a name and a signature arrive as typed', () => {
  const typed = fc.oneof(
    fc.constantFrom('{amount}', '$& $1 $$', '<b>A</b> & #1 +', 'रमेश\nமுருகன்', '{signature}'),
    fc.string({ unit: 'grapheme' })
  );
  fc.assert(
    fc.property(typed, typed, (holderName, signature) => {
      const context = { ...withDue('{name}|{signature}'), profile: { ...AGENT, signature } };
      expect(due({ holderName, fup: TODAY }, context)).toBe(
        `${holderName}|Sample Agent\n${signature}`
      );
    })
  );
});

test.each([
  ['Pay {amount}.\n- {signature}', 'Pay ₹2,031.00.\nWARNING\n- Sample Agent\n90000 00000'],
  ['Pay {amount}. {signature}', 'Pay ₹2,031.00. Sample Agent\n90000 00000\nWARNING'],
  ['Pay {amount}.', 'Pay ₹2,031.00.\nWARNING'],
])('past grace, the template %j still warns', (template, wanted) => {
  const warning = WORDING.en.stages.PastGrace.replace('{date}', '15 Dec 2026');
  expect(due({}, withDue(template))).toBe(wanted.replace('WARNING', warning));
});

test('a sample policy’s message says so', () => {
  expect(due({ isSample: true })).toMatch(/^SAMPLE: this policy is invented\.\nDear/);
});

test.each([
  ['a'.repeat(160), 1, true],
  ['a'.repeat(161), 2, true],
  ['a'.repeat(307), 3, true],
  ['{'.repeat(81), 2, true],
  [`${'a'.repeat(152)}€${'a'.repeat(152)}`, 3, true],
  ['`', 1, false],
  [`₹${'a'.repeat(69)}`, 1, false],
  ['क'.repeat(71), 2, false],
  ['🎂'.repeat(67), 3, false],
])('SMS size, case %#', (text, parts, isPlain) => {
  expect(smsSize(text)).toEqual({ parts, isPlain });
});

describe('templates', () => {
  test.each([
    ['Due', 'Dear {nmae}', '{nmae} is not a placeholder'],
    ['Due', '{commission}', '{commission} is not a placeholder'],
    ['Due', '{constructor}', '{constructor} is not a placeholder'],
    ['Maturity', 'You get {amount}', '{amount} is not a placeholder of a maturity message'],
    ['Due', 'Dear {name', 'has no partner'],
    ['Birthday', ' \n', 'Write the message'],
    ['Due', 'a'.repeat(1001), 'at most 1000'],
  ])('a faulty %s template is refused, case %#', async (kind, body, why) => {
    const driver = await freshBook();
    await expect(saveTemplate(kind, 'en', body)).rejects.toThrow(why);
    expect(dump(driver).message_templates).toEqual([]);
  });

  test('the bundled ones pass their own check', () => {
    const all = Object.values(BUNDLED_TEMPLATES).flatMap(Object.entries);
    expect(all.map(([kind, body]) => templateProblem(kind, body))).toEqual(Array(6).fill(null));
  });

  test('an edit changes one template, and the bundled wording resets it', async () => {
    const driver = await freshBook();
    await saveTemplate('Birthday', 'hi', 'बधाई {name}');
    expect(await readBook(readTemplates)).toEqual({
      en: BUNDLED_TEMPLATES.en,
      hi: { ...BUNDLED_TEMPLATES.hi, Birthday: 'बधाई {name}' },
    });
    await saveTemplate('Birthday', 'hi', BUNDLED_TEMPLATES.hi.Birthday);
    expect(dump(driver).message_templates).toEqual([]);
  });

  test.each(DUE_STAGES)('the preview shows the case %s', (stage) => {
    const [start] = WORDING.en.stages[stage].split('{date}');
    expect(previewTemplate('Due', '{status}', stage, AGENT, TODAY)).toContain(start);
  });
});
