import { MODE_LABELS } from '@/constants/labels';
import { pptFor, rateFor } from '@/rules/calculator/plans';
import { calculateQuote } from '@/rules/calculator/premium';
import {
  formatYears,
  INDICATIVE,
  marked,
  premiumCaution,
  premiumLabel,
  PROJECTION_NOTE,
  PROJECTION_TITLE,
  quoteAmounts,
  quoteCaution,
  quoteTerms,
  quoteTitle,
} from '@/rules/calculator/quote-wording';
import type { Paise } from '@/types/policy-types';
import type { Plan, Quote } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { renderReport, reportFacts, reportTable, reportText } from '../documents/report';

const SAMPLE_COVER: Paise = 2_00_000_00;

const figureColumns = (titles: string[]) => titles.map((title) => ({ title, isFigure: true }));

/** In two halves side by side, so that the longest term fits on one page. */
function projectionTable({ projection }: Quote) {
  const half = Math.ceil(projection.length / 2);
  const cells = (index: number) => {
    const row = projection[index];
    return row ? [row.year, formatMoney(row.surrender), formatMoney(row.loan)] : ['', '', ''];
  };
  const titles = ['Year', 'Surrender value', 'Loan'];
  return reportTable({
    columns: figureColumns([...titles, ...titles]),
    rows: Array.from({ length: half }, (_, index) => [...cells(index), ...cells(half + index)]),
  });
}

export function quoteDocument(quote: Quote, signature: string) {
  const amounts = [
    [premiumLabel(quote), formatMoney(quote.installmentPremium)] as const,
    ...quoteAmounts(quote),
  ];
  return renderReport({
    kicker: marked('Premium quote', quote),
    title: quoteTitle(quote),
    subtitle: quote.clientName && `For ${quote.clientName}`,
    tiles: amounts.map(([label, value]) => ({ label, value })),
    sections: [
      { body: reportFacts(quoteTerms(quote)) },
      { heading: PROJECTION_TITLE, body: [reportText(PROJECTION_NOTE), projectionTable(quote)] },
      { body: reportText(signature) },
    ],
    footnote: quoteCaution(quote),
  });
}

/** The multiples of `step`, or every value where that would leave too few to be of use. */
function roundValues(values: number[], step: number, most: number) {
  const round = values.filter((value) => value % step === 0);
  return (round.length > 1 ? round : values).slice(0, most);
}

function samplePremiums(plan: Plan) {
  const { mode } = plan.modes[0]!;
  const terms = roundValues(plan.terms, 5, 6);
  const ages = [...new Set(plan.rates.map(({ age }) => age))].sort((a, b) => a - b);
  const premium = (age: number, term: number) =>
    rateFor(plan, age, term) === undefined
      ? '—'
      : formatMoney(
          calculateQuote(plan, { age, term, mode, basis: 'SA', inputAmount: SAMPLE_COVER })
            .installmentPremium
        );
  return {
    heading: marked(
      `${MODE_LABELS[mode]} premium for a sum assured of ${formatMoney(SAMPLE_COVER)}`,
      plan
    ),
    body: reportTable({
      columns: [{ title: 'Age' }, ...figureColumns(terms.map((term) => `${term} years`))],
      rows: roundValues(ages, 5, 12).map((age) => [
        age,
        ...terms.map((term) => premium(age, term)),
      ]),
    }),
  };
}

function payingTerms(plan: Plan) {
  if (plan.pptRule === 'term') return 'For the whole term';
  if (plan.pptRule === 'single') return 'Once';
  return `For ${plan.terms.map((term) => `${pptFor(plan, term)} of ${term}`).join(', ')} years`;
}

export const brochureDocument = (plan: Plan, signature: string) =>
  renderReport({
    kicker: `Plan ${plan.planNo}`,
    title: plan.name,
    subtitle: plan.brochure.summary,
    tiles: [
      { label: marked('Age at entry', plan), value: `${plan.minAge} to ${plan.maxAge}` },
      { label: marked('Term in years', plan), value: formatYears(plan.terms) },
    ],
    sections: [
      {
        heading: 'How it works',
        body: reportText(plan.brochure.features.map((feature) => `•  ${feature}`).join('\n')),
      },
      {
        heading: 'Paying and borrowing',
        body: reportFacts([
          ['Premiums paid', payingTerms(plan)],
          ['Modes', plan.modes.map(({ mode }) => MODE_LABELS[mode]).join(', ')],
          [`Surrender (${INDICATIVE})`, `After ${plan.surrender.firstYear} full years`],
          [`Loan (${INDICATIVE})`, `Up to ${plan.loanPercent}% of the surrender value`],
        ]),
      },
      samplePremiums(plan),
      { heading: 'Your agent', body: reportText(signature) },
    ],
    footnote: `This is your agent’s summary, not the insurer’s brochure. Bonuses are not guaranteed. ${premiumCaution(plan)}`,
  });
