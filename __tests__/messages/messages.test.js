import fc from 'fast-check';
import { wordNotice } from '@/rules/messages/due-notice';
import { noticePaper } from '@/rules/messages/due-notice-paper';
import { canMessage, wordMessage } from '@/rules/messages/messages';
import { smsSize } from '@/rules/messages/sms';
import { en } from '@/rules/messages/wordings/en';
import { dueNoticeReport } from '@/services/messages/due-notice-document';
import { TODAY } from '../support/book';
import { contextWith, dueText, policyWith, textOf } from './support';

const SIGNED = 'Sample Agent\n90000 00000';
const LATE = en.selfPastGrace.replace('{date}', '15 Dec 2026');
const HOW = 'How to pay: UPI sample@bank';
const CHILD = { holderName: 'AARAV RAO(LA)', dob: 20200101 };

function noticeOf(changes, settings) {
  const [policy, ...family] = changes.map((change, index) =>
    policyWith({ id: `p${index}`, policyNo: `20000000${index + 1}`, ...change })
  );
  const worded = wordNotice(
    { ...contextWith(settings), policy, family },
    { familyIds: family.map(({ id }) => id) }
  );
  return { ...worded, text: worded.message.text, pdf: dueNoticeReport(noticePaper(worded)) };
}

describe('a due message', () => {
  test('names the plan, each unpaid installment, the total, the end of grace and how to pay', () => {
    const policy = policyWith({ holderName: 'ASHA RAO SO-GANESH' });
    expect(wordMessage({ kind: 'Due', policy }, contextWith()).sms).toBe(`Dear Asha Rao,
A reminder of the premium on policy 200000001, due 30 Nov 2026.
New Endowment (714/20), Monthly
30 Nov 2026: Rs.1,015.50
31 Dec 2026: Rs.1,015.50
Total: Rs.2,031.00
The last day of grace was 15 Dec 2026. A late fee applies and your cover may be affected, so please pay soon.
How to pay: UPI sample@bank
Please ignore this if you have already paid.
Thank you,
${SIGNED}`);
  });

  test.each([
    [20270107, 'Please pay by the due date. The last day of grace is 22 Jan 2027.'],
    [20270106, 'It is due today. The last day of grace is 21 Jan 2027.'],
    [
      20261222,
      'It is overdue. Please pay by 06 Jan 2027, the last day of grace, to avoid a late fee.',
    ],
  ])('fits FUP %i, and leaves no gap for an empty How to pay', (fup, sentence) => {
    expect(dueText({ fup }, { howToPay: '' })).toContain(`₹1,015.50\n${sentence}\nPlease ignore`);
  });

  test.each(['Rs. ', 'Rs', 'INR ', '₹', 'रु. '])('says the currency once after “%s”', (sign) => {
    expect(dueText({}, { own: { Due: `Pay ${sign}{amount} now` } })).toContain('Pay ₹2,031.00 now');
  });

  test('gives a plan with no known name by its number', () => {
    expect(dueText({ planNo: 999 })).toContain('\nPlan 999/20, Monthly\n');
  });

  test('goes to the payer, and names the life assured', () => {
    const { text, pdf } = noticeOf([{ ...CHILD, details: { Proposer: 'VIKRAM RAO' } }]);
    expect(text).toMatch(/^Dear Vikram Rao,\nLife assured: Aarav Rao\nA reminder/);
    expect(pdf).toMatch(/<h1>Vikram Rao<[^]*Life assured: Aarav Rao/);
    expect(dueText(CHILD)).toMatch(/^Dear parent of Aarav Rao,\nA reminder/);
    expect(noticeOf([CHILD, {}]).text).toMatch(/^Dear Asha Rao,/);
  });

  test.each([
    ['Pay {amount}.\n- {signature}', `Pay ₹2,031.00.\n@\n- ${SIGNED}`],
    ['Pay {amount}. {signature}', `Pay ₹2,031.00.\n@\n${SIGNED}`],
    ['Pay {amount} {signature}', `Pay ₹2,031.00\n@\n${SIGNED}`],
    ['Pay {amount}.', 'Pay ₹2,031.00.\n@'],
    [
      'Pay {amount}.\nThank you,\n{signature}\nRef {policyNo}',
      `Pay ₹2,031.00.\n@\nThank you,\n${SIGNED}\nRef 200000001`,
    ],
    ['Pay {amount} soon. Regards, R. Rao', 'Pay ₹2,031.00 soon.\n@\nRegards, R. Rao'],
    ['Pay {amount} soon.\nRegards,\nR. Rao', 'Pay ₹2,031.00 soon.\n@\nRegards,\nR. Rao'],
    [
      'Hi {name},\nCall me.\nRegards,\n{signature}',
      `Hi Asha Rao,\n@\nCall me.\nRegards,\n${SIGNED}`,
    ],
  ])('from the template %j still warns and says how to pay, above the signature', (Due, wanted) => {
    expect(dueText({}, { own: { Due } })).toBe(wanted.replace('@', `${LATE}\n${HOW}`));
  });

  test('does not repeat a way to pay that the template spells out', () => {
    const own = { Due: 'Send {amount} to UPI sample@bank' };
    expect(dueText({ fup: TODAY }, { own })).toBe('Send ₹1,015.50 to UPI sample@bank');
  });

  test('keeps a signature and a way to pay as typed', () => {
    const typed = fc.oneof(
      fc.constantFrom('{amount}', '$& $1 $$', '<b>A</b> & #1 +', 'रमेश\nமுருகன்', '{signature}'),
      fc.string({ unit: 'grapheme', minLength: 20 })
    );
    fc.assert(
      fc.property(typed, typed, (how, signature) => {
        const settings = {
          own: { Due: '[{howToPay}|{signature}]' },
          howToPay: `(${how})`,
          signature,
        };
        expect(dueText({ fup: TODAY }, settings)).toBe(
          `[How to pay: (${how})|Sample Agent\n${signature}]`
        );
      })
    );
  });

  test('says so for a sample policy', () => {
    expect(dueText({ isSample: true })).toMatch(/^SAMPLE: this policy is invented\.\nDear/);
  });
});

