import type { Basis, Quote, QuoteFigures } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { voiceOf, type Voice } from '../messages/voice';
import { planName } from '../policies/plan-directory';
import { bundledPlan } from './plans';

/** What the agent's own screens say. */
export const ON_SCREEN = voiceOf('en');

export const BASIS_LABELS: Record<Basis, string> = {
  SA: 'Sum assured',
  Maturity: 'Maturity value',
  Premium: 'Target premium',
};

/** 15 to 35, or 16, 21, 25, from years in rising order. */
export function formatYears(years: number[], { say } = ON_SCREEN) {
  const runs: number[][] = [];
  for (const year of years) {
    if (runs.at(-1)?.at(-1) === year - 1) runs.at(-1)!.push(year);
    else runs.push([year]);
  }
  return runs
    .flatMap((run) =>
      run.length > 2 ? say('range', { from: run[0]!, to: run.at(-1)! }) : run.join(', ')
    )
    .join(', ');
}

export const planTitle = ({ planNo }: { planNo: number }) => `${planNo} ${planName(planNo)}`;

type Fact = [label: string, value: string];

export const marked = (label: string, isIndicative: boolean, { say }: Voice) =>
  isIndicative ? `${label} (${say('indicative')})` : label;

export const premiumCaution = (isIndicative: boolean, { say }: Voice) =>
  isIndicative ? `${say('estimateNote')} ${say('quoteNote')}` : say('quoteNote');

/** A sum assured in whole rupees overshoots the value asked for by a little, which is not shown. */
const maturityShown = ({ basis, inputAmount, maturityValue }: QuoteFigures) =>
  basis === 'Maturity' ? inputAmount : maturityValue - (maturityValue % 100);

/** What a quote says about its figures, on screen, on paper and in a message. */
export function quoteWords(quote: QuoteFigures, voice = ON_SCREEN) {
  const { say } = voice;
  const { mode, basis, isIndicative, sumAssured } = quote;
  const minCover = bundledPlan(quote.planNo)?.minCover ?? 0;
  const fact = (label: string, isMarked: boolean, amount: number): Fact => [
    marked(label, isMarked, voice),
    formatMoney(amount),
  ];
  // A sum assured that was worked out, not typed, rests on the bundled bonus or on the rates.
  const isCoverMarked = basis === 'Maturity' || (basis === 'Premium' && isIndicative);
  const cover = fact(say('sumAssured'), isCoverMarked, sumAssured);
  const isOneAYear = quote.annualPremium === quote.installmentPremium;
  return {
    title: `${say('plan')} ${planTitle(quote)}`,
    premium: fact(say('modePremium', { mode: say(mode) }), isIndicative, quote.installmentPremium),
    cover,
    /** The amounts that follow the installment. */
    amounts: [
      ...(isOneAYear ? [] : [fact(say('annualPremium'), isIndicative, quote.annualPremium)]),
      cover,
      [
        `${say('maturityValue')} (${say('indicative')}, ${say('bonusNotSure')})`,
        formatMoney(maturityShown(quote)),
      ],
    ] satisfies Fact[],
    terms: [
      [say('age'), String(quote.age)],
      [say('term'), say('years', { count: quote.term })],
      [
        say('premiumsPaid'),
        mode === 'SGL' ? say('paidOnce') : say('paidFor', { count: quote.ppt }),
      ],
    ] satisfies Fact[],
    shortfall:
      sumAssured < minCover ? say('belowMinimum', { amount: formatMoney(minCover) }) : null,
    projectionTitle: marked(say('projectionTitle'), true, voice),
    caution: `${say('bonusNote', { amount: `₹${quote.bonusPerThousand}` })} ${premiumCaution(isIndicative, voice)}`,
  };
}

export const quotedOn = (quote: Quote, voice = ON_SCREEN): Fact => [
  voice.say('quotedOn'),
  voice.day(quote.quotedOn),
];

/** The quote as a message to the client. */
export function quoteMessage(quote: Quote, signature: string, voice: Voice) {
  const { title, premium, amounts, terms, shortfall, caution } = quoteWords(quote, voice);
  const { clientName: name } = quote;
  return [
    `${name ? voice.say('quoteFor', { name }) : voice.say('quoteTitle')}\n${title}`,
    shortfall,
    [premium, ...amounts, ...terms, quotedOn(quote, voice)]
      .map((fact) => fact.join(': '))
      .join('\n'),
    caution,
    signature,
  ]
    .filter(Boolean)
    .join('\n\n');
}
