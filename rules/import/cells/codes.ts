import type { Mode, Status } from '@/types/policy-types';
import { Problem } from './problem';
import { wordKey } from './text';

const AS_TEXT = 'Format the column as text and type it again';

export function readPolicyNo(cell: string): string | Problem {
  if (/^\d{9}$/.test(cell)) return cell;
  if (/^[\d.,]+e\+?\d+$/i.test(cell))
    return new Problem(`was shortened by a spreadsheet. ${AS_TEXT}`);
  const digits = cell.replace(/[.,]00?$/, '').replace(/[\s,–-]/g, '');
  if (/^\d{9}$/.test(digits)) return digits;
  if (/^\d{7,8}$/.test(digits)) {
    return new Problem(
      `has ${digits.length} digits, not 9. If a spreadsheet dropped a leading zero, put it back`
    );
  }
  return new Problem('is not nine digits');
}

function wordReader<Value extends string>(spellings: Record<Value, string>, problem: string) {
  const values = new Map<string, Value>();
  for (const value of Object.keys(spellings) as Value[]) {
    for (const word of [value, ...spellings[value].split(' ')]) values.set(word, value);
  }
  const unknown = new Problem(problem);
  return (cell: string) => values.get(cell) ?? values.get(wordKey(cell)) ?? unknown;
}

export const readMode = wordReader<Mode>(
  {
    YLY: 'yly y yearly yrly annual annually',
    HLY: 'hly h hy halfyearly halfyrly halfyear semiannual semiannually',
    QLY: 'qly q quarterly qtly qtrly qtr',
    MLY: 'mly m monthly mthly sss ecs nach enach mlyecs mlynach mlysss monthlyecs monthlynach monthlysss',
    SGL: 'sgl ssp sp single singlepremium',
    LTD: 'ltd limited limitedpremium limitedpay',
  },
  'is not one of Yly, Hly, Qly, Mly, Sgl or Ltd'
);

export const readStatus = wordReader<Status>(
  {
    InForce: 'inforce active live premiumpaying fullypaid',
    Lapsed: 'lapsed lapse',
    PaidUp: 'paidup reducedpaidup',
    Matured: 'matured maturity',
    Surrendered: 'surrendered surrender',
    Closed: 'closed',
  },
  'is not one of In force, Lapsed, Paid-up, Matured, Surrendered or Closed'
);

export function readYears(cell: string): number | Problem {
  const years = Number(/^(\d{1,3})(?:[.,]0+)? ?(?:y|yrs?\.?|years?)?$/i.exec(cell)?.[1]);
  return years >= 1 && years <= 100 ? years : new Problem('is not a number of years from 1 to 100');
}

export interface PlanCell {
  planNo: number;
  term?: number;
  ppt?: number;
}

/** 814, "814 New Endowment", 814/21 or 736/21/15. */
export function readPlan(cell: string): PlanCell | Problem {
  if (/^[1-9]\d\d$/.test(cell)) return { planNo: Number(cell) };
  const parts =
    /^(\d{1,4})(?:[.,]0+| ?[-/–] ?(\d{1,3})(?: ?[-/–] ?(\d{1,3}))?)?$/.exec(cell) ??
    /^\D*(\d{3})\D*$/.exec(cell);
  const [term, ppt] = [parts?.[2], parts?.[3]].map((years) =>
    years ? readYears(years) : undefined
  );
  if (!Number(parts?.[1]) || term instanceof Problem || ppt instanceof Problem) {
    return new Problem('is not a plan number, such as 814 or 814/21');
  }
  return { planNo: Number(parts![1]), term, ppt };
}
