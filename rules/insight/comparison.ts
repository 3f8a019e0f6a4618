import type { Figures } from '@/types/insight-types';

/** Rounded down to a tenth, so it reads 100 only when nothing is unpaid. Null when none fell due. */
const paidPercent = (paid: number, unpaid: number) =>
  paid + unpaid === 0 ? null : Math.floor((paid * 1000) / (paid + unpaid)) / 10;

/** The percentage of renewal premium that was paid. */
export const collectedPercent = ({ renewalPremium, unpaidRenewalPremium }: Figures) =>
  paidPercent(renewalPremium, unpaidRenewalPremium);

/** The percentage of first anniversaries, past grace, whose premium is paid. */
export const persistency = (figures: Figures) => ({
  byCount: paidPercent(figures.paidAnniversaries, figures.unpaidAnniversaries),
  byPremium: paidPercent(figures.paidAnniversaryPremium, figures.unpaidAnniversaryPremium),
});

/** The change as a percentage to a tenth, or null when there was nothing to grow from. */
export const percentChange = (now: number, before: number) =>
  before <= 0
    ? null
    : (Math.sign(now - before) * Math.round((Math.abs(now - before) * 1000) / before)) / 10;
