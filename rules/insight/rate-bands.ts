import { z } from 'zod';
import type { CommissionRate } from '@/types/policy-types';
import { formatDecimal } from '@/utils/format';

export type RateBand = Omit<CommissionRate, 'planNo'>;

export const MOST_BANDS = 20;

const YEAR = /^[1-9]\d?$/;
const RATE = 'Enter a rate from 0 to 100, with at most two decimals.';

/** 7.5 */
export const formatPercent = (basisPoints: number) => String(Number(formatDecimal(basisPoints)));

export function formatYears(from: number, to: number | null) {
  if (to === null) return `Year ${from} onward`;
  return from === to ? `Year ${from}` : `Years ${from} to ${to}`;
}

const typedBand = z
  .object({
    fromYear: z.string().trim().regex(YEAR, 'Enter a first year from 1 to 99.'),
    toYear: z
      .string()
      .trim()
      .refine((year) => year === '' || YEAR.test(year), 'Enter a last year from 1 to 99, or none.'),
    percent: z
      .string()
      .trim()
      .regex(/^(\d{1,3}([.,]\d{0,2})?|[.,]\d\d?)$/, RATE)
      .transform((text) => Math.round(Number(text.replace(',', '.')) * 100))
      .pipe(z.number().max(10_000, RATE)),
  })
  .transform(({ fromYear, toYear, percent }): RateBand => ({
    fromYear: Number(fromYear),
    toYear: toYear === '' ? null : Number(toYear),
    basisPoints: percent,
  }));

export const typedBandOf = ({ fromYear, toYear, basisPoints }: RateBand) => ({
  fromYear: String(fromYear),
  toYear: String(toYear ?? ''),
  percent: formatPercent(basisPoints),
});

/** The rates form, where a null plan means the default rates. */
export const typedRates = z.object({
  planNo: z
    .string()
    .trim()
    .regex(/^0*[1-9]\d{0,3}$/, 'Enter a plan number, such as 714.')
    .transform(Number)
    .nullable(),
  bands: z.array(typedBand),
});

/** Why these bands do not give every policy year exactly one rate, or null when they do. */
export function bandsProblem(bands: readonly RateBand[]): string | null {
  let next = 1;
  for (const { fromYear, toYear } of [...bands].sort((a, b) => a.fromYear - b.fromYear)) {
    if (toYear !== null && toYear < fromYear) {
      return `The row from year ${fromYear} ends before it starts.`;
    }
    if (fromYear < next) return `Year ${fromYear} has two rates. Rows must not overlap.`;
    if (fromYear > next) return `No rate covers ${formatYears(next, fromYear - 1).toLowerCase()}.`;
    next = (toYear ?? Infinity) + 1;
  }
  return next === Infinity
    ? null
    : `No rate covers year ${next} onward. Leave the last row’s “To year” empty.`;
}
