import type { Figures } from '@/types/insight-types';

/**
 * The percentage of renewal premium that was paid, or null when none fell due. It is rounded down
 * to a tenth, so it reads 100 only when nothing is unpaid.
 */
export function collectedPercent({ renewalPremium, unpaidRenewalPremium }: Figures) {
  const due = renewalPremium + unpaidRenewalPremium;
  return due === 0 ? null : Math.floor((renewalPremium * 1000) / due) / 10;
}

/** The change as a percentage to a tenth, or null when there was nothing to grow from. */
export const percentChange = (now: number, before: number) =>
  before === 0
    ? null
    : (Math.sign(now - before) * Math.round((Math.abs(now - before) * 1000) / before)) / 10;
