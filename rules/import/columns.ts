import { FIELD_LABELS } from '@/constants/fields';
import type { ColumnChoices, Field, PolicyCells, TableLayout } from '@/types/import-types';
import { AgentError } from '@/utils/errors';
import { isBlank, tidyCell } from './cells/text';
import { layoutKey, matchHeadings } from './headings';
import { mapFields } from './policy-cells';
import { hasPolicyNo } from './row-kinds';

/** The agent's choices of column, by layout key. */
export type LayoutChoices = Record<string, ColumnChoices>;

/** The file can be read once the agent says what a column holds. */
export class ColumnsNeeded extends AgentError {
  constructor(
    message: string,
    readonly layout: TableLayout
  ) {
    super(message);
  }
}

const LONGEST_DETAIL = 1000;

/** Turns the rows under one heading row into cells by field. */
export class Columns {
  readonly layout: TableLayout;
  readonly at: Record<Field, number>;
  private readonly kept: [column: number, name: string][] = [];

  constructor(headings: string[], sample: string[][], choices: LayoutChoices) {
    const key = layoutKey(headings);
    const { fields, contested } = matchHeadings(headings, choices[key]);
    const policyRows = sample.filter(hasPolicyNo);
    const examples = headings.map(
      (_, column) => policyRows.find((row) => row[column])?.[column]?.slice(0, 80) ?? ''
    );
    this.layout = { key, headings, fields, examples };
    this.at = mapFields((field) => fields.indexOf(field));
    fields.forEach((use, column) => {
      if (use !== 'detail') return;
      const name = headings[column]!.replace(/\s+/g, ' ').slice(0, 60) || 'Column';
      const isTaken = name === 'Column' || this.kept.some(([, other]) => other === name);
      this.kept.push([column, isTaken ? `${name} ${column + 1}` : name]);
    });
    if (contested) {
      throw new ColumnsNeeded(
        `Two columns are both headed as ${FIELD_LABELS[contested]}. Choose which one to read.`,
        this.layout
      );
    }
    if (this.at.policyNo < 0) {
      throw new ColumnsNeeded(
        'No column is headed as the policy number. Choose the one that holds it.',
        this.layout
      );
    }
  }

  /** Of a tidy row. Written out, because a loop over the fields is much slower. */
  cells(row: string[]): PolicyCells {
    const { at } = this;
    return {
      policyNo: cellAt(row, at.policyNo),
      holderName: cellAt(row, at.holderName),
      dob: cellAt(row, at.dob),
      phone: cellAt(row, at.phone),
      email: cellAt(row, at.email),
      planNo: cellAt(row, at.planNo),
      term: cellAt(row, at.term),
      ppt: cellAt(row, at.ppt),
      mode: cellAt(row, at.mode),
      sumAssured: cellAt(row, at.sumAssured),
      installmentPremium: cellAt(row, at.installmentPremium),
      doc: cellAt(row, at.doc),
      fup: cellAt(row, at.fup),
      maturityDate: cellAt(row, at.maturityDate),
      statedStatus: cellAt(row, at.statedStatus),
      paidBy: cellAt(row, at.paidBy),
      familyCode: cellAt(row, at.familyCode),
    };
  }

  /** Of a tidy row. */
  details(row: string[]): Record<string, string> | null {
    if (this.kept.length === 0) return null;
    const filled = this.kept.filter(([column]) => !isBlank(cellAt(row, column)));
    return filled.length === 0
      ? null
      : Object.fromEntries(
          filled.map(([column, name]) => [name, row[column]!.slice(0, LONGEST_DETAIL)])
        );
  }

  /** Of a row as it was written. */
  cell(raw: string[], field: Field) {
    return tidyCell(cellAt(raw, this.at[field]));
  }
}

/** A column of -1 is one that the table lacks. */
export const cellAt = (row: string[], column: number) => (column < 0 ? '' : (row[column] ?? ''));
