import fc from 'fast-check';
import { UNSAID_FACTS } from '@/rules/policies/facts';
import { fupOrSettled, STEP_MONTHS } from '@/rules/policies/installments';
import { MODES } from '@/types/policy-types';
import { addMonths, dayIn, makeMonth } from '@/utils/days';

/** Days in these years, with month ends far more often than chance would give them. */
export const anyDay = (fromYear = 2000, toYear = 2026) =>
  fc
    .tuple(
      fc.integer({ min: makeMonth(fromYear, 1), max: makeMonth(toYear, 12) }),
      fc.oneof(fc.integer({ min: 1, max: 28 }), fc.integer({ min: 28, max: 31 }))
    )
    .map(([month, date]) => dayIn(month, date));

const NAMES = [
  "Mary D'Souza",
  'RAMESH KUMAR',
  'José Núñez',
  'रमेश कुमार',
  'முருகன் செல்வம்',
  'Rao, Asha',
  'A "Babu" Das',
  '=Sum; 100%_x',
  '<b>Amit</b> & Co',
];

/** A valid `PolicyFacts`. Its FUP is often within a year of January 2027. */
export const anyPolicy = fc
  .record({
    number: fc.integer({ min: 1, max: 999_999_999 }),
    holderName: fc.constantFrom(...NAMES),
    dob: fc.option(anyDay(1940, 1999)),
    phone: fc.option(
      fc.integer({ min: 9000000000, max: 9000000009 }).map((digits) => `+91${digits}`)
    ),
    email: fc.option(fc.constant('client@example.com')),
    planNo: fc.constantFrom(714, 715, 736, 814),
    term: fc.integer({ min: 5, max: 35 }),
    yearsFree: fc.constantFrom(0, 0, 3),
    mode: fc.constantFrom(...MODES),
    sumAssured: fc.option(
      fc.integer({ min: 10, max: 90_000 }).map((thousands) => thousands * 1000_00)
    ),
    installmentPremium: fc.integer({ min: 100, max: 5_00_000_00 }),
    doc: anyDay(),
    monthsAhead: fc.oneof(fc.integer({ min: -8, max: 3 }), fc.integer({ min: -100, max: 12 })),
    statedStatus: fc.constantFrom(
      null,
      null,
      null,
      null,
      null,
      'Lapsed',
      'PaidUp',
      'Surrendered',
      'Matured'
    ),
  })
  .map(({ number, yearsFree, monthsAhead, ...policy }) => {
    const { mode, term, doc } = policy;
    const ppt = mode === 'SGL' ? 1 : term - yearsFree;
    const age =
      makeMonth(2027, 1) +
      monthsAhead -
      makeMonth(Math.floor(doc / 10000), Math.floor(doc / 100) % 100);
    const steps = Math.max(1, Math.ceil(age / STEP_MONTHS[mode]));
    const statedFup = addMonths(doc, steps * STEP_MONTHS[mode]);
    return {
      ...UNSAID_FACTS,
      ...policy,
      pptSource: ppt === term ? 'term' : 'file',
      statedFup,
      policyNo: String(number).padStart(9, '0'),
      ppt,
      fup: fupOrSettled({ mode, ppt, doc }, statedFup),
      maturityDate: addMonths(doc, term * 12),
    };
  });

/** Policies with distinct numbers. Store them with `writeFacts`. */
export const anyBook = (maxLength = 30) =>
  fc.uniqueArray(anyPolicy, {
    selector: (policy) => policy.policyNo,
    minLength: 1,
    maxLength,
    size: 'max',
  });
