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
  details: Record<string, string> | null;
  original: string;
}
