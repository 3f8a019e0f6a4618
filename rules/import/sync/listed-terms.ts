import type { InsurerRates, Month, PolicyFacts } from '@/types/policy-types';
import type { Listing } from '@/types/statement-types';
import type { Evidence, HeldListing } from '@/types/sync-types';
import type { Listed } from '@/types/table-types';
import { addMonths, monthOf } from '@/utils/days';
import { bandOf, commissionAt, rateFor, type RateCard } from '../../policies/commission';
import { closingMonth, policyYearOn, STEP_MONTHS } from '../../policies/installments';
import { isPptGiven, withTerms } from '../../policies/plan-directory';

export const UNREAD_LISTING: Listing = {
  fup: null,
  mode: null,
  premium: null,
  dueCount: null,
  commission: null,
  ppt: null,
};

/** What a due list's row says. `month` is the list's, where it has a title. */
export function listingOf(policy: PolicyFacts, listed: Listed, month: Month | null): Listing {
  const { statedFup: fup, mode, installmentPremium: premium, doc } = policy;
  if (fup === null || mode === 'SGL') return UNREAD_LISTING;
  const step = STEP_MONTHS[mode];
  const toMonthEnd = month === null ? 0 : Math.floor((month - monthOf(fup)) / step) + 1;
  const dueCount = listed.dueCount || (toMonthEnd > 0 ? toMonthEnd : null);
  const isLast = dueCount !== null && (listed.flag === 'LP' || listed.flag === 'MT');
  const ppt = isLast ? Math.ceil((monthOf(fup) + dueCount * step - monthOf(doc)) / 12) : null;
  return { fup, mode, premium, dueCount, commission: listed.estimatedCommission, ppt };
}

/** A list with no title is no older than the FUP that it shows. */
export const listedMonth = ({ list, fup }: HeldListing): Month => list.month ?? monthOf(fup ?? 0);

const WHOLE_PREMIUM = 10_000;

/**
 * The insurer's rates for a policy, from the commission that its due lists estimate. A row within
 * one band gives that band's rate. A row across two gives the earlier band what the later leaves.
 */
export function insurerRates(
  policy: PolicyFacts,
  listings: readonly HeldListing[],
  card: RateCard
) {
  const { planNo, doc } = policy;
  const rates: InsurerRates = { firstYearRate: null, earlyRate: null, laterRate: null };
  const set = (year: number, commission: number, premiums: number) => {
    const rate = Math.round((commission * WHOLE_PREMIUM) / premiums);
    if (rate >= 0 && rate <= WHOLE_PREMIUM) rates[bandOf(year)] = rate;
  };
  const spanning = [];
  for (const listing of [...listings].sort((a, b) => listedMonth(a) - listedMonth(b))) {
    const { fup, mode, premium, dueCount, commission } = listing;
    if (!fup || !mode || !premium || !dueCount || commission === null) continue;
    const yearOf = (index: number) => policyYearOn(doc, addMonths(fup, index * STEP_MONTHS[mode]));
    const year = yearOf(0);
    let early = 1;
    while (early < dueCount && bandOf(yearOf(early)) === bandOf(year)) early++;
    if (early === dueCount) set(year, commission, premium * dueCount);
    else spanning.push({ year, premium, commission, early, late: dueCount - early });
  }
  for (const { year, premium, commission, early, late } of spanning.reverse()) {
    const laterRate = rateFor({ ...rates, planNo, doc }, year === 1 ? 2 : 4, card);
    const left = commission - late * commissionAt(premium, laterRate);
    if (left > 0 && rates[bandOf(year)] === null) set(year, left, premium * early);
  }
  return rates;
}

function latestWithPpt<Row extends { ppt: number | null }>(
  rows: readonly Row[],
  term: number,
  when: (row: Row) => number
) {
  let latest: Row | undefined;
  for (const row of rows) {
    if (row.ppt && row.ppt <= term && (!latest || when(row) >= when(latest))) latest = row;
  }
  return latest;
}

/**
 * The policy with the PPT of its latest bill or, failing that, of an LP or MT flag. One from a file
 * gives way only to fresh word. One from the plan's rule falls when the insurer asks for more.
 */
export function withInsurerPpt(policy: PolicyFacts, evidence: Evidence, isArriving: boolean) {
  const { mode, term, pptSource } = policy;
  if (mode === 'SGL') return policy;
  const receipt = latestWithPpt(evidence.receipts, term, ({ paidOn }) => paidOn);
  const listing = latestWithPpt(evidence.listings, term, listedMonth);
  const ppt = (receipt ?? listing)?.ppt;
  if (ppt) {
    const isFresh = isArriving || (receipt ? receipt.id === null : listing!.list.isNew);
    const stays = isPptGiven(policy) && (ppt === policy.ppt || !isFresh);
    return stays ? policy : withTerms(policy, { ppt, pptSource: 'file' });
  }
  const end = closingMonth(policy);
  const isOverrun =
    pptSource === 'plan' && evidence.listings.some(({ fup }) => fup && monthOf(fup) >= end);
  return isOverrun ? withTerms(policy, { ppt: term, pptSource: 'unknown' }) : policy;
}
