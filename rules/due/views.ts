import type { DueView } from '@/types/due-types';
import { DUE_FILTER_LABELS, SEGMENT_LABELS } from './due-text';

export const wholeList = (list: DueView['list']): DueView => ({
  list,
  search: '',
  segment: 'All',
  sort: 'deadline',
  filters: [],
});

/** What narrows a view, in words. Empty for a whole list. */
export const narrowingsOf = ({ segment, filters, search }: DueView) => [
  ...(segment === 'All' ? [] : [SEGMENT_LABELS[segment]]),
  ...filters.map((filter) => DUE_FILTER_LABELS[filter]),
  ...(search === '' ? [] : [`matching “${search}”`]),
];
