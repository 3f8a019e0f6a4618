import type { LayoutChoices } from '@/rules/import/columns';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { DateOrder, Table } from '@/types/table-types';

export interface ReadingOptions {
  today: Day;
  choices: LayoutChoices;
  /** The agent's answers, by table name. */
  dateOrders: Record<string, DateOrder>;
  readStored(policyNos: number[]): Promise<Map<number, PolicyFacts>>;
}

export interface Reading extends ReadingOptions {
  pace(): Promise<void>;
  /** What a row calls its table: nothing, where there is only one. */
  placeName(tableName: string): string | null;
}

export const nameOf = ({ file, sheet }: Table) => (sheet ? `${file}, sheet ${sheet}` : file);
