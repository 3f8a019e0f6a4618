import { MODE_LABELS, PAYER_LABELS, PERIOD_LABELS, STATUS_LABELS } from '@/constants/labels';
import type { PolicyFilter } from '@/types/query-types';
import { formatDay, formatDecimal, formatMoney, formatTypedDay } from '@/utils/format';
import { readAmount } from '../import/cells/amounts';
import { readFullDay, whyNotADay } from '../import/cells/dates';
import { Problem } from '../import/cells/problem';
import { FILTER_RANGES, type Bound, type FilterRange } from './filter';
import { formatPlanName } from './policy-text';

const TICKED = ['modes', 'statuses', 'plans', 'payers'] as const;

/** A filter while it is being typed. */
export type FilterDraft = Partial<Record<Bound, string>> & Omit<PolicyFilter, Bound>;

const wholeRupees = (text: string) => text.replace(/\.00$/, '');

export function draftOf(filter: PolicyFilter): FilterDraft {
  const texts: Partial<Record<Bound, string>> = {};
  for (const { period, low, high } of FILTER_RANGES) {
    for (const bound of [low, high]) {
      const value = filter[bound];
      if (value !== undefined)
        texts[bound] = period ? formatTypedDay(value) : wholeRupees(formatDecimal(value));
    }
  }
  return { ...(filter as Omit<PolicyFilter, Bound>), ...texts };
}

export function readDraft(draft: FilterDraft) {
  const filter: PolicyFilter = {};
  const errors: Partial<Record<Bound, string>> = {};
  for (const { period, low, high } of FILTER_RANGES) {
    if (period && draft[period]) {
      filter[period] = draft[period];
      continue;
    }
    for (const bound of [low, high]) {
      const text = draft[bound]?.trim();
      if (!text) continue;
      const value = period ? readFullDay(text) : readAmount(text);
      if (value === null) errors[bound] = whyNotADay(text);
      else if (value instanceof Problem) errors[bound] = `This ${value.why}.`;
      else filter[bound] = value;
    }
    if ((filter[low] ?? 0) > (filter[high] ?? Infinity)) {
      errors[high] = period ? 'This is before the start date.' : 'This is below the minimum.';
    }
  }
  for (const key of TICKED) if (draft[key]?.length) Object.assign(filter, { [key]: draft[key] });
  return { filter, errors, isValid: Object.keys(errors).length === 0 };
}

function rangeInWords({ period, low, high }: FilterRange, filter: PolicyFilter) {
  const chosen = period && filter[period];
  if (chosen) return PERIOD_LABELS[chosen].toLowerCase();
  const [from, to] = [filter[low], filter[high]].map((value) =>
    value === undefined ? undefined : period ? formatDay(value) : wholeRupees(formatMoney(value))
  );
  return from && to ? `${from} to ${to}` : from ? `from ${from}` : to && `up to ${to}`;
}

/** Each active part of a filter in words, with the filter that is left when it is removed. */
export function filterParts(filter: PolicyFilter): { label: string; without: PolicyFilter }[] {
  const part = (label: string, ...keys: (string | null)[]) => ({
    label,
    without: Object.fromEntries(Object.entries(filter).filter(([key]) => !keys.includes(key))),
  });
  const ranges = FILTER_RANGES.flatMap((range) => {
    const span = rangeInWords(range, filter);
    return span ? [part(`${range.label} ${span}`, range.low, range.high, range.period)] : [];
  });
  const { modes = [], statuses = [], plans = [], payers = [] } = filter;
  const paidBy = payers.map((payer) => PAYER_LABELS[payer]).join(', ');
  return [
    part(modes.map((mode) => MODE_LABELS[mode]).join(', '), 'modes'),
    part(statuses.map((status) => STATUS_LABELS[status]).join(', '), 'statuses'),
    part(paidBy && `Paid by: ${paidBy}`, 'payers'),
    part(plans.map(formatPlanName).join(', '), 'plans'),
    ...ranges,
  ].filter(({ label }) => label !== '');
}
