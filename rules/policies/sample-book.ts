import type { Day, Mode, PolicyFacts } from '@/types/policy-types';
import { addDays, addMonths } from '@/utils/days';
import { UNSAID_FACTS } from './facts';
import { fupOrSettled, STEP_MONTHS } from './installments';

const GIVEN = [
  'Asha',
  'Imran',
  'Meena',
  'Rajesh',
  'Gurpreet',
  'Lakshmi',
  'Joseph',
  'Nandini',
  'Venkat',
];
const FAMILY = ['Rao', 'Khan', 'Iyer', 'Verma', 'Gill', 'Nair', 'Thomas'];
const MODES: Mode[] = ['YLY', 'QLY', 'HLY', 'MLY', 'YLY', 'LTD', 'QLY', 'SGL'];
/** Days from today to FUP: coming, today, in grace, past grace, lapsed and far off. */
const FUP_OFFSETS = [3, 0, -6, 12, -45, 25, 70, -250, 9, 28, -20];
const LAKHS = [2, 5, 3, 10, 2, 1, 25];
const SIZE = 48;

const pick = <Item>(items: Item[], index: number) => items[index % items.length]!;

/** Invented policies dated around today. They have no phone or email, so they reach nobody. */
export function sampleBook(today: Day): PolicyFacts[] {
  return Array.from({ length: SIZE }, (_, index) => {
    const person = Math.floor(index / 1.5);
    const mode = pick(MODES, index);
    const step = STEP_MONTHS[mode];
    const [planNo, term, ppt] =
      mode === 'SGL'
        ? [717, 10, 1]
        : mode === 'LTD'
          ? [736, 21, 15]
          : [pick([714, 715, 715], index), 20, 20];
    const paidSteps = index % 3 === 0 ? 1 : Math.ceil((((index * 17) % 110) + 6) / step);
    const isMaturing = index % 16 === 15;
    const offset = Math.min(pick(FUP_OFFSETS, index), paidSteps * step * 27);
    const doc = addMonths(
      addDays(today, isMaturing ? index - 31 : offset),
      isMaturing ? -term * 12 : -paidSteps * step
    );
    const sumAssured = pick(LAKHS, index) * 1_00_000;
    const share = mode === 'SGL' ? 0.78 : (0.98 * step) / 12 / ppt;
    const statedFup = addMonths(doc, paidSteps * step);
    return {
      ...UNSAID_FACTS,
      policyNo: String(index + 1).padStart(9, '0'),
      holderName: `${pick(GIVEN, person)} ${pick(FAMILY, person)}`,
      dob: addMonths(addDays(today, person * person), -12 * (34 + (person % 20))),
      planNo,
      term,
      ppt,
      pptSource: ppt === term ? 'term' : 'file',
      mode,
      sumAssured: sumAssured * 100,
      installmentPremium: Math.round(sumAssured * share) * 100,
      doc,
      statedFup,
      fup: fupOrSettled({ mode, ppt, doc }, statedFup),
      maturityDate: addMonths(doc, term * 12),
    };
  });
}
