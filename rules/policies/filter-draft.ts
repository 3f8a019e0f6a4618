import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import type { PolicyFilter } from '@/types/query-types';
import { formatDay, formatDecimal, formatMoney, formatTypedDay } from '@/utils/format';
import { readAmount } from '../import/cells/amounts';
import { NOT_A_DAY, readFullDay } from '../import/cells/dates';
import { Problem } from '../import/cells/problem';

export const FILTER_RANGES = [
  { label: 'FUP', isDate: true, low: 'fupFrom', high: 'fupTo' },
  { label: 'DOC', isDate: true, low: 'docFrom', high: 'docTo' },
  { label: 'Maturity', isDate: true, low: 'matFrom', high: 'matTo' },
  { label: 'Sum assured', isDate: false, low: 'saMin', high: 'saMax' },
  { label: 'Premium', isDate: false, low: 'premMin', high: 'premMax' },
  { label: 'Commission', isDate: false, low: 'commMin', high: 'commMax' },
] as const;

export type FilterRange = (typeof FILTER_RANGES)[number];
export type Bound = FilterRange['low' | 'high'];

/** A filter while it is being typed. */
export type FilterDraft = Partial<Record<Bound, string>> &
  Pick<PolicyFilter, 'modes' | 'statuses' | 'plans'>;

const wholeRupees = (text: string) => text.replace(/\.00$/, '');

export function draftOf(filter: PolicyFilter): FilterDraft {
  const draft: FilterDraft = {
    modes: filter.modes,
    statuses: filter.statuses,
    plans: filter.plans,
  };
  for (const { isDate, low, high } of FILTER_RANGES) {
    for (const bound of [low, high]) {
      const value = filter[bound];
      if (value !== undefined)
        draft[bound] = isDate ? formatTypedDay(value) : wholeRupees(formatDecimal(value));
    }
  }
  return draft;
}

export function readDraft(draft: FilterDraft) {
  const filter: PolicyFilter = {};
  const errors: Partial<Record<Bound, string>> = {};
  for (const { isDate, low, high } of FILTER_RANGES) {
    for (const bound of [low, high]) {
      const text = draft[bound]?.trim();
      if (!text) continue;
      const value = isDate ? readFullDay(text) : readAmount(text);
      if (value === null) errors[bound] = NOT_A_DAY;
      else if (value instanceof Problem) errors[bound] = `This ${value.why}.`;
      else filter[bound] = value;
    }
    if ((filter[low] ?? 0) > (filter[high] ?? Infinity)) {
      errors[high] = isDate ? 'This is before the start date.' : 'This is below the minimum.';
    }
  }
  if (draft.modes?.length) filter.modes = draft.modes;
  if (draft.statuses?.length) filter.statuses = draft.statuses;
  if (draft.plans?.length) filter.plans = draft.plans;
  return { filter, errors, isValid: Object.keys(errors).length === 0 };
}

/** Each active part of a filter in words, with the filter that is left when it is removed. */
export function filterParts(filter: PolicyFilter): { label: string; without: PolicyFilter }[] {
  const part = (label: string, ...keys: string[]) => ({
    label,
    without: Object.fromEntries(Object.entries(filter).filter(([key]) => !keys.includes(key))),
  });
  const ranges = FILTER_RANGES.flatMap(({ label, isDate, low, high }) => {
    const [from, to] = [filter[low], filter[high]].map((value) =>
      value === undefined ? undefined : isDate ? formatDay(value) : wholeRupees(formatMoney(value))
    );
    const span = from && to ? `${from} to ${to}` : from ? `from ${from}` : to && `up to ${to}`;
    return span ? [part(`${label} ${span}`, low, high)] : [];
  });
  const { modes = [], statuses = [], plans = [] } = filter;
  return [
    part(modes.map((mode) => MODE_LABELS[mode]).join(', '), 'modes'),
    part(statuses.map((status) => STATUS_LABELS[status]).join(', '), 'statuses'),
    part(plans.length > 0 ? `Plan ${plans.join(', ')}` : '', 'plans'),
    ...ranges,
  ].filter(({ label }) => label !== '');
}
