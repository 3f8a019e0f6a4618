import { isBlank } from '@/rules/import/cells/text';
import { cellReaders, readPolicyRow, type CellReaders } from '@/rules/import/policy-row';
import { rejectOf } from '@/rules/import/rejects';
import { RowReader, type FieldProblem } from '@/rules/import/row-reader';
import { newDraft, takeRegisterRow, type Draft } from '@/rules/import/sync/draft';
import { listingOf, UNREAD_LISTING } from '@/rules/import/sync/listed-terms';
import { digestWith, isCopyOf } from '@/rules/import/sync/statements';
import type { ClientDetails } from '@/types/client-types';
import type { RowPlace } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { Listing } from '@/types/statement-types';
import type { BookFacts, HeldStatement, ImportPlan } from '@/types/sync-types';
import type { Bill, DueList, ReadTable, Register, SourceRow } from '@/types/table-types';
import { monthOf } from '@/utils/days';
import { chunksOf } from '@/utils/pacing';

export type ReadStored = (numbers: number[]) => Promise<Map<number, BookFacts>>;

const PREVIEW_ROWS = 3;
const BILL_ROWS_AT_ONCE = 1000;

const sentences = (problems: FieldProblem[]) => problems.map(({ message }) => message).join(' ');

const noteOf = (
  { file, row }: RowPlace,
  { policyNo, holderName }: PolicyFacts,
  reason: string
) => ({
  file,
  row,
  policyNo,
  holderName,
  reason,
});

/** Reads the tables of one sync into a draft for each policy. Registers come first, then lists by date. */
export class PlanBuilder {
  readonly notes: Pick<ImportPlan, 'files' | 'duplicates' | 'rejected' | 'warnings' | 'preview'> = {
    files: [],
    duplicates: [],
    rejected: [],
    warnings: [],
    preview: [],
  };
  readonly drafts = new Map<number, Draft>();
  /** What the rows' own cells say of their holders. */
  readonly said: (ClientDetails & { policyNo: string })[] = [];
  /** The statement that each list or bill among the files is, new or held. */
  readonly chosen = new Set<HeldStatement>();

  /** `statements` are those that the book holds. The new ones are added to them. */
  constructor(
    private readonly today: Day,
    readonly statements: HeldStatement[],
    private readonly readStored: ReadStored,
    private readonly afterRows: (count: number) => Promise<void>
  ) {}

  async add(table: ReadTable) {
    const { name, kind, statement } = table;
    const read =
      table.kind === 'policies'
        ? await this.addRegister(table)
        : table.kind === 'dueList'
          ? await this.addList(table)
          : await this.addBill(table);
    this.notes.files.push({ name, kind, statement, ...read });
  }

  private draftOf(number: number, stored: Map<number, BookFacts>) {
    let draft = this.drafts.get(number);
    if (!draft) this.drafts.set(number, (draft = newDraft(stored.get(number))));
    return draft;
  }

  /** Gives each of these policies a draft, with what the book holds of it. */
  async open(numbers: number[]) {
    const stored = await this.readStored(numbers.filter((number) => !this.drafts.has(number)));
    return numbers.map((number) => this.draftOf(number, stored));
  }

  private async eachRow(
    table: Register | DueList,
    visit: (source: SourceRow, draft?: Draft) => void
  ) {
    let rows = 0;
    for (const sources of table.batches()) {
      const numbers: number[] = [];
      for (const { policyNo } of sources) if (policyNo) numbers.push(+policyNo);
      const drafts = await this.open(numbers);
      let next = 0;
      sources.forEach((source) => visit(source, source.policyNo ? drafts[next++] : undefined));
      rows += sources.length;
      await this.afterRows(sources.length);
    }
    return rows;
  }

  /** Reads a row over what is known or, failing that, over `earlier`. A bad row is rejected. */
  private read(
    source: SourceRow,
    readers: CellReaders,
    known?: PolicyFacts,
    earlier?: PolicyFacts
  ) {
    const { cells, details, policyNo, damage } = source;
    let reader = new RowReader(cells, details);
    let facts = damage ? undefined : readPolicyRow(reader, readers, known);
    if (!facts && !damage && earlier) {
      // Read as the next import of this file would read it, so that importing twice changes nothing.
      reader = new RowReader(cells, details);
      facts = readPolicyRow(reader, readers, earlier);
    }
    if (!facts) {
      const isStranger = policyNo && !known && cells.doc === '' && cells.installmentPremium === '';
      const lead = isStranger
        ? 'This policy is not in your book, so it needs all its details. '
        : '';
      const reason = damage ?? lead + sentences(reader.problems);
      return void this.notes.rejected.push(rejectOf(source, reason, readers.spelling));
    }
    if (reader.warnings.length > 0) {
      const reason = `${sentences(reader.warnings)} The policy imports without it.`;
      this.notes.warnings.push(noteOf(source, facts, reason));
    }
    if (!known && !earlier) this.said.push(facts);
    else if (cells.dob || cells.phone || cells.email) {
      this.said.push({
        policyNo: facts.policyNo,
        dob: cells.dob ? facts.dob : null,
        phone: cells.phone ? facts.phone : null,
        email: cells.email ? facts.email : null,
      });
    }
    return facts;
  }

