import { FIELD_LABELS } from '@/constants/fields';
import type { Field, PolicyCells } from '@/types/import-types';
import { Problem } from './cells/problem';
import { isBlank } from './cells/text';

export interface FieldProblem {
  field: Field;
  message: string;
}

const SHOWN_LENGTH = 30;
const LONGEST_VALUE = 300;
const TOO_LONG = new Problem('is far too long');

/** Reads one row's cells, and gathers what is wrong with them. */
export class RowReader {
  readonly problems: FieldProblem[] = [];
  /** Values that were left out without rejecting the row. */
  readonly warnings: FieldProblem[] = [];

  constructor(
    readonly cells: PolicyCells,
    readonly details: Record<string, string> | null = null
  ) {}

  /** The cell's value, or undefined when it is blank or unreadable. */
  read<Value>(field: Field, reader: (cell: string) => Value | Problem, into?: FieldProblem[]) {
    const cell = this.cells[field];
    if (cell === '') return undefined;
    const value = cell.length > LONGEST_VALUE ? TOO_LONG : reader(cell);
    if (typeof value !== 'object' || !(value instanceof Problem)) return value as Value;
    if (!isBlank(cell)) this.fault(field, value.why, into);
    return undefined;
  }

  fault(field: Field, why: string, into = this.problems) {
    const cell = this.cells[field];
    const shown = cell.length > SHOWN_LENGTH ? `${cell.slice(0, SHOWN_LENGTH)}…` : cell;
    into.push({
      field,
      message: `${FIELD_LABELS[field]} ${isBlank(cell) ? '' : `“${shown}” `}${why}.`,
    });
  }

  /** Passes a value on, and reports its absence unless its cell is at fault already. */
  need<Value>(field: Field, value: Value | undefined) {
    if (value === undefined && !this.problems.some((problem) => problem.field === field)) {
      this.fault(field, 'is missing');
    }
    return value;
  }
}
