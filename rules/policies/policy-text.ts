import {
  FULLY_PAID,
  MODE_LABELS,
  NOT_KNOWN,
  PAYER_LABELS,
  STATUS_LABELS,
} from '@/constants/labels';
import type { Field } from '@/types/import-types';
import type { Day, Paise, PolicyFacts } from '@/types/policy-types';
import { formatCounted, formatDay, formatMoment, formatMoney, formatPhone } from '@/utils/format';
import { isFupUnknown } from './installments';
import { planName } from './plan-directory';

export const formatFup = (fup: Day | null) => (fup === null ? FULLY_PAID : formatDay(fup));

type Owing = Pick<PolicyFacts, 'mode' | 'fup' | 'statedFup'>;

/** A policy's FUP, where having none means either fully paid or not known. */
const formatPolicyFup = (policy: Owing) =>
  isFupUnknown(policy) ? NOT_KNOWN : formatFup(policy.fup);

/** FUP where no label names it. */
export const formatFupLine = (policy: Owing) =>
  policy.fup !== null
    ? `FUP ${formatDay(policy.fup)}`
    : isFupUnknown(policy)
      ? 'FUP not known'
      : FULLY_PAID;

type PlanTerm = Pick<PolicyFacts, 'planNo' | 'term'>;

/** 814/21, as the insurer writes plan and term. */
const formatPlanCode = ({ planNo, term }: PlanTerm) => `${planNo}/${term}`;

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
  if (field === 'ppt' && policy.pptSource === 'unknown') return NOT_KNOWN;
  if (policy[field] === null) return field === 'maturityDate' ? NOT_KNOWN : null;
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
    case 'planNo':
      return formatPlanName(policy.planNo);
    case 'phone':
      return formatPhone(policy.phone!);
    case 'paidBy':
      return PAYER_LABELS[policy.paidBy];
    case 'mode':
      return MODE_LABELS[policy.mode];
    case 'statedStatus':
      return STATUS_LABELS[policy.statedStatus!];
    default:
      return String(policy[field]);
  }
}

const LAKH = 1_00_000_00;
const CRORE = 100 * LAKH;

/** ₹12.34 lakh or ₹1.20 crore, rounded down. A smaller amount is exact. */
export function formatLargeMoney(amount: Paise) {
  if (amount < LAKH) return formatMoney(amount);
  const [unit, name] = amount < CRORE ? [LAKH, 'lakh'] : [CRORE, 'crore'];
  return `${formatMoney(Math.floor(amount / (unit / 100)))} ${name}`;
}

export const formatPolicies = (count: number) => formatCounted(count, 'policy', 'policies');

export const formatLastSync = (lastSyncAt: number | null, formatWhen = formatMoment) =>
  lastSyncAt === null ? 'Not synced yet' : `Synced ${formatWhen(lastSyncAt)}`;