  private noteRepeat(earlier: RowPlace, facts: PolicyFacts, { file, row }: RowPlace, use: string) {
    const reason = `Row ${row}${file ? ` of ${file}` : ''} has the same number, and is ${use}.`;
    this.notes.duplicates.push(noteOf(earlier, facts, reason));
  }

  private async addRegister(table: Register) {
    const { files, preview } = this.notes;
    const readers = cellReaders(this.today, table.spelling);
    const rows = await this.eachRow(table, (source, draft) => {
      const isRepeat = draft?.table === files.length;
      const known = isRepeat ? draft.base : draft?.facts;
      const facts = this.read(source, readers, known, isRepeat ? draft.facts : undefined);
      if (!facts || !draft) return;
      if (draft.place)
        this.noteRepeat(
          draft.place,
          draft.facts!,
          source,
          isRepeat ? 'used instead' : 'applied after it'
        );
      else if (preview.length < PREVIEW_ROWS) preview.push(facts);
      draft.base = known;
      draft.table = files.length;
      draft.place = { file: source.file, row: source.row };
      takeRegisterRow(draft, facts, !isBlank(source.cells.statedStatus), this.today);
    });
    return { rows, isKnown: false };
  }

  /** The statement that a table is: one that is there already, or a new one. */
  private identify({ name, kind, statement }: DueList | Bill, digest: number) {
    const { agentCode, branch, month, batch, isWhole, premium, commission, tax, net } = statement;
    const id = this.statements.reduce((last, other) => Math.max(last, other.id), 0) + 1;
    // prettier-ignore
    const fresh: HeldStatement = {
      id, kind, fileName: name, agentCode, branch, month, batch, isWhole, premium, commission, tax, net, digest,
      agency: null, isNew: true,
    };
    const held = this.statements.find((other) => isCopyOf(fresh, other));
    if (!held) this.statements.push(fresh);
    const isRepeat = held !== undefined && this.chosen.has(held);
    this.chosen.add(held ?? fresh);
    return { held: held ?? fresh, isKnown: held !== undefined, isRepeat };
  }

  private async addList(table: DueList) {
    const found = new Map<number, Listing>();
    const readers = cellReaders(this.today, table.spelling);
    const rows = await this.eachRow(table, (source, draft) => {
      const facts = this.read(source, readers, draft?.listed ?? draft?.facts);
      if (!draft) return;
      const number = Number(source.policyNo);
      const earlier = found.get(number);
      // A row that cannot be read still shows that its policy has not dropped off the list.
      if (!facts) return void found.set(number, earlier ?? UNREAD_LISTING);
      if (earlier?.fup) this.noteRepeat(draft.place!, facts, source, 'used instead');
      const hasFup = !isBlank(source.cells.fup);
      found.set(
        number,
        hasFup ? listingOf(facts, source.listed!, table.statement.month) : UNREAD_LISTING
      );
      draft.listed = facts;
      draft.place = { file: source.file, row: source.row };
    });
    let digest = 0;
    found.forEach(({ fup, premium, commission, ppt }, number) => {
      digest = digestWith(digest, number, fup && monthOf(fup), premium, commission, ppt);
    });
    const { held: list, isKnown, isRepeat } = this.identify(table, digest);
    if (!isRepeat)
      found.forEach((listing, number) =>
        (this.drafts.get(number)!.listings ??= []).push({ ...listing, list })
      );
    return { rows, isKnown };
  }

  private async addBill(table: Bill) {
    const digest = table.receipts.reduce(
      (sum, row) =>
        digestWith(sum, Number(row.policyNo), row.dueDate, row.paidOn, row.premium, row.commission),
      0
    );
    const { held: bill, isKnown, isRepeat } = this.identify(table, digest);
    for (const rows of chunksOf(isRepeat ? [] : table.receipts, BILL_ROWS_AT_ONCE)) {
      await this.open(rows.map(({ policyNo }) => Number(policyNo)));
      for (const row of rows) {
        const draft = this.drafts.get(Number(row.policyNo))!;
        (draft.billed ??= []).push({ row, bill });
        draft.place ??= row;
      }
      await this.afterRows(rows.length);
    }
    table.rejected.forEach((reject) => this.notes.rejected.push(reject));
    return { rows: table.receipts.length + table.rejected.length, isKnown };
  }
}