describe('a bank or salary payer', () => {
  const own = {
    Due: 'Please pay {amount}.',
    Family: 'Please pay {amount}. {details}',
    Revival: 'Kindly pay to revive.',
  };

  test.each([
    ['bank', 20270110, /will be collected from your bank account, so please keep enough balance/],
    ['bank', 20270101, /If it has not been collected yet.*keep enough balance/],
    ['bank', 20261130, /seems not to have been collected.*late fee applies/],
    ['salary', TODAY, /will be collected from your salary/],
    ['salary', 20270101, /If it has not been collected yet.*salary/],
    ['salary', 20261130, /seems not to have been collected from your salary/],
  ])('by %s with FUP %i is never asked to pay', (paidBy, fup, sentence) => {
    const policy = { paidBy, fup };
    const notices = [[policy], [policy, policy]].flatMap((policies) =>
      [{}, { own }, { own: { Collected: 'Hi {name}: {amount}' } }].map((settings) =>
        noticeOf(policies, settings)
      )
    );
    for (const said of notices.flatMap(({ text, pdf }) => [text, pdf])) {
      expect(said).toMatch(sentence);
      expect(said).not.toMatch(/please pay|how to pay|overdue|UPI/i);
    }
  });

  test('gets the standard revival invitation when the agent’s asks for payment', () => {
    expect(dueText({ fup: 20250131 }, { own })).toBe(own.Revival);
    expect(dueText({ fup: 20250131, paidBy: 'bank' }, { own })).toContain('revival quote');
  });

  test('is not asked for that premium along with those paid by hand', () => {
    const { total, text, pdf } = noticeOf(
      [{ paidBy: 'bank', fup: TODAY, installmentPremium: 700_00 }, { fup: TODAY }],
      { own }
    );
    expect(total).toBe(1015_50);
    expect(text).toMatch(/^Please pay ₹1,015\.50\.[^]*200000002[^]*Not in this total[^]*200000001/);
    expect(pdf).toMatch(/Total premium<\/span><b>₹1,015\.50[^]*Not in this total[^]*₹700\.00/);
  });
});

