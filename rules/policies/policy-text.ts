import { FULLY_PAID, MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import type { Field } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { formatCounted, formatDay, formatMoment, formatMoney, formatPhone } from '@/utils/format';

export const formatFup = (fup: Day | null) => (fup === null ? FULLY_PAID : formatDay(fup));

/** FUP where no label names it. */
export const formatFupLine = (fup: Day | null) =>
  fup === null ? FULLY_PAID : `FUP ${formatDay(fup)}`;

/** 814/21, as the insurer writes plan and term. */
export const formatPlan = ({ planNo, term }: Pick<PolicyFacts, 'planNo' | 'term'>) =>
  `${planNo}/${term}`;

/** A field as screens show it, or null when it is unknown. */
export function formatField(policy: PolicyFacts, field: Field): string | null {
  if (field === 'fup') return formatFup(policy.fup);
  if (policy[field] === null) return null;
  switch (field) {
    case 'dob':
    case 'doc':
    case 'maturityDate':
      return formatDay(policy[field]!);
    case 'sumAssured':
    case 'installmentPremium':
      return formatMoney(policy[field]!);
    case 'term':
    case 'ppt':
      return formatCounted(policy[field], 'year');
    case 'phone':
      return formatPhone(policy.phone!);
    case 'mode':
      return MODE_LABELS[policy.mode];
    case 'statedStatus':
      return STATUS_LABELS[policy.statedStatus!];
    default:
      return String(policy[field]);
  }
}

export const formatPolicies = (count: number) => formatCounted(count, 'policy', 'policies');

export const formatLastSync = (lastSyncAt: number | null, formatWhen = formatMoment) =>
  lastSyncAt === null ? 'Not synced yet' : `Synced ${formatWhen(lastSyncAt)}`;
