import type { TableLayout } from '@/types/import-types';
import type { Day, Paise } from '@/types/policy-types';
import type { StatementKind } from '@/types/statement-types';
import type { SkippedRow, SourceRow, Spelling } from '@/types/table-types';
import type { Columns } from '../columns';
import type { RowVisitor } from '../row-scan';
import { statementColumns, type StatementColumns } from './rows';
import { Statement } from './statement';
import {
  amountsIn,
  differ,
  isFooter,
  isGrandTotal,
  kindOf,
  lineOf,
  readTitle,
  type Titles,
} from './titles';

const NOTHING: Titles = {};

/**
 * Gathers a document's rows into statements. There is usually one, but a year of them may have been
 * merged or pasted together: each ends at its Grand Total, or where another's title begins.
 */
export class StatementSplitter implements RowVisitor {
  readonly statements: Statement[] = [];
  /** What has been said since the last row, which may be of the next statement. */
  private pending = NOTHING;
  private unfinished = '';
  private layout: TableLayout | undefined;
  private at!: StatementColumns;

  constructor(
    private kind: StatementKind,
    private readonly spelling: Spelling,
    private readonly today: Day
  ) {}

  private open() {
    let current = this.statements.at(-1);
    if (
      !current ||
      current.grandTotal ||
      current.kind !== this.kind ||
      differ(current.titles, this.pending)
    )
      this.statements.push((current = new Statement(this.kind, {}, this.spelling, this.today)));
    current.titles = { ...this.pending, ...current.titles };
    this.pending = NOTHING;
    return current;
  }

  /** A total of something before any row is a summary's. A total of nothing is an empty statement's. */
  private close(total: Paise[]) {
    const current = this.statements.at(-1);
    if ((current && !current.grandTotal) || total.every((amount) => amount === 0))
      this.open().grandTotal = total;
  }

  /** Takes the kind of the rows to come from their headings. */
  follow(layout: TableLayout) {
    if (layout === this.layout) return;
    const kind = kindOf(layout.headings, []);
    if (kind !== 'policies') this.kind = kind;
    this.layout = layout;
    this.at = statementColumns(layout.headings);
  }

  policy(source: SourceRow, tidy: string[], { layout }: Columns) {
    this.follow(layout);
    const current = this.statements.at(-1);
    // A Grand Total can be printed on every page.
    if (current?.grandTotal && current.goesOnWith(tidy, this.at)) current.grandTotal = undefined;
    const goesOn =
      current && this.pending === NOTHING && !current.grandTotal && current.kind === this.kind;
    (goesOn ? current : this.open()).add(source, tidy, this.at);
  }

  note(note: SkippedRow, tidy: string[], columns?: Columns) {
    if (columns) this.follow(columns.layout);
    const line = `${this.unfinished} ${lineOf(tidy)}`.trim();
    // A Grand Total that wraps has its last figure on the next line.
    const wraps = this.unfinished === '' && isGrandTotal(line) && /:$|^\D*$/.test(line);
    this.unfinished = wraps ? line : '';
    if (wraps) return;
    const titles = readTitle(line, this.spelling.amounts);
    const current = this.statements.at(-1);
    if (isGrandTotal(line)) this.close(amountsIn(line, this.spelling.amounts));
    else if (current && isFooter(line) && !differ(current.titles, titles))
      current.titles = { ...titles, ...current.titles };
    else this.pending = { ...this.pending, ...titles };
    this.statements.at(-1)?.skipped.push(note);
  }

  /** A bill's summary may follow its rows. */
  finish() {
    const last = this.statements.at(-1);
    if (last && !differ(last.titles, this.pending))
      last.titles = { ...this.pending, ...last.titles };
    return this.statements;
  }
}
