import { meaningOf } from '../headings';
import { bandAround, headsPolicies, type HeadingBand } from './heading-band';
import {
  distance,
  drop,
  joinWrapped,
  lineText,
  linesOf,
  textOf,
  type Glyph,
  type Line,
  type Phrase,
  type Span,
} from './lines';
import {
  columnOf,
  isNote,
  isRowLine,
  placeTokens,
  tokensOf,
  widen,
  type Column,
  type Token,
} from './placing';
import { shapeOf, WORDS } from './shapes';

/** In ems. The lines of one cell are no further apart, and gaps that differ by less are the same. */
const LINE_SPACING = 1.75;
const SAME_GAP = 0.06;

interface PageLine extends Line {
  text: string;
  tokens: Token[];
  /** Set for the main line of a row. */
  row?: PrintedRow;
}

interface PrintedRow {
  cells: string[];
  /** Where each cell's main line lies. */
  spans: (Span | undefined)[];
}

/** Turns the pages of a document into rows of cells. A title, footer or total is a row of one cell. */
export class PrintedRows {
  readonly rows: string[][] = [];
  private columns: Column[] = [];
  /** Cells sit at the foot of their rows, as a spreadsheet prints them, so that a wrapped one starts above. */
  private wrapsUpward = false;

  addPage(glyphs: Glyph[]) {
    const lines = linesOf(glyphs).map((line): PageLine => ({
      ...line,
      text: lineText(line),
      tokens: tokensOf(line),
    }));
    let start = 0;
    for (let index = 0; index < lines.length; index++) {
      const band = this.headingsAt(lines, index, start);
      if (!band) continue;
      this.addLines(lines.slice(start, band.first));
      this.columns = band.headings.map(columnOf);
      this.rows.push(this.columns.map(({ heading }) => heading));
      start = (index = band.last) + 1;
    }
    this.addLines(lines.slice(start));
  }

  private headingsAt(lines: PageLine[], index: number, start: number): HeadingBand | undefined {
    const isWords = (at: number) =>
      at >= start && at < lines.length && !/\d\d|:/.test(lines[at]!.text);
    if (!isWords(index)) return undefined;
    const { tokens, phrases } = lines[index]!;
    const next = lines[index + 1];
    const isAboveFirstRow =
      this.columns.length === 0 &&
      phrases.length > 2 &&
      next &&
      isRowLine(next.tokens, next.text, phrases.length);
    if (!isAboveFirstRow && (tokens.length < 2 || !tokens.some(({ text }) => meaningOf(text))))
      return undefined;
    const band = bandAround(lines, index, isWords);
    const isTitle = phrases.length === 1 && band.headings.length < 4;
    return isAboveFirstRow || (!isTitle && headsPolicies(band.headings)) ? band : undefined;
  }

  private addLines(lines: PageLine[]) {
    const { columns } = this;
    if (columns.length === 0)
      return void this.rows.push(...lines.map(({ phrases }) => phrases.map(textOf)));
    const mains = lines.filter(({ tokens, text }) => isRowLine(tokens, text, columns.length));
    for (const { phrases } of mains) widen(columns, phrases);
    for (const line of mains) line.row = this.rowOf(line);

    let loose: PageLine[] = [];
    let above: PageLine | undefined;
    for (const line of lines) {
      if (!line.row) loose.push(line);
      else {
        this.addLoose(above, loose, line);
        this.rows.push(line.row.cells);
        [above, loose] = [line, []];
      }
    }
    this.addLoose(above, loose, undefined);
  }

  private rowOf({ tokens, size }: PageLine): PrintedRow {
    const cells = this.columns.map(() => '');
    const spans: PrintedRow['spans'] = [];
    placeTokens(tokens, this.columns, size).forEach((at, index) => {
      const { text, left, right } = tokens[index]!;
      cells[at] = cells[at] ? `${cells[at]} ${text}` : text;
      spans[at] = { left: spans[at]?.left ?? left, right };
    });
    return { cells, spans };
  }

  /** The lines between two rows: the rest of the one, notes, and the start of the other. */
  private addLoose(above: PageLine | undefined, loose: PageLine[], below: PageLine | undefined) {
    if (loose.length === 0) return;
    const all = [above, ...loose, below];
    /** Above each loose line, and below the last. */
    const gaps = all
      .slice(1)
      .map((line, index) => (line && all[index] ? drop(all[index], line) : Infinity));
    const wraps = (line: PageLine, main: PageLine | undefined, gap: number) =>
      main && gap <= LINE_SPACING && this.wrappedCells(line, main.row!) !== undefined;
    let [ends, starts] = [0, loose.length];
    while (ends < loose.length && wraps(loose[ends]!, above, gaps[ends]!)) ends++;
    while (starts > 0 && wraps(loose[starts - 1]!, below, gaps[starts]!)) starts--;
    if (!above && starts < loose.length) this.wrapsUpward = true;
    // Where both rows could claim a line, the widest gap is the border between them.
    if (starts < ends) {
      const open = gaps.slice(starts, ends + 1);
      const widest = open.map((gap) => gap >= Math.max(...open) - SAME_GAP);
      ends = starts += this.wrapsUpward ? widest.indexOf(true) : widest.lastIndexOf(true);
    }
    for (const line of loose.slice(0, ends)) this.extend(above!.row!, line, false);
    for (const line of loose.slice(ends, starts)) this.rows.push([line.text]);
    for (const line of loose.slice(starts).reverse()) this.extend(below!.row!, line, true);
  }

  private extend(row: PrintedRow, line: PageLine, isAbove: boolean) {
    for (const [at, text] of this.wrappedCells(line, row)!)
      row.cells[at] = isAbove
        ? joinWrapped(text, row.cells[at]!)
        : joinWrapped(row.cells[at]!, text);
  }

  /** A line's phrases by column, if each can be more of that row's cell there. */
  private wrappedCells(line: PageLine, row: PrintedRow) {
    if (isNote(line.text) || /^\W*(?:page|contd|continued|end of)\b|^[-=_*]{3}/i.test(line.text))
      return undefined;
    const cells = line.phrases.map(
      (phrase) => [this.columnUnder(phrase, row, line.size), textOf(phrase)] as const
    );
    return cells.every(([at]) => at >= 0) ? cells : undefined;
  }

  private columnUnder(phrase: Phrase, row: PrintedRow, em: number) {
    const text = textOf(phrase);
    const isWords = (shapeOf(text) & WORDS) > 0 && phrase.words.length < 8;
    let [nearest, least] = [-1, Infinity];
    this.columns.forEach((column, at) => {
      const span = row.spans[at] ?? column;
      const isUnder = Math.min(distance(phrase, span), distance(phrase, column)) < 0;
      // A name may lie anywhere between its neighbours, and anything else only under its own column.
      const takesWords = isWords && column.shape & WORDS;
      if (!takesWords && (!isUnder || this.isWhole(row.cells[at]!, column))) return;
      const away =
        Math.min(
          Math.abs(phrase.left - span.left),
          Math.abs(phrase.right - span.right),
          Math.abs(phrase.left + phrase.right - span.left - span.right) / 2
        ) / em;
      const cost = (isUnder ? 0 : 100) + away;
      if (cost < least && away < 12) [nearest, least] = [at, cost];
    });
    return nearest;
  }

  /** A cell that holds a whole date or amount has no second line. */
  private isWhole(cell: string, column: Column) {
    return (
      cell !== '' &&
      !(column.shape & WORDS) &&
      meaningOf(column.heading) !== 'mode' &&
      (shapeOf(cell) & column.shape) > 0
    );
  }
}
