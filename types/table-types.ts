import type { PolicyCells, RejectedRow, RowPlace, TableLayout } from './import-types';
import type { Day, Month, Paise } from './policy-types';
import type { StatementKind } from './statement-types';

export interface RowBatch {
  /** The spreadsheet row number of `rows[0]`. */
  firstRow: number;
  rows: string[][];
}

/** Rows of cells, from a CSV, a sheet or a PDF. */
export interface Table {
  /** With its path, when it came from a zip. */
  file: string;
  /** Null unless its workbook has several. */
  sheet: string | null;
  /** No fewer than it has. */
  rowCount: number;
  /** What parts the cells, where they were typed as text and can run into each other. */
  delimiter: string | null;
  /** Its text stops without a line end, so its last row may be cut. */
  endsMidLine: boolean;
  /** It was laid out on pages, which can be lost or misread, so its totals must prove it. */
  isPrinted: boolean;
  /** Its workbook numbers days from 1904, so a date shown as a bare number is four years on. */
  countsFrom1904: boolean;
  /** From the first row, each time it is called. */
  batches(): Iterable<RowBatch>;
}

/** A file that the agent picked, with the tables of each document in it: one, unless it is a zip. */
export interface OpenedFile {
  name: string;
  documents: Table[][];
}

export type TableKind = 'policies' | StatementKind;

/** What a due list or bill says of itself. What it leaves out is null. */
export interface StatementFacts {
  agentCode: string | null;
  branch: string | null;
  /** From its title. */
  month: Month | null;
  /** The latest month that its rows show, to put it in order when it has no title. */
  rowsMonth: Month | null;
  batch: number | null;
  /** It has a Grand Total, its rows add up to it, and their serial numbers run on. */
  addsUp: boolean;
  /** It adds up, has its title, and every policy number in it was read. */
  isWhole: boolean;
  /** The sums of its rows. */
  premium: Paise;
  commission: Paise;
  tax: Paise | null;
  net: Paise | null;
}

/** A due list's own columns. What is absent or unreadable is null. */
export interface Listed {
  flag: 'FY' | 'ST' | 'LP' | 'MT' | null;
  /** How many installments are listed, from FUP on. */
  dueCount: number | null;
  /** The insurer's commission on all of them. */
  estimatedCommission: Paise | null;
}

/** A row of a register or a due list. */
export interface SourceRow extends RowPlace {
  raw: string[];
  cells: PolicyCells;
  /** The filled columns that are kept as details, by heading. */
  details: Record<string, string> | null;
  /** Undefined when it cannot be read. */
  policyNo: string | undefined;
  /** Why none of the row's values can be trusted. */
  damage: string | undefined;
  /** Null unless the table is a due list. */
  listed: Listed | null;
}

/** A row of a bill. A reversal has a negative premium and commission. */
export interface ReceiptRow extends RowPlace {
  policyNo: string;
  holderName: string | null;
  planNo: number | null;
  ppt: number | null;
  doc: Day | null;
  dueDate: Day;
  paidOn: Day;
  premium: Paise;
  commission: Paise;
}

export type SkippedRow = RowPlace & { reason: string };

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A semicolon file may write 1234,50. Where it does, 200.000 is two lakh. */
export type AmountStyle = 'decimalPoint' | 'either' | 'decimalComma';

/** How a table writes its values. */
export interface Spelling {
  dateOrder: DateOrder;
  /** A spreadsheet turns 03/2027 into 01/03/2027, which is not the day that the premium is due. */
  firstIsMonth: boolean;
  countsFrom1904: boolean;
  amounts: AmountStyle;
}

/** Neither the rows nor the book tell how a table's dates read. Until answered, the day is first. */
export interface DateQuestion {
  /** The table's name, under which the answer is given. */
  table: string;
  /** A date as it is written, and its two readings. */
  example: string;
  dayFirst: Day;
  monthFirst: Day;
  answer: DateOrder | undefined;
}

interface TableReading {
  /** Its file, and its sheet if the workbook has several. */
  name: string;
  /** About how many rows it has, for progress. */
  rowCount: number;
  /** On how the whole table was read. */
  remarks: string[];
  /** This and `skipped` are complete once the batches have been read. */
  layouts: TableLayout[];
  /** Footers and totals, each with its text as the reason. */
  skipped: SkippedRow[];
}

interface PolicyRows extends TableReading {
  spelling: Spelling;
  dateQuestion: DateQuestion | null;
  /** Read these once, and pace between them. */
  batches(): Iterable<SourceRow[]>;
}

export interface Register extends PolicyRows {
  kind: 'policies';
  statement: null;
}

export interface DueList extends PolicyRows {
  kind: 'dueList';
  statement: StatementFacts;
}

export interface Bill extends TableReading {
  kind: 'commissionBill';
  statement: StatementFacts;
  receipts: ReceiptRow[];
  rejected: RejectedRow[];
}

export type ReadTable = Register | DueList | Bill;
