import { z } from 'zod';
import type { FigureAddress, Measure, Target, Targets } from '@/types/insight-types';
import type { Day, DayRange } from '@/types/policy-types';
import { daysBetween, monthOf } from '@/utils/days';
import { formatDecimal } from '@/utils/format';
import { readAmount } from '../import/cells/amounts';
import { Problem } from '../import/cells/problem';

/** The figure that each target is held against. Lives are the clients of the new policies. */
export const TARGET_MEASURES: Record<Target, Measure> = {
  policies: 'newPolicies',
  lives: 'newPolicies',
  firstYearPremium: 'firstYearPremium',
  firstYearCommission: 'firstYearCommission',
};

export const targetAddress = (name: Target, range: DayRange): FigureAddress => ({
  measure: TARGET_MEASURES[name],
  range,
  filter: {},
  isOnePerClient: name === 'lives',
});

/** A few days say nothing about a year. */
const DAYS_BEFORE_A_FORECAST = 30;

/** How a target stands today, which must be in its year. `unit` is what to round to. */
export function progressOf(target: number, done: number, year: DayRange, today: Day, unit = 1) {
  const left = Math.max(0, target - done);
  const monthsLeft = monthOf(year.to) - monthOf(today) + 1;
  const passed = daysBetween(year.from, today) + 1;
  const days = daysBetween(year.from, year.to) + 1;
  return {
    /** Rounded down to a percent, so it reads 100 only once the target is met. */
    share: Math.min(100, Math.floor((done * 100) / target)) / 100,
    left,
    /** This month counts as one of them. */
    monthsLeft,
    eachMonth: Math.ceil(left / monthsLeft / unit) * unit,
    /** Where the year ends if it goes on as it has. */
    forecast:
      passed < DAYS_BEFORE_A_FORECAST ? null : Math.floor((done * days) / passed / unit) * unit,
  };
}

const typedCount = z
  .string()
  .trim()
  .transform((text) => text.replaceAll(',', ''))
  .pipe(z.string().regex(/^\d{0,6}$/, 'Enter a whole number, such as 60.'))
  .transform((text) => Number(text) || null);

const typedAmount = z
  .string()
  .trim()
  .transform((text, context) => {
    const amount = text === '' ? 0 : readAmount(text);
    if (!(amount instanceof Problem)) return amount || null;
    context.addIssue({ code: 'custom', message: `This ${amount.why}.` });
    return null;
  });

/** The targets form. An empty field, or zero, is no target. */
export const typedTargets = z.object({
  policies: typedCount,
  lives: typedCount,
  firstYearPremium: typedAmount,
  firstYearCommission: typedAmount,
});

export function typedTargetsOf(targets: Targets | null) {
  const amount = (paise?: number | null) => (paise ? String(Number(formatDecimal(paise))) : '');
  return {
    policies: String(targets?.policies ?? ''),
    lives: String(targets?.lives ?? ''),
    firstYearPremium: amount(targets?.firstYearPremium),
    firstYearCommission: amount(targets?.firstYearCommission),
  };
}
