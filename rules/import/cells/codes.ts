import type { Mode, Payer, StatedStatus } from '@/types/policy-types';
import { Problem } from './problem';
import { remembering } from './remembering';
import { wordKey } from './text';

const AS_TEXT = 'Format the column as text and type it again';
const NINE_DIGITS = /^\d{9}$/;

export function readPolicyNo(cell: string): string | Problem {
  if (NINE_DIGITS.test(cell)) return cell;
  if (/^[\d.,]+e\+?\d+$/i.test(cell))
    return new Problem(`was shortened by a spreadsheet. ${AS_TEXT}`);
  const digits = cell.replace(/[.,]00?$/, '').replace(/[\s,–-]/g, '');
  if (NINE_DIGITS.test(digits)) return digits;
  if (/^\d{7,8}$/.test(digits)) {
    return new Problem(
      `has ${digits.length} digits, not 9. If a spreadsheet dropped a leading zero, put it back`
    );
  }
  return new Problem('is not nine digits');
}

function wordReader<Value extends string>(spellings: Record<Value, string>) {
  const values = new Map<string, Value>();
  for (const value of Object.keys(spellings) as Value[]) {
    for (const word of [value, ...spellings[value].split(' ')]) values.set(word, value);
  }
  return (cell: string) => values.get(cell) ?? values.get(wordKey(cell));
}

const intervalOf = wordReader<Mode>({
  YLY: 'yly y yearly yrly annual annually',
  HLY: 'hly h hy halfyearly halfyrly halfyear halfyly semiannual semiannually',
  QLY: 'qly q quarterly qtly qtrly qtr quaterly',
  MLY: 'mly m monthly mthly',
  SGL: 'sgl ssp sp single singlepremium',
  LTD: 'ltd limited limitedpremium limitedpay',
});

const BANK = 'nach|ecs|autodebit|autopay|bank';
const SALARY = 'sss|salary(?:savings?)?(?:scheme|deduction)?';
const COLLECTOR = new RegExp(`(?:by|via|through)?(?:(${BANK})|${SALARY})`);
const NOT_A_MODE = new Problem('is not one of Yly, Hly, Qly, Mly, Sgl or Ltd');

/** A mode, and who pays where it says so: Qly NACH. NACH, ECS or SSS alone is monthly. */
export const readPaying = remembering((cell): { mode: Mode; paidBy?: Payer } | Problem => {
  const key = wordKey(cell.replace(/\be-?nach/i, 'nach'));
  const collector = COLLECTOR.exec(key);
  const rest = key.replace(new RegExp(COLLECTOR, 'g'), '');
  const mode = intervalOf(rest || (/nach|ecs|sss|salary/.test(key) ? 'MLY' : ''));
  if (!mode) return NOT_A_MODE;
  return collector ? { mode, paidBy: collector[1] ? 'bank' : 'salary' } : { mode };
});

const isSelf = wordReader({
  self: 'self client theclient direct cash cheque online upi counter ordinary',
});

export const readPayer = remembering((cell): Payer | Problem => {
  const collector = COLLECTOR.exec(wordKey(cell));
  if (collector) return collector[1] ? 'bank' : 'salary';
  return isSelf(cell) ?? new Problem('is not one of Client, Bank (NACH) or Salary (SSS)');
});

/** First match wins: "Lapsed without surrender value" is a lapse, and "Paid-up, matured" has matured. */
const STATUS_WORDS: [RegExp, StatedStatus][] = [
  [/^transfer(?:red)?in$|^(?:in|under|within)?grace|^(?:premium)?(?:over)?due$/, 'InForce'],
  [/death|deceased|died/, 'DeathClaim'],
  [/^(?:closed|transfer|cancel)|foreclos|cancell?ed|transferred|freelook|coolingoff/, 'Closed'],
  [/^surrender(?!value)|surrendered|^svpaid/, 'Surrendered'],
  [/^matur(?!ing|itydue)|matured|maturity(?:claim|paid)/, 'Matured'],
  [
    /^(?:in)?full(?:y|force)|^(?:policy)?(?:is)?inforce(?!.*(?:reduced|lapse))|^(?:active|live|premiumpaying|revived|reinstated|regular|running)/,
    'InForce',
  ],
  [/paidup|^rpu$/, 'PaidUp'],
  [/^(?:policy|auto|fully|total|totally)?lapse|^discontinued/, 'Lapsed'],
];
/** Wordings that name a status which the policy has not reached. */
const NOT_YET = /\b(?:not|about to|likely|may|will|to be|applied|requested)\b/i;
const NOT_A_STATUS = new Problem(
  'is not one of In force, Lapsed, Paid-up, Matured, Surrendered, Closed or Death claim'
);

export const readStatus = remembering((cell): StatedStatus | Problem => {
  const key = wordKey(cell).replace(/^fullylapse/, 'lapse');
  const status = STATUS_WORDS.find(([words]) => words.test(key))?.[1];
  const isReached = status === 'Lapsed' || status === 'DeathClaim' || !NOT_YET.test(cell);
  return status && isReached ? status : NOT_A_STATUS;
});

export const readYears = remembering((cell): number | Problem => {
  const years = Number(/^(\d{1,3})(?:[.,]0+)? ?(?:y|yrs?\.?|years?)?$/i.exec(cell)?.[1]);
  return years >= 1 && years <= 100 ? years : new Problem('is not a number of years from 1 to 100');
});

export interface PlanCell {
  planNo: number;
  term?: number;
  ppt?: number;
}

/** 814, "814 New Endowment", 814/21 or 736/21/15. */
export const readPlan = remembering((cell): PlanCell | Problem => {
  const parts =
    /^(\d{1,4})(?:[.,]0+| ?[-/–] ?(\d{1,3})(?: ?[-/–] ?(\d{1,3}))?)?$/.exec(cell) ??
    /^\D*(\d{3})(?: ?[-/–] ?(\d{1,3})(?: ?[-/–] ?(\d{1,3}))?)?\D*$/.exec(cell);
  const [term, ppt] = [parts?.[2], parts?.[3]].map((years) =>
    years ? readYears(years) : undefined
  );
  if (!Number(parts?.[1]) || term instanceof Problem || ppt instanceof Problem) {
    return new Problem('is not a plan number, such as 814 or 814/21');
  }
  return { planNo: Number(parts![1]), term, ppt };
});

export const readFamilyCode = (cell: string) =>
  cell.length > 40 ? new Problem('is longer than 40 characters') : cell;
