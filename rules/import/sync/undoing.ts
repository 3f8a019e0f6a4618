import type { PolicyFacts } from '@/types/policy-types';
import type { BookFacts, FactsDiff } from '@/types/sync-types';
import { withFup } from '../../policies/installments';

type Name = keyof PolicyFacts;

/** Fields that make sense only together, such as a premium and its mode, go back together or not at all. */
// prettier-ignore
const GROUPS: Name[][] = [
  ['statedFup', 'statedStatus'],
  ['mode', 'installmentPremium'],
  ['planNo', 'term', 'ppt', 'pptSource', 'doc', 'maturityDate'],
  ['firstYearRate', 'earlyRate', 'laterRate'],
  ['holderName'], ['dob'], ['phone'], ['email'], ['sumAssured'], ['paidBy'], ['familyCode'], ['details'],
];

const copy = (names: Name[], from: Partial<PolicyFacts>, to: Partial<Record<Name, unknown>>) =>
  names.forEach((name) => (to[name] = from[name]));

export function diffOf(before: PolicyFacts, after: PolicyFacts): FactsDiff {
  const diff = { before: {}, after: {} };
  for (const names of GROUPS) {
    if (names.every((name) => before[name] === after[name])) continue;
    copy(names, before, diff.before);
    copy(names, after, diff.after);
  }
  return diff;
}

const isEqual = (a: unknown, b: unknown) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The policy with a sync's changes taken back, apart from what the agent has changed since. */
export function undone(policy: BookFacts, { before, after }: FactsDiff): BookFacts {
  const restored = { ...policy };
  for (const names of GROUPS) {
    if (names[0]! in after && names.every((name) => isEqual(policy[name], after[name])))
      copy(names, before, restored);
  }
  if (before.typed) restored.typed = { ...policy.typed, ...before.typed };
  return withFup(restored, restored.statedFup);
}