describe('a family quote', () => {
  const family = [{ fup: TODAY }, { holderName: 'VIKRAM RAO-LA' }];

  test('lists each policy, with one total', () => {
    expect(noticeOf(family).text).toBe(`Dear Asha Rao,
A reminder of the premiums on these policies.

Asha Rao, Policy 200000001
New Endowment (714/20), Monthly
06 Jan 2027: ₹1,015.50
It is due today. The last day of grace is 21 Jan 2027.

Vikram Rao, Policy 200000002
New Endowment (714/20), Monthly
30 Nov 2026: ₹1,015.50
31 Dec 2026: ₹1,015.50
${LATE}

Total: ₹3,046.50
${HOW}
Please ignore this if you have already paid.
Thank you,
${SIGNED}`);
  });

  test('keeps the agent’s due template until they write one for families', () => {
    const Due = 'Hi {name}, {amount} is due on {policyNo}.\nGPay 90000 11111\n{signature}';
    expect(noticeOf(family, { own: { Due } }).text).toMatch(
      /^Hi Asha Rao, ₹3,046\.50 is due on 200000001, 200000002\.\n[^]*late fee[^]*GPay 90000 11111\nSample/
    );
    expect(noticeOf(family, { own: { Due, Family: 'All: {amount}' } }).text).toMatch(
      /^All: ₹3,046/
    );
  });
});

test.each([
  [{ fup: 20250131 }, 'has lapsed.\nIts premium has been unpaid since 31 Jan 2025.\nYou may'],
  [{ fup: 20270331, statedStatus: 'Lapsed' }, 'has lapsed.\nYou may'],
  [{ fup: null, statedStatus: 'Lapsed' }, 'has lapsed.\nYou may'],
])(
  'the revival invitation for %j has no amount, and no date that is not past',
  (change, wanted) => {
    expect(dueText(change)).toContain(wanted);
    expect(dueText(change)).not.toContain('₹');
  }
);

test.each([
  [{ fup: 20070131 }, false],
  [{ fup: 20070131, statedStatus: 'Matured' }, false],
  [{ fup: null, statedStatus: 'Lapsed' }, false],
  [{ fup: 20070131, statedStatus: 'PaidUp' }, true],
  [{ fup: null, statedFup: 20261231 }, true],
  [{ fup: 20261130 }, true],
])('a maturity with %j is promised help with the claim: %s', (change, isPromised) => {
  for (const maturityDate of [20261231, 20270115]) {
    const policy = policyWith({ doc: 20061231, maturityDate, ...change });
    const own = { Maturity: 'I will help with the claim.' };
    const text = textOf({ kind: 'Maturity', policy, eventDate: maturityDate }, { own });
    expect(text).toMatch(isPromised ? /help with the claim/ : /reduced or nil/);
  }
});

test.each([855, 904])('the end of plan %i, which is only cover, promises no claim', (planNo) => {
  const policy = policyWith({ planNo });
  const text = textOf({ kind: 'Maturity', policy, eventDate: policy.maturityDate });
  expect(text).toContain('is 31 Jan 2040. Please get in touch, so that we can review your cover.');
});

test.each([
  [{ fup: 20270131 }, 'The next premium is due on 31 Jan 2027.'],
  [{ fup: 20261231 }, 'Its premium has been unpaid since 31 Dec 2026.'],
  [{ fup: null, statedFup: 20400131 }, 'That was the last premium.'],
])('a thank-you that leaves %j says what comes next', (change, next) => {
  const text = textOf({ kind: 'Thanks', policy: policyWith(change), paid: [20261031, 20261130] });
  expect(text).toMatch(/₹2,031\.00 as paid .* for 31 Oct 2026, 30 Nov 2026\.\n/);
  expect(text).toContain(next);
});

test('a birthday is greeted on its day, wished in advance before it, and is the child’s own', () => {
  const on = (eventDate) => textOf({ kind: 'Birthday', policy: policyWith(CHILD), eventDate });
  expect(on(TODAY)).toMatch(/^Dear Aarav Rao,\nHappy birthday!/);
  expect(on(20270110)).toMatch(/^Dear Aarav Rao,\nBest wishes in advance .* on 10 Jan!/);
});

test('a Closed policy has no message, and an unknown maturity none about it', () => {
  const policy = policyWith({ statedStatus: 'Closed' });
  for (const kind of ['Due', 'Thanks', 'Maturity', 'Benefit', 'Birthday', 'Enquiry']) {
    expect(canMessage(kind, policy, TODAY)).toBe(false);
    expect(() => textOf({ kind, policy })).toThrow('This policy has no');
  }
  expect(canMessage('Maturity', policyWith({ maturityDate: null }), TODAY)).toBe(false);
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
