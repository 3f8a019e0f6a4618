import type { CellValue } from 'hucre';
import { IMPORT_LIMITS } from '@/constants/limits';
import { cellTooLong, pastLimit } from './refusals';

export interface Merge {
  startRow: number;
  endRow: number;
  startCol: number;
}

const NO_CELLS: string[] = [];
const TYPED_DATE = /^(\d\d?)[-/.]\d\d?[-/.]\d\d(?:\d\d)?$/;
/** Fewer dates than this can all fall by the 12th by chance. */
const ENOUGH_DATES = 5;

/** Gathers a sheet's cells as the text that a CSV would hold. */
export class SheetRows {
  private readonly rows: string[][] = [];
  private filled = 0;
  /** The cells that are real dates, and the columns in which other dates stayed as text. */
  private readonly dates: { cells: string[]; column: number }[] = [];
  private readonly textDateColumns = new Set<number>();
  private canBeHalfConverted = true;

  add(index: number, values: CellValue[]) {
    let width = values.length;
    while (width > 0 && (values[width - 1] ?? '') === '') width--;
    if (width === 0) return;
    if (++this.filled > IMPORT_LIMITS.rows + 1) throw pastLimit(IMPORT_LIMITS.rows, 'rows');
    if (index >= IMPORT_LIMITS.lines) throw pastLimit(IMPORT_LIMITS.lines, 'lines');
    if (width > IMPORT_LIMITS.columns) throw pastLimit(IMPORT_LIMITS.columns, 'columns');
    const cells: string[] = [];
    for (let column = 0; column < width; column++) {
      const value = values[column];
      const text =
        value instanceof Date ? this.dateText(value, cells, column) : String(value ?? '');
      if (text.length > IMPORT_LIMITS.cellLength) throw cellTooLong(index + 1);
      if (this.canBeHalfConverted && typeof value === 'string') this.noteText(text, column);
      cells.push(text);
    }
    while (this.rows.length < index) this.rows.push(NO_CELLS);
    this.rows[index] = cells;
  }

  private dateText(date: Date, cells: string[], column: number) {
    if (Number.isNaN(date.getTime())) return '#VALUE!';
    if (date.getUTCDate() > 12) this.canBeHalfConverted = false;
    if (this.canBeHalfConverted) this.dates.push({ cells, column });
    return date.toISOString().split('T')[0]!;
  }

  private noteText(text: string, column: number) {
    const day = TYPED_DATE.exec(text)?.[1];
    if (!day) return;
    if (Number(day) > 12) this.textDateColumns.add(column);
    else this.canBeHalfConverted = false;
  }

  /**
   * A spreadsheet set to American dates takes 05/03/2020 for 3 May, and leaves 25/03/2020 as text.
   * Where every date shows that pattern, they are put back as they were typed.
   */
  private restoreTypedDates() {
    const converted = this.dates.filter(({ column }) => this.textDateColumns.has(column));
    if (!this.canBeHalfConverted || converted.length < ENOUGH_DATES) return;
    for (const { cells, column } of converted)
      cells[column] = cells[column]!.replace(/^(\d+)-(\d\d)-(\d\d)$/, '$2/$3/$1');
  }

  /** A cell merged down several rows, such as one holder's name, belongs to each of them. */
  finish(merges: Merge[] = []) {
    this.restoreTypedDates();
    const { rows } = this;
    for (const { startRow, endRow, startCol } of merges) {
      const [top, text] = [rows[startRow], rows[startRow]?.[startCol]];
      for (let at = startRow + 1; top && text && at <= Math.min(endRow, rows.length - 1); at++) {
        const cells = rows[at]!;
        if (cells === NO_CELLS || /^\d{9}$/.test(text)) break;
        while (cells.length < startCol) cells.push('');
        cells[startCol] = text;
      }
    }
    return rows;
  }
}
