import type { Day, Mode, Paise } from './policy-types';

/** The yearly or single premium for ₹1,000 of sum assured, before the mode factor. */
export interface PlanRate {
  age: number;
  term: number;
  /** In the agent's rates, 0 says that the age cannot have the term. */
  rate: Paise;
}

/** A plan as constants/plans.json describes it. */
export interface BundledPlan {
  planNo: number;
  /** The least sum assured that the insurer sells. */
  minCover: Paise;
  minAge: number;
  maxAge: number;
  maxMaturityAge: number;
  terms: number[];
  /** Premiums run for the whole term, are paid once, or run for the years given for each term. */
  pptRule: 'term' | 'single' | Partial<Record<string, number>>;
  /** The share of the tabular premium that a year's installments add up to. */
  modes: { mode: Mode; percent: number }[];
  /** Rupees a year for ₹1,000 of sum assured. */
  bonusPerThousand: number;
  /** Shares of the premiums paid: `earlyPercents` from `firstYear`, then rising evenly. */
  surrender: {
    firstYear: number;
    earlyPercents: number[];
    finalPercent: number;
    finalYears: number;
  };
  loanPercent: number;
  /** The rates that all others are interpolated from: a row for each age, a column for each term. */
  anchors: { ages: number[]; terms: number[]; rates: Paise[][] };
  /** Names of phrases in the wording files. */
  brochure: { summary: string; features: string[] };
}

/** A plan with the rates in use, which decide its ages and terms. */
export interface Plan extends BundledPlan {
  /** The agent's rates, and the bundled estimates wherever those say nothing. */
  rates: (PlanRate & { isIndicative: boolean })[];
  loaded: PlanRate[];
}

/** Whether a file's rates go on top of those loaded before, or take their place. */
export type RateLoading = 'add' | 'replace';

export const BASES = ['SA', 'Maturity', 'Premium'] as const;
export type Basis = (typeof BASES)[number];

export interface QuoteRequest {
  age: number;
  term: number;
  mode: Mode;
  basis: Basis;
  inputAmount: Paise;
}

export interface ProjectedYear {
  year: number;
  surrender: Paise;
  loan: Paise;
}

export interface QuoteFigures extends QuoteRequest {
  planNo: number;
  planName: string;
  ppt: number;
  sumAssured: Paise;
  installmentPremium: Paise;
  annualPremium: Paise;
  bonusPerThousand: number;
  maturityValue: Paise;
  projection: ProjectedYear[];
  isIndicative: boolean;
}

/** It carries every figure that it shows, so a later change of rates cannot alter it. */
export interface Quote extends QuoteFigures {
  id: string;
  /** Empty when the agent gave none. */
  clientName: string;
  quotedOn: Day;
}
