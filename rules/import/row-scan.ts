import { CLOSING_HEADINGS } from '@/constants/fields';
import type { TableLayout } from '@/types/import-types';
import type { SkippedRow, SourceRow, Table } from '@/types/table-types';
import { readPolicyNo } from './cells/codes';
import { isDitto, isPlainRow, tidyCell } from './cells/text';
import { Columns, type LayoutChoices } from './columns';
import { headingScore, layoutKey } from './headings';
import { DAMAGE } from './rejects';
import { hasPolicyNo, isCutShort, isShifted, isSplitAmount, looksLikePolicy } from './row-kinds';

const HEADING_SEARCH_ROWS = 200;
const SAMPLE_ROWS = 20;

export interface TableStart {
  /** The spreadsheet row number of the headings, or 0 where there are none. */
  headingRow: number;
  headings: string[];
  /** The tidy rows above them, and the first ones below. */
  titles: string[][];
  sample: string[][];
}

/** Finds the heading row below any titles. Known headings count most, then words just above a policy. */
export function findStart(opening: string[][]): TableStart & { score: number } {
  const rows = opening.slice(0, HEADING_SEARCH_ROWS).map((row) => row.map(tidyCell));
  const filled = (row: string[]) => row.filter(Boolean).length;
  const firstPolicy = rows.findIndex((row) => filled(row) > 3 && hasPolicyNo(row));
  const scores = rows.slice(0, firstPolicy < 0 ? undefined : firstPolicy).map((row, index) => {
    if (hasPolicyNo(row)) return 0;
    const isAbovePolicy = filled(row) > 1 && hasPolicyNo(rows[index + 1] ?? []);
    return headingScore(row) * 2 + (isAbovePolicy ? 1 : 0);
  });
  const score = Math.max(0, ...scores);
  const headingRow = score > 0 ? scores.indexOf(score) + 1 : 0;
  return {
    score,
    headingRow,
    headings: rows[headingRow - 1] ?? [],
    titles: rows.slice(0, Math.max(0, headingRow - 1)),
    sample: rows.slice(headingRow),
  };
}

export function openingRows(table: Table) {
  const opening: string[][] = [];
  for (const { rows } of table.batches()) {
    opening.push(...rows.slice(0, HEADING_SEARCH_ROWS));
    if (opening.length >= HEADING_SEARCH_ROWS) break;
  }
  return opening;
}

/** What a scan tells of the rows that it meets. */
export interface RowVisitor {
  /** `tidy` is the whole row, with its dittos filled in. */
  policy(source: SourceRow, tidy: string[], columns: Columns): void;
  /** A title, footer or total. */
  note(note: SkippedRow, tidy: string[], columns: Columns): void;
}

/** Sorts a table's rows into policies and notes, and follows its headings as they change. */
export class RowScan {
  readonly layouts: TableLayout[] = [];
  private columns!: Columns;
  private width = 0;
  private isRejects = false;
  private above: string[] = [];

  constructor(
    start: TableStart,
    private readonly choices: LayoutChoices
  ) {
    this.open(start.headings, start.sample);
  }

  get current() {
    return this.columns;
  }

  private open(headings: string[], sample: string[][]) {
    this.columns = new Columns(headings, sample, this.choices);
    const { layout } = this.columns;
    if (!this.layouts.some(({ key }) => key === layout.key)) this.layouts.push(layout);
    this.width = headings.length;
    this.isRejects = headings.includes(CLOSING_HEADINGS.rejects);
    this.above = [];
  }

  /** Visits the rows below `headingRow`, and yields after each batch. */
  *scan(table: Table, file: string | null, headingRow: number, visitor: RowVisitor) {
    let recent: string[][] = [];
    const batches = table.batches()[Symbol.iterator]();
    for (let next = batches.next(); !next.done;) {
      const { firstRow, rows } = next.value;
      next = batches.next();
      recent = [...recent, ...rows.slice(-SAMPLE_ROWS)].slice(-SAMPLE_ROWS);
      const last = next.done && table.endsMidLine ? rows.length - 1 : -1;
      for (let index = Math.max(0, headingRow + 1 - firstRow); index < rows.length; index++) {
        const source = this.read(rows, index, file, firstRow + index, visitor, table);
        if (!source) continue;
        if (
          index === last &&
          isCutShort(source.raw, recent.slice(0, -1).filter(hasPolicyNo), this.width)
        )
          source.damage ??= DAMAGE.cutShort;
        visitor.policy(source, this.above, this.columns);
      }
      yield;
    }
  }

  private read(
    rows: string[][],
    index: number,
    file: string | null,
    row: number,
    visitor: RowVisitor,
    table: Table
  ): SourceRow | undefined {
    const { columns } = this;
    const raw = rows[index]!;
    const isPlain = isPlainRow(raw);
    const tidy = isPlain ? raw : this.tidy(raw);
    const cells = columns.cells(tidy);
    const read = readPolicyNo(cells.policyNo);
    const policyNo = typeof read === 'string' ? read : undefined;
    if (!policyNo) {
      if (!tidy.some(Boolean) || layoutKey(tidy) === columns.layout.key) return undefined;
      // Lists pasted one below the other may each have their own order of columns.
      if (headingScore(tidy) > 3)
        return void this.open(tidy, rows.slice(index + 1, index + SAMPLE_ROWS));
      if (!this.isRejects && !looksLikePolicy(tidy, cells))
        return void visitor.note(
          { file, row, reason: tidy.filter(Boolean).join(', ') },
          tidy,
          columns
        );
    }
    let damage: string | undefined;
    if (!isPlain && this.hasUndecodable(tidy)) damage = DAMAGE.undecodable;
    else if (table.delimiter && this.isShifted(tidy, table.delimiter)) damage = DAMAGE.shifted;
    else if (this.isRejects && Object.values(cells).filter(Boolean).length < 2)
      damage = DAMAGE.unmended;
    this.above = tidy;
    return {
      file,
      row,
      raw,
      cells,
      details: columns.details(tidy),
      policyNo,
      damage,
      listed: null,
    };
  }

  private tidy(raw: string[]) {
    return raw.map((cell, column) => {
      const tidy = tidyCell(cell);
      return isDitto(tidy) && column !== this.columns.at.policyNo
        ? (this.above[column] ?? '')
        : tidy;
    });
  }

  /** The rejects file quotes each row as it first came, which mending it leaves as it is. */
  private hasUndecodable(tidy: string[]) {
    const { fields } = this.columns.layout;
    return tidy.some(
      (cell, column) => cell.includes('\uFFFD') && (!this.isRejects || fields[column])
    );
  }

  private isShifted(tidy: string[], delimiter: string) {
    const { at, layout } = this.columns;
    if (tidy.length > this.width) return isShifted(tidy, layout.fields);
    return (
      delimiter === ',' &&
      ((at.installmentPremium >= 0 && isSplitAmount(tidy, layout.fields, at.installmentPremium)) ||
        (at.sumAssured >= 0 && isSplitAmount(tidy, layout.fields, at.sumAssured)))
    );
  }
}
