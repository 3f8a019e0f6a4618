import { distance, drop, joinWrapped, textOf, type Line, type Phrase, type Span } from './lines';
import { isNote, type Column } from './placing';
import { MODE, shapeOf, WORDS } from './shapes';

// In ems, between baselines.
const WIDEST_LINE_SPACING = 1.75;
const HALF_LINE = 0.8;
/** Gaps that differ by less are the same. */
const SAME_GAP = 0.06;
/** How far a wrapped line may be out of line with its cell, within a page and over a page's end. */
const OUT_OF_LINE = { near: 12, overleaf: 0.5 };
const PAGE_WORDS = /^\W*(?:page|contd|continued|end of)\b|^[-=_*]{3}/i;

export interface PrintedRow {
  cells: string[];
  /** Where each cell's main line lies. */
  spans: (Span | undefined)[];
  linesAbove: number;
}

export interface TableLine extends Line {
  text: string;
  /** Set for the main line of a row. */
  row?: PrintedRow;
}

/** A date, amount or mode has a second line only if it needs one, or is still a value with it. */
function canExtend(cell: string, more: string, { shape }: Column) {
  const fits = (text: string) => (shapeOf(text) & shape) > 0;
  if (shape & WORDS || fits(joinWrapped(cell, more)) || fits(joinWrapped(more, cell))) return true;
  return cell === '' ? /\d|-$/.test(more) || shape === MODE : !fits(cell);
}

/** By the edges or the middles, since a cell may be set to either side or centred. */
const misalignment = (a: Span, b: Span) =>
  Math.min(
    Math.abs(a.left - b.left),
    Math.abs(a.right - b.right),
    Math.abs(a.left + a.right - b.left - b.right) / 2
  );

/** Gives the further lines of wrapped cells to their rows, and learns how the document sets them. */
export class Wrapping {
  private columns: Column[] = [];
  /** Cells sit at the foot of their rows, as a spreadsheet prints them, so a wrapped one starts above. */
  private wrapsUpward = false;
  private isCentred = false;
  /** The closest that full lines have come, which is how far apart those of one cell are. */
  private spacing = WIDEST_LINE_SPACING;
  /** For a row that a page's end has cut: the row before it, and lines that await the row after. */
  private lastRow: PrintedRow | undefined;
  private carried: TableLine[] = [];

  /** The rows of a page's lines under one set of headings. Any other line is a row of one cell. */
  rowsOf(lines: TableLine[], columns: Column[]) {
    this.columns = columns;
    lines.forEach((line, index) => {
      const above = lines[index - 1];
      const gap = above && (line.row || above.row) ? drop(above, line) : Infinity;
      this.isCentred ||= gap < HALF_LINE;
      this.spacing = Math.min(this.spacing, Math.max(1, gap < HALF_LINE ? gap * 2 : gap));
    });
    const rows: string[][] = [];
    let loose: TableLine[] = [];
    let above: TableLine | undefined;
    for (const line of [...lines, undefined]) {
      if (line && !line.row) {
        loose.push(line);
        continue;
      }
      for (const note of this.share(above, loose, line)) rows.push([note.text]);
      if (!line?.row) break;
      for (const start of this.carried.splice(0).reverse()) this.extend(line.row, start, true);
      rows.push(line.row.cells);
      [above, loose, this.lastRow] = [line, [], line.row];
    }
    return rows;
  }

  /** Of the lines between two rows, some end the one and some start the other. Returns the rest. */
  private share(above: TableLine | undefined, loose: TableLine[], below: TableLine | undefined) {
    if (loose.length === 0 || !(above || below)) return loose;
    const all = [above, ...loose, below];
    /** Above each loose line, and below the last. */
    const gaps = all.slice(1).map((line, at) => (line && all[at] ? drop(all[at], line) : Infinity));
    const limit = above && below ? WIDEST_LINE_SPACING : this.spacing + 3 * SAME_GAP;
    const wraps = (at: number, main: TableLine | undefined, gap: number) =>
      main && gaps[gap]! <= limit && this.cellsOf(loose[at]!, main.row!, OUT_OF_LINE.near);
    let [ends, starts] = [0, loose.length];
    while (ends < loose.length && wraps(ends, above, ends)) ends++;
    while (starts > 0 && wraps(starts - 1, below, starts)) starts--;
    if (!above && starts < loose.length) this.wrapsUpward = true;
    if (starts < ends)
      ends = starts += this.border(gaps.slice(starts, ends + 1), above!.row!.linesAbove - starts);
    for (const line of loose.slice(0, ends)) this.extend(above!.row!, line, false);
    for (const line of loose.slice(starts).reverse()) this.extend(below!.row!, line, true);

    const rest = loose.slice(ends, starts);
    const cut = above?.row ?? this.lastRow;
    if ((above && below) || !cut || (above && !this.wrapsUpward && !this.isCentred)) return rest;
    return rest.filter((line) => {
      if (!this.cellsOf(line, cut, OUT_OF_LINE.overleaf)) return true;
      if (above) this.carried.push(line);
      else this.extend(cut, line, false);
      return false;
    });
  }

  /** Where both rows could claim a line, the widest gap parts them. A centred row has as many lines below as above. */
  private border(gaps: number[], ifCentred: number) {
    const widest = gaps.map((gap) => gap >= Math.max(...gaps) - SAME_GAP);
    if (this.isCentred && widest[ifCentred]) return ifCentred;
    return this.wrapsUpward ? widest.indexOf(true) : widest.lastIndexOf(true);
  }

  private extend(row: PrintedRow, line: TableLine, isAbove: boolean) {
    if (isAbove) row.linesAbove++;
    for (const [at, text] of this.cellsOf(line, row, OUT_OF_LINE.near) ?? [])
      row.cells[at] = isAbove
        ? joinWrapped(text, row.cells[at]!)
        : joinWrapped(row.cells[at]!, text);
  }

  /** A line's phrases by column, if each can be more of that row's cell there. */
  private cellsOf(line: TableLine, row: PrintedRow, within: number) {
    if (isNote(line.text) || PAGE_WORDS.test(line.text) || row.cells.length !== this.columns.length)
      return undefined;
    const cells = line.phrases.map(
      (phrase) => [this.columnOf(phrase, row, within * line.size), textOf(phrase)] as const
    );
    return cells.every(([at]) => at >= 0) ? cells : undefined;
  }

  private columnOf(phrase: Phrase, row: PrintedRow, within: number) {
    const text = textOf(phrase);
    const isWords = (shapeOf(text) & WORDS) > 0 && phrase.words.length < 8;
    let [nearest, least] = [-1, Infinity];
    this.columns.forEach((column, at) => {
      const span = row.spans[at] ?? column;
      const isUnder = Math.min(distance(phrase, span), distance(phrase, column)) < 0;
      // Words may lie anywhere near their cell, and anything else only under its own column.
      if (
        !(isWords && column.shape & WORDS) &&
        !(isUnder && canExtend(row.cells[at]!, text, column))
      )
        return;
      const away = misalignment(phrase, span);
      const cost = away + (isUnder ? 0 : within);
      if (away < within && cost < least) [nearest, least] = [at, cost];
    });
    return nearest;
  }
}
