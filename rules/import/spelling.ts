import { CLOSING_HEADINGS } from '@/constants/fields';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { DateOrder, Table } from '@/types/table-types';
import { addMonths, dateOf, dayIn, monthOf } from '@/utils/days';
import { STEP_MONTHS } from '../policies/installments';
import { hasDecimalComma } from './cells/amounts';
import { readPaying, readPolicyNo } from './cells/codes';
import { MONTH_FIRST, readWrittenDate, swapped, type WrittenDate } from './cells/dates';
import { Problem } from './cells/problem';
import type { Columns } from './columns';
import { laterDay, pastDay } from './row-dates';

const DATE_FIELDS = ['doc', 'fup', 'maturityDate', 'dob'] as const;
/** Enough rows to settle how their dates read. */
const MOST_WEIGHED = 500;

/** What only the whole of a table can tell about how it is written. Give it rows until it `isSure`. */
export class SpellingSurvey {
  hasDayFirst = false;
  monthFirstExample: string | undefined;
  hasDecimalComma = false;
  /** Rows with a date that reads both ways, and one such date. */
  readonly doubtful: string[][] = [];
  doubtfulExample: { text: string; written: WrittenDate } | undefined;
  /** With the month first, that is every FUP being on the 1st. */
  everyFupIsInJanuary = true;
  private hasFupOnFirst = false;
  private hasFupOnOtherDay = false;

  constructor(
    private readonly table: Table,
    private readonly columns: Columns
  ) {}

  get isSure() {
    const hasNoDoubt = this.doubtful.length === 0 && !this.monthFirstExample;
    return (
      (this.hasDayFirst || hasNoDoubt) &&
      (this.hasFupOnOtherDay || !this.hasFupOnFirst) &&
      (this.hasDecimalComma || this.table.delimiter !== ';')
    );
  }

  /** The rejects come from any rows of any files. The export's days are the book's own. */
  get firstIsMonth() {
    const { headings } = this.columns.layout;
    if (headings.includes(CLOSING_HEADINGS.book)) return false;
    return (
      headings.includes(CLOSING_HEADINGS.rejects) || (this.hasFupOnFirst && !this.hasFupOnOtherDay)
    );
  }

  add(raw: string[]) {
    const { columns } = this;
    let isDoubtful = false;
    for (const field of DATE_FIELDS) {
      const text = columns.cell(raw, field);
      if (text === '' || text.length > 40) continue;
      const written = readWrittenDate(text);
      if (written === MONTH_FIRST) this.monthFirstExample ??= text;
      if (written instanceof Problem) continue;
      if (field === 'fup' && written.date === 1) this.hasFupOnFirst = true;
      if (field === 'fup' && written.date > 1) this.hasFupOnOtherDay = true;
      if (field === 'fup' && written.date > 0 && written.month > 1)
        this.everyFupIsInJanuary = false;
      if (!written.isYearLast || written.date === written.month) continue;
      if (written.date > 12) this.hasDayFirst = true;
      else {
        isDoubtful = true;
        this.doubtfulExample ??= { text, written };
      }
    }
    if (isDoubtful && this.doubtful.length < MOST_WEIGHED) this.doubtful.push(raw);
    if (this.table.delimiter === ';' && !this.hasDecimalComma) {
      this.hasDecimalComma =
        hasDecimalComma(columns.cell(raw, 'installmentPremium')) ||
        hasDecimalComma(columns.cell(raw, 'sumAssured'));
    }
  }
}

/** The tests that a row passes with its dates read one way: 2 for agreeing with the book, else 1. */
function fitOf(raw: string[], columns: Columns, order: DateOrder, today: Day, known?: PolicyFacts) {
  const written = (field: (typeof DATE_FIELDS)[number]) => {
    const read = readWrittenDate(columns.cell(raw, field));
    return order === 'monthFirst' && !(read instanceof Problem) ? swapped(read) : read;
  };
  const statedDoc = pastDay(written('doc'), today);
  const bookFit = statedDoc === known?.doc || pastDay(written('dob'), today) === known?.dob ? 2 : 0;
  const doc = statedDoc instanceof Problem ? known?.doc : statedDoc;
  if (!doc || doc > today) return bookFit;

  const paying = readPaying(columns.cell(raw, 'mode'));
  const step = STEP_MONTHS[paying instanceof Problem ? (known?.mode ?? 'MLY') : paying.mode];
  const fup = laterDay(written('fup'), doc, 100);
  if (fup instanceof Problem) return bookFit + 1;
  const isOnDay = fup === dayIn(monthOf(fup), dateOf(doc)) || dateOf(fup) === 1;
  const isOnSchedule = isOnDay && (monthOf(fup) - monthOf(doc)) % step === 0;
  return bookFit + (isOnSchedule ? (statedDoc instanceof Problem ? 2 : 1) : 0);
}

export const policyNumbersOf = (rows: string[][], columns: Columns) =>
  rows.map((raw) => Number(readPolicyNo(columns.cell(raw, 'policyNo'))) || -1);

/**
 * How dates that all read both ways are meant, where the rows and the book tell: a FUP lies on DOC's
 * schedule, and a DOC is the one in the book. Month first needs more than one slip of the finger.
 */
export function weighDateOrder(
  rows: string[][],
  columns: Columns,
  stored: Map<number, PolicyFacts>,
  today: Day
): DateOrder | undefined {
  let [dayFirst, monthFirst] = [0, 0];
  policyNumbersOf(rows, columns).forEach((policyNo, index) => {
    const fit = (order: DateOrder) =>
      fitOf(rows[index]!, columns, order, today, stored.get(policyNo));
    const lead = fit('dayFirst') - fit('monthFirst');
    if (lead > 0) dayFirst += lead;
    else monthFirst -= lead;
  });
  if (dayFirst > monthFirst * 4) return 'dayFirst';
  return monthFirst >= 2 && dayFirst === 0 ? 'monthFirst' : undefined;
}

/** A doubtful date's two readings, to show the agent. A FUP can be some years ahead. */
export function bothReadings(written: WrittenDate, today: Day) {
  const ahead = addMonths(today, 120);
  return {
    dayFirst: pastDay(written, ahead) as Day,
    monthFirst: pastDay(swapped(written), ahead) as Day,
  };
}
