import { FIELD_LABELS } from '@/constants/fields';
import { hasDecimalComma } from '@/rules/import/cells/amounts';
import { MONTH_FIRST, readWrittenDate } from '@/rules/import/cells/dates';
import { Problem } from '@/rules/import/cells/problem';
import { tidyCell } from '@/rules/import/cells/text';
import { layoutKey, matchHeadings } from '@/rules/import/headings';
import { mapFields } from '@/rules/import/policy-cells';
import type { Spelling } from '@/rules/import/policy-row';
import type { ColumnChoices, Field, PolicyCells, TableLayout } from '@/types/import-types';
import { AgentError } from '@/utils/errors';
import { hasPolicyNo, NO_POLICY_NUMBERS, rowBatches, type TableStart } from './csv-table';

/** The file can be read once the agent says what a column holds. */
export class ColumnsNeeded extends AgentError {
  constructor(
    message: string,
    readonly layout: TableLayout
  ) {
    super(message);
  }
}

/** Turns the rows under one heading row into cells by field. */
export class Columns {
  readonly layout: TableLayout;
  private readonly at: Record<Field, number>;

  constructor(headings: string[], sample: string[][], choices: Record<string, ColumnChoices>) {
    const key = layoutKey(headings);
    const { fields, contested } = matchHeadings(headings, choices[key]);
    const policyRows = sample.filter(hasPolicyNo);
    const examples = headings.map(
      (_, column) => policyRows.find((row) => row[column])?.[column] ?? ''
    );
    this.layout = { key, headings, fields, examples };
    this.at = mapFields((field) => fields.indexOf(field));
    if (contested) {
      throw new ColumnsNeeded(
        `Two columns are both headed as ${FIELD_LABELS[contested]}. Choose which one to read.`,
        this.layout
      );
    }
    if (this.at.policyNo >= 0) return;
    if (policyRows.length === 0) throw new AgentError(NO_POLICY_NUMBERS);
    throw new ColumnsNeeded(
      'No column is headed as the policy number. Choose the one that holds it.',
      this.layout
    );
  }

  cell(row: string[], field: Field) {
    const column = this.at[field];
    return column < 0 ? '' : tidyCell(row[column] ?? '');
  }

  // Written out, because this runs for every row and a loop over the fields is much slower.
  cells(row: string[]): PolicyCells {
    return {
      policyNo: this.cell(row, 'policyNo'),
      holderName: this.cell(row, 'holderName'),
      dob: this.cell(row, 'dob'),
      phone: this.cell(row, 'phone'),
      email: this.cell(row, 'email'),
      planNo: this.cell(row, 'planNo'),
      term: this.cell(row, 'term'),
      ppt: this.cell(row, 'ppt'),
      mode: this.cell(row, 'mode'),
      sumAssured: this.cell(row, 'sumAssured'),
      installmentPremium: this.cell(row, 'installmentPremium'),
      doc: this.cell(row, 'doc'),
      fup: this.cell(row, 'fup'),
      maturityDate: this.cell(row, 'maturityDate'),
      statedStatus: this.cell(row, 'statedStatus'),
    };
  }
}

const ENOUGH_FIRSTS = 3;

/** What only the whole of one CSV can tell about how its dates and amounts are written. */
export class FileSpelling implements Spelling {
  readonly amounts: Spelling['amounts'];
  /** A spreadsheet turns 03/2027 into 01/03/2027, which is not the day that the premium is due. */
  readonly fupIsMonth: boolean;
  private monthFirstExample: string | undefined;
  private hasDayFirst = false;

  constructor(text: string, { delimiter, sample }: TableStart, columns: Columns) {
    function* everyRow() {
      for (const { rows } of rowBatches(text, delimiter)) yield* rows;
    }
    const anyRow = (test: (row: string[]) => boolean) => {
      for (const row of everyRow()) if (test(row)) return true;
      return false;
    };
    let usesComma: boolean | undefined;
    this.amounts = {
      allowsDecimalComma: delimiter === ';',
      usesDecimalComma: () =>
        (usesComma ??=
          delimiter === ';' &&
          anyRow(
            (row) =>
              hasDecimalComma(columns.cell(row, 'installmentPremium')) ||
              hasDecimalComma(columns.cell(row, 'sumAssured'))
          )),
    };
    const dateIn = (row: string[], field: Field) => {
      const written = this.readDate(columns.cell(row, field));
      return written instanceof Problem ? 0 : written.date;
    };
    const firsts = sample.filter(
      (row) => dateIn(row, 'fup') === 1 && dateIn(row, 'doc') !== 1 && dateIn(row, 'doc') > 0
    );
    this.fupIsMonth = firsts.length >= ENOUGH_FIRSTS && !anyRow((row) => dateIn(row, 'fup') > 1);
  }

  readonly readDate = (cell: string) => {
    const written = readWrittenDate(cell);
    if (written === MONTH_FIRST) this.monthFirstExample ??= cell;
    else if (!(written instanceof Problem) && written.provesDayFirst) this.hasDayFirst = true;
    return written;
  };

  readonly readFup = (cell: string) => {
    const written = this.readDate(cell);
    return this.fupIsMonth && !(written instanceof Problem) ? { ...written, date: 0 } : written;
  };

  /** In a month-first file, 03/04/2020 would be misread without any sign. */
  checkDayFirst() {
    if (!this.monthFirstExample || this.hasDayFirst) return;
    throw new AgentError(
      `The dates in this file have the month first, such as ${this.monthFirstExample}. Format them as day/month/year and save the file again.`
    );
  }
}
