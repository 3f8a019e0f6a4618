import type { InsurerRates, PolicyFacts } from './policy-types';

/** The facts that have a column of their own in a file. */
export type Field = Exclude<
  keyof PolicyFacts,
  keyof InsurerRates | 'statedFup' | 'pptSource' | 'details'
>;

/** A policy as text, from a row of a file or from the form. An absent value is ''. */
export type PolicyCells = Record<Field, string>;

/** What a column is read as: a field, a detail of the policy under its own heading, or nothing. */
export type ColumnUse = Field | 'detail' | null;

/** The agent's own choices, by column index. */
export type ColumnChoices = Record<number, ColumnUse>;

export interface TableLayout {
  /** The same for every file with these headings. */
  key: string;
  headings: string[];
  fields: ColumnUse[];
  /** A value from each column, to recognise it by. */
  examples: string[];
}

export interface RowPlace {
  /** Its table's name, where a sync has several. */
  file: string | null;
  /** The row number that a spreadsheet shows. */
  row: number;
}

export interface RowNote extends RowPlace {
  policyNo: string;
  holderName: string;
  reason: string;
}

export interface RejectedRow extends RowNote {
  /** Ready to be mended and imported again. */
  cells: PolicyCells;
  details?: Record<string, string> | null;
  original: string;
}

export const OUTCOMES = ['new', 'paid', 'olderFup', 'edited', 'unchanged'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface PolicyChange {
  outcome: Outcome;
  before: PolicyFacts | undefined;
  /** The policy if the file is believed. For `olderFup`, see `factsToSave`. */
  after: PolicyFacts;
}

export interface AcceptedRow extends RowPlace, PolicyChange {}

/** What an import would do. Nothing is written until it is committed. */
export interface ImportPlan {
  fileName: string;
  layouts: TableLayout[];
  /** Choices to remember, by layout key. */
  choices: Record<string, ColumnChoices>;
  accepted: Record<Outcome, AcceptedRow[]>;
  /** The first policies of the file, as understood. */
  preview: PolicyFacts[];
  duplicates: RowNote[];
  rejected: RejectedRow[];
  warnings: RowNote[];
  /** Footers and totals, each with its text as the reason. */
  skipped: (RowPlace & Pick<RowNote, 'reason'>)[];
  /** Remarks on how the whole file was read. */
  remarks: string[];
  /** Tells whether the book has changed since the plan was made. */
  bookStamp: string;
}
