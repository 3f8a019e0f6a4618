import { PAYER_LABELS } from '@/constants/labels';
import type { Policy } from '@/types/policy-types';
import type { PolicyFilter, Sort } from '@/types/query-types';
import { formatDay, formatMoney } from '@/utils/format';
import { formatField } from './policy-text';

const known = (text: string | null) => text?.replace('Not known', 'not known') ?? 'not known';

/** The fields that a row does not show anyway, by the start of their filter keys. */
const LINES = {
  doc: ({ doc }: Policy) => `DOC ${formatDay(doc)}`,
  mat: (policy: Policy) => `Maturity ${known(formatField(policy, 'maturityDate'))}`,
  sa: (policy: Policy) => `Sum assured ${known(formatField(policy, 'sumAssured'))}`,
  comm: ({ commission }: Policy) => `Commission ${formatMoney(commission)}`,
  payers: ({ paidBy }: Policy) => `Paid by: ${PAYER_LABELS[paidBy]}`,
  ppt: (policy: Policy) => `PPT ${known(formatField(policy, 'ppt'))}`,
};

export type ShownField = keyof typeof LINES;

const SORTED_BY: Partial<Record<Sort, ShownField>> = {
  newest: 'doc',
  commission: 'comm',
  sumAssured: 'sa',
  maturity: 'mat',
};

/** What a list is sorted and filtered by, so that each row can show why it is there. */
export const shownFields = (filter: PolicyFilter, sort: Sort) =>
  (Object.keys(LINES) as ShownField[]).filter(
    (field) =>
      SORTED_BY[sort] === field ||
      Object.keys(filter).some((key) => key.startsWith(field)) ||
      (field === 'ppt' && filter.modes?.includes('LTD'))
  );

export const formatShownFields = (policy: Policy, fields: readonly ShownField[]) =>
  fields.map((field) => LINES[field](policy)).join(' · ');
