import { MODE_LABELS } from '@/constants/labels';
import type { Basis, Plan, Quote, QuoteFigures } from '@/types/quote-types';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';

export const BASIS_LABELS: Record<Basis, string> = {
  SA: 'Sum assured',
  Maturity: 'Maturity value',
  Premium: 'Target premium',
};

export const INDICATIVE = 'Indicative';
export const PROJECTION_TITLE = `Surrender and loan values (${INDICATIVE})`;
export const PROJECTION_NOTE =
  'At the end of each year, with every premium paid and no bonus added.';

/** 15 to 35, or 16, 21, 25. */
export const formatYears = (years: number[]) =>
  years.length > 2 && years.at(-1)! - years[0]! === years.length - 1
    ? `${years[0]} to ${years.at(-1)}`
    : years.join(', ');

export const planTitle = ({ planNo, name }: Pick<Plan, 'planNo' | 'name'>) => `${planNo} ${name}`;

export const quoteTitle = ({ planNo, planName }: QuoteFigures) =>
  `Plan ${planTitle({ planNo, name: planName })}`;

/** A label, marked when its figure comes from the bundled rates. */
export const marked = (label: string, { isIndicative }: { isIndicative: boolean }) =>
  isIndicative ? `${label} (${INDICATIVE})` : label;

export const premiumLabel = (quote: QuoteFigures) =>
  marked(`${MODE_LABELS[quote.mode]} premium`, quote);

/** A sum assured that was worked out, not typed, rests on the bundled bonus or on the rates. */
export const coverLabel = ({ basis, isIndicative }: QuoteFigures) =>
  marked(BASIS_LABELS.SA, {
    isIndicative: basis === 'Maturity' || (basis === 'Premium' && isIndicative),
  });

type Fact = [label: string, value: string];

/** The amounts that follow the installment. */
export const quoteAmounts = (quote: QuoteFigures): Fact[] => [
  ...(quote.mode === 'SGL'
    ? []
    : [[marked('Annual premium', quote), formatMoney(quote.annualPremium)] satisfies Fact]),
  [coverLabel(quote), formatMoney(quote.sumAssured)],
  [`Maturity value (${INDICATIVE}, bonus not guaranteed)`, formatMoney(quote.maturityValue)],
];

export const quoteTerms = (quote: Quote): Fact[] => [
  ['Age', String(quote.age)],
  ['Term', formatCounted(quote.term, 'year')],
  ['Premiums paid', quote.mode === 'SGL' ? 'Once' : `For ${formatCounted(quote.ppt, 'year')}`],
  ['Quoted on', formatDay(quote.quotedOn)],
];

export const premiumCaution = ({ isIndicative }: { isIndicative: boolean }) =>
  `${isIndicative ? `${INDICATIVE}: premiums are estimated from published samples. ` : ''}Taxes, riders and rebates for a large sum assured are left out. The insurer sets the final premium and terms.`;

export const quoteCaution = (quote: QuoteFigures) =>
  `The maturity value assumes a yearly bonus of ₹${quote.bonusPerThousand} for each ₹1,000 of sum assured, which is not guaranteed. ${premiumCaution(quote)}`;

/** The quote as a message to the client. */
export function quoteMessage(quote: Quote, signature: string) {
  const facts = [
    [premiumLabel(quote), formatMoney(quote.installmentPremium)],
    ...quoteAmounts(quote),
    ...quoteTerms(quote),
  ];
  return [
    `${quote.clientName ? `Quote for ${quote.clientName}` : 'Quote'}\n${quoteTitle(quote)}`,
    facts.map((fact) => fact.join(': ')).join('\n'),
    quoteCaution(quote),
    signature,
  ].join('\n\n');
}
