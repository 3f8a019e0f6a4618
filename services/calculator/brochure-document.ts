import { pptFor, rateFor } from '@/rules/calculator/plans';
import { SAMPLE_COVER, samplePremium } from '@/rules/calculator/premium';
import { formatYears, marked, premiumCaution } from '@/rules/calculator/quote-wording';
import { isImpossible } from '@/rules/calculator/rate-change';
import type { Voice } from '@/rules/messages/voice';
import type { Phrase } from '@/rules/messages/wordings/en';
import { planName } from '@/rules/policies/plan-directory';
import type { Plan } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { renderReport, reportFacts, reportTable, reportText } from '../documents/report';

/** The multiples of 5, or every value where that would leave too few to be of use. */
function roundValues(values: number[], most: number) {
  const round = values.filter((value) => value % 5 === 0);
  return (round.length > 1 ? round : values).slice(0, most);
}

/** Where the agent's rates and the estimates are mixed, a star marks each estimate. */
function samplePremiums(plan: Plan, voice: Voice) {
  const { say } = voice;
  const terms = roundValues(plan.terms, 6);
  const ages = roundValues([...new Set(plan.rates.map(({ age }) => age))], 9);
  const rows = ages.map((age) => terms.map((term) => rateFor(plan, age, term)));
  const shown = rows.flat().filter((rate) => rate !== undefined);
  const hasEstimates = shown.some(({ isIndicative }) => isIndicative);
  const star = hasEstimates && !shown.every(({ isIndicative }) => isIndicative) ? '* ' : '';
  const title = say('samplePremiums', {
    premium: say('modePremium', { mode: say(plan.modes[0]!.mode) }),
    amount: formatMoney(SAMPLE_COVER),
  });
  return {
    hasEstimates,
    heading: hasEstimates ? `${title} (${star}${say('indicative')})` : title,
    body: reportTable({
      columns: [
        { title: say('age') },
        ...terms.map((count) => ({ title: say('years', { count }), isFigure: true })),
      ],
      rows: rows.map((rates, index) => [
        ages[index],
        ...rates.map((rate) =>
          !rate || isImpossible(plan, rate)
            ? '—'
            : `${rate.isIndicative ? star : ''}${formatMoney(samplePremium(plan, rate))}`
        ),
      ]),
    }),
  };
}

function payingTerms(plan: Plan, { say }: Voice) {
  if (typeof plan.pptRule === 'string')
    return say(plan.pptRule === 'term' ? 'wholeTerm' : 'paidOnce');
  return plan.terms
    .map((term) => say('paidOfTerm', { count: pptFor(plan, term)!, term }))
    .join(', ');
}

export function brochureDocument(plan: Plan, signature: string, voice: Voice) {
  const { say } = voice;
  const { summary, features } = plan.brochure as { summary: Phrase; features: Phrase[] };
  const samples = samplePremiums(plan, voice);
  const indicative = (phrase: Phrase) => marked(say(phrase), true, voice);
  const limit = (phrase: Phrase) => marked(say(phrase), samples.hasEstimates, voice);
  return renderReport({
    language: voice.language,
    kicker: `${say('plan')} ${plan.planNo}`,
    title: planName(plan.planNo)!,
    subtitle: say(summary),
    tiles: [
      { label: limit('entryAge'), value: say('range', { from: plan.minAge, to: plan.maxAge }) },
      { label: limit('termInYears'), value: formatYears(plan.terms, voice) },
      { label: say('minimumCover'), value: formatMoney(plan.minCover) },
    ],
    sections: [
      {
        heading: say('howItWorks'),
        body: reportText(features.map((feature) => `•  ${say(feature)}`).join('\n')),
      },
      {
        heading: say('payingAndBorrowing'),
        body: reportFacts([
          [say('premiumsPaid'), payingTerms(plan, voice)],
          [say('mode'), plan.modes.map(({ mode }) => say(mode)).join(', ')],
          [indicative('surrenderValue'), say('afterYears', { count: plan.surrender.firstYear })],
          [indicative('loan'), say('loanShare', { percent: plan.loanPercent })],
        ]),
      },
      samples,
      { body: reportText(signature) },
    ],
    footnote: `${say('brochureNote')} ${premiumCaution(samples.hasEstimates, voice)}`,
  });
}
