import { z } from 'zod';
import type { RateOffer } from '@/types/bill-types';
import type { CommissionRate, Day } from '@/types/policy-types';
import { formatDay, formatDecimal } from '@/utils/format';
import { readFullDay, whyNotADay } from '../import/cells/dates';
import { BAND_YEARS } from '../policies/commission';
import { formatPlanName } from '../policies/policy-text';

export type RateBand = Pick<CommissionRate, 'fromYear' | 'toYear' | 'basisPoints'>;

export interface RateTable {
  /** Null for the default rates. */
  planNo: number | null;
  /** The first DOC that it is for, or null for any. */
  soldFrom: Day | null;
  bands: RateBand[];
}

export const MOST_BANDS = 20;

const YEAR = /^[1-9]\d?$/;
const RATE = 'Enter a rate from 0 to 100, with at most two decimals.';

/** 7.5 */
export const formatPercent = (basisPoints: number) => String(Number(formatDecimal(basisPoints)));

export function formatYears(from: number, to: number | null) {
  if (to === null) return `Year ${from} onward`;
  return from === to ? `Year ${from}` : `Years ${from} to ${to}`;
}

/** Empty where the date of sale does not matter. */
export function formatSold(from: Day | null, before: Day | null = null) {
  const ends = [from && `from ${formatDay(from)}`, before && `before ${formatDay(before)}`];
  return from || before ? `sold ${ends.filter(Boolean).join(', ')}` : '';
}

export const tableTitle = ({ planNo, soldFrom }: Pick<RateTable, 'planNo' | 'soldFrom'>) =>
  planNo === null
    ? 'Default rates'
    : [formatPlanName(planNo), formatSold(soldFrom)].filter(Boolean).join(', ');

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
  soldFrom: z.string().transform((text, context) => {
    const day = readFullDay(text);
    if (day === null && text.trim())
      context.addIssue({ code: 'custom', message: whyNotADay(text) });
    return day;
  }),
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

/** These bands with another rate for some years. Neighbours that come to agree are joined. */
function withBand(bands: readonly RateBand[], band: RateBand) {
  const after = (band.toYear ?? Infinity) + 1;
  const pieces = [
    ...bands
      .filter(({ fromYear }) => fromYear < band.fromYear)
      .map((old) => ({ ...old, toYear: Math.min(old.toYear ?? Infinity, band.fromYear - 1) })),
    band,
    ...bands
      .filter(({ toYear }) => band.toYear !== null && (toYear ?? Infinity) >= after)
      .map((old) => ({ ...old, fromYear: Math.max(old.fromYear, after) })),
  ];
  return pieces.reduce<RateBand[]>((joined, { fromYear, toYear, basisPoints }) => {
    const last = joined.at(-1);
    if (last?.basisPoints === basisPoints) last.toYear = toYear;
    else joined.push({ fromYear, toYear, basisPoints });
    return joined;
  }, []);
}

const rateKey = (bands: readonly RateBand[]) =>
  bands.map(({ fromYear, basisPoints }) => `${fromYear}:${basisPoints}`).join();

/** A plan's tables, oldest first, once an offer is taken. A table that changes nothing is dropped. */
export function withOffer(
  tables: readonly RateTable[],
  defaults: RateBand[],
  { planNo, band, basisPoints, soldFrom, soldBefore }: RateOffer
): RateTable[] {
  const starts = [null, soldFrom, soldBefore, ...tables.map((table) => table.soldFrom)];
  return [...new Set(starts.map((day) => day ?? 0))]
    .sort((a, b) => a - b)
    .map((start) => {
      const old = tables.findLast((table) => (table.soldFrom ?? 0) <= start)?.bands ?? defaults;
      const isOffered = start >= (soldFrom ?? 0) && start < (soldBefore ?? Infinity);
      const bands = isOffered ? withBand(old, { ...BAND_YEARS[band], basisPoints }) : old;
      return { planNo, soldFrom: start || null, bands };
    })
    .filter(({ bands }, at, all) => rateKey(bands) !== rateKey(all[at - 1]?.bands ?? defaults));
}
