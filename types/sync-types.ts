import type { ClientJoin, DetailDisagreement } from './client-types';
import type { ColumnChoices, RejectedRow, RowNote, RowPlace, TableLayout } from './import-types';
import type { Day, GuardedField, Month, Paise, PolicyFacts, TypedFields } from './policy-types';
import type { Listing, PaidRun, Receipt, Statement } from './statement-types';
import type {
  DateQuestion,
  ReceiptRow,
  SkippedRow,
  StatementFacts,
  TableKind,
} from './table-types';

/** A statement that the book holds, or that this sync brings. */
export interface HeldStatement extends Statement {
  /** Equal for the lists of one agency code and branch. Null without a title. */
  agency: string | null;
  isNew: boolean;
  /** A due list of which there is a newer download. */
  isSuperseded?: boolean;
  /** On the newest download of a month's list, the others. */
  supersedes?: readonly HeldStatement[];
}

/** A due list that has its title and adds up, so that leaving a policy out means something. */
export type WholeList = HeldStatement & { month: Month; agency: string };

export interface HeldListing extends Listing {
  list: HeldStatement;
}

export interface HeldReceipt extends Receipt {
  bill: HeldStatement;
  /** Null until it is stored. */
  id: number | null;
  /** The row to store: that of a new receipt, or of one that moves to a better copy of its bill. */
  row: ReceiptRow | null;
}

/** All that is known about one policy's payments. */
export interface Evidence {
  listings: HeldListing[];
  receipts: HeldReceipt[];
  /** Oldest first. */
  runs: PaidRun[];
  /** The runs whose source is `terms`, newest first. */
  formerTerms?: PaidRun[];
}

export interface BookFacts extends PolicyFacts {
  typed: TypedFields | null;
}

/** What a sync does to a policy. `unlisted` is one taken as paid because a due list left it out. */
export const OUTCOMES = [
  'new',
  'paid',
  'unlisted',
  'stillUnpaid',
  'reversed',
  'olderFup',
  'edited',
  'unchanged',
] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** A policy as it is to be saved, with the payments that explain its FUP. */
export interface Saving {
  after: PolicyFacts;
  runs: readonly PaidRun[];
}

export interface PolicyChange extends Saving {
  before: BookFacts | undefined;
  /** Null for a policy that no file holds. */
  place: RowPlace | null;
  /** What is saved when it is not ticked. Without this, the policy stays as it is. */
  unticked: Saving | null;
}

/** A file differs from a field of a policy that the agent typed. */
export interface FieldDisagreement {
  policyNo: string;
  field: GuardedField;
  before: BookFacts;
  /** The file's value, with the fields that follow from it. */
  inFile: Partial<PolicyFacts>;
}

export type Disagreement = FieldDisagreement | DetailDisagreement;

/** A policy that bills pay commission on, but that is not in the book. */
export interface Stranger {
  policyNo: string;
  holderName: string | null;
  planNo: number | null;
  ppt: number | null;
  doc: Day | null;
  /** Of its latest row. */
  dueDate: Day;
  premium: Paise;
}

/** One table of the chosen files. */
export interface ReadFile {
  name: string;
  kind: TableKind;
  statement: StatementFacts | null;
  rows: number;
  /** The book has this list or bill already. */
  isKnown: boolean;
}

/** One of two downloads of a month's due list. */
export interface Download extends Pick<Statement, 'digest' | 'fileName' | 'premium'> {
  isHeld: boolean;
  /** How many policies owe on it what the other shows paid, and the first few of their holders. */
  unpaid: number;
  names: string[];
}

/** Which of two downloads of a month's due list is taken as the newer. */
export interface DownloadOrder {
  /** The agent's answer is given under this. */
  key: string;
  month: Month;
  lists: [Download, Download];
  /** Its digest. */
  newer: number;
  /** Null while it is only the likelier, which the agent has to settle. */
  basis: 'files' | 'agent' | null;
}

/** What is to be stored of the lists and bills. */
export interface NewEvidence {
  statements: Statement[];
  listings: { number: number; listing: HeldListing }[];
  receipts: HeldReceipt[];
}

/** What an import would do. Nothing is written until it is committed. */
export interface ImportPlan {
  /** The file's name, or how many there are. */
  fileName: string;
  files: ReadFile[];
  today: Day;
  layouts: TableLayout[];
  /** Choices to remember, by layout key. */
  choices: Record<string, ColumnChoices>;
  dateQuestions: DateQuestion[];
  downloads: DownloadOrder[];
  accepted: Record<Outcome, PolicyChange[]>;
  /** Left out by a due list that may not be theirs. Each applies on top of `accepted`. */
  offered: PolicyChange[];
  /** The first policies of a register, as understood. */
  preview: PolicyFacts[];
  disagreements: Disagreement[];
  notInBook: Stranger[];
  evidence: NewEvidence;
  duplicates: RowNote[];
  rejected: RejectedRow[];
  warnings: RowNote[];
  skipped: SkippedRow[];
  /** Remarks on how the files were read. */
  remarks: string[];
  /** Tells whether the book has changed since the plan was made. */
  bookStamp: string;
}

export type TickGroup = Exclude<Outcome, 'unchanged'> | 'offered' | 'disagreements';

/** The agent's ticks in a group: all on or all off, apart from the rows whose keys are listed. */
export type Ticks = Partial<Record<TickGroup, { all: boolean; except: ReadonlySet<string> }>>;

/** The fields that a sync changed on one policy. */
export interface FactsDiff {
  before: Partial<BookFacts>;
  after: Partial<PolicyFacts>;
}

/** Rows that a sync took out of the book, as raw values, the disagreements that it settled and its joins. */
export interface SyncTakings {
  statements: unknown[][];
  receipts: unknown[][];
  payments: unknown[][];
  details: DetailDisagreement[];
  joins: ClientJoin[];
}
