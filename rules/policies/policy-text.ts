import { FULLY_PAID, MODE_LABELS, NOT_KNOWN, STATUS_LABELS } from '@/constants/labels';
import type { Field } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import { formatCounted, formatDay, formatMoment, formatMoney, formatPhone } from '@/utils/format';
import { isFupUnknown } from './installments';
import { planName } from './plan-directory';

export const formatFup = (fup: Day | null) => (fup === null ? FULLY_PAID : formatDay(fup));

/** FUP where no label names it. */
export const formatFupLine = (fup: Day | null) =>
  fup === null ? FULLY_PAID : `FUP ${formatDay(fup)}`;

/** A policy's FUP, where having none means either fully paid or not known. */
export const formatPolicyFup = (policy: Pick<PolicyFacts, 'mode' | 'fup' | 'statedFup'>) =>
  isFupUnknown(policy) ? NOT_KNOWN : formatFup(policy.fup);

type PlanTerm = Pick<PolicyFacts, 'planNo' | 'term'>;

/** 814/21, as the insurer writes plan and term. */
export const formatPlanCode = ({ planNo, term }: PlanTerm) => `${planNo}/${term}`;

/** New Endowment 814/21, or Plan 999/21 where the name is not known. */
export const formatPlan = (policy: PlanTerm) =>
  `${planName(policy.planNo) ?? 'Plan'} ${formatPlanCode(policy)}`;

/** 814 New Endowment, or Plan 999. */
export function formatPlanName(planNo: number) {
  const name = planName(planNo);
  return name ? `${planNo} ${name}` : `Plan ${planNo}`;
}

/** A field as screens show it, or null when it is unknown. */
export function formatField(policy: PolicyFacts, field: Field): string | null {
  if (field === 'fup') return formatPolicyFup(policy);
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
