import { meaningOf } from '../headings';
import { bandAround, headsPolicies, type HeadingBand } from './heading-band';
import { lineText, linesOf, textOf, type Glyph } from './lines';
import {
  columnOf,
  isGrid,
  isRowLine,
  placeTokens,
  tokensOf,
  widen,
  type Column,
  type Token,
} from './placing';
import { Wrapping, type PrintedRow, type TableLine } from './wrapping';

interface PageLine extends TableLine {
  tokens: Token[];
}

/** Turns the pages of a document into rows of cells. A title, footer or total is a row of one cell. */
export class PrintedRows {
  readonly rows: string[][] = [];
  private columns: Column[] = [];
  private readonly wrapping = new Wrapping();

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
    const isInGrid = isGrid(
      mains.map(({ tokens }) => tokens),
      columns
    );
    for (const line of mains) line.row = this.rowOf(line, isInGrid);

    this.rows.push(...this.wrapping.rowsOf(lines, columns));
  }

  private rowOf({ tokens, size }: PageLine, isInGrid: boolean): PrintedRow {
    const cells = this.columns.map(() => '');
    const spans: PrintedRow['spans'] = [];
    placeTokens(tokens, this.columns, size, isInGrid).forEach((at, index) => {
      const { text, left, right } = tokens[index]!;
      cells[at] = cells[at] ? `${cells[at]} ${text}` : text;
      spans[at] = { left: spans[at]?.left ?? left, right };
    });
    return { cells, spans, linesAbove: 0 };
  }
}
