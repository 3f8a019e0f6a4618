import { tidyCell } from '@/rules/import/cells/text';
import { Columns as TidyColumns } from '@/rules/import/columns';
import { SpellingSurvey } from '@/rules/import/spelling';
import type { Spelling, Table } from '@/types/table-types';
import { AgentError } from '@/utils/errors';
import { rowBatches, type TableStart } from './csv-table';

export { ColumnsNeeded } from '@/rules/import/columns';

export class Columns extends TidyColumns {
  cells(row: string[]) {
    return super.cells(row.map(tidyCell));
  }
}

export class FileSpelling implements Spelling {
  readonly dateOrder = 'dayFirst';
  readonly amounts: Spelling['amounts'];
  readonly firstIsMonth: boolean;
  readonly fupIsMonth: boolean;
  private readonly survey: SpellingSurvey;

  constructor(text: string, { delimiter }: TableStart, columns: Columns) {
    const survey = (this.survey = new SpellingSurvey({ delimiter } as Table, columns));
    for (const { rows } of rowBatches(text, delimiter)) {
      for (const row of rows) survey.add(row);
      if (survey.isSure) break;
    }
    this.firstIsMonth = this.fupIsMonth = survey.firstIsMonth;
    const unsure = delimiter === ';' ? 'either' : 'decimalPoint';
    this.amounts = survey.hasDecimalComma ? 'decimalComma' : unsure;
  }

  checkDayFirst() {
    if (this.survey.monthFirstExample && !this.survey.hasDayFirst)
      throw new AgentError('The dates in this file have the month first.');
  }
}
