import type { RejectedRow } from '@/types/import-types';
import type { Day, Month, Paise } from '@/types/policy-types';
import type { StatementKind } from '@/types/statement-types';
import type {
  ReceiptRow,
  SkippedRow,
  SourceRow,
  Spelling,
  StatementFacts,
} from '@/types/table-types';
import { makeMonth, monthOf } from '@/utils/days';
import { formatMoney } from '@/utils/format';
import { STEP_MONTHS } from '../../policies/installments';
import { readSignedAmount } from '../cells/amounts';
import { readPaying } from '../cells/codes';
import { cellAt } from '../columns';
import { readDate } from '../row-dates';
import { orNull, readListed, readReceipt, type StatementColumns } from './rows';
import type { Titles } from './titles';

/** One due list or bill, as its rows are gathered. */
export class Statement {
  readonly rows: SourceRow[] = [];
  readonly receipts: ReceiptRow[] = [];
  readonly rejected: RejectedRow[] = [];
  readonly skipped: SkippedRow[] = [];
  /** The figures on its Grand Total line. */
  grandTotal: Paise[] | undefined;
  private premium = 0;
  /** A list's `TotPrem`, which holds its GST too. */
  private totalPremium = 0;
  private commission = 0;
  private hasCommission = false;
  private rowsMonth: Month | null = null;
  private count = 0;
  private hasEveryNumber = true;
  private serialGap: string | undefined;

  constructor(
    readonly kind: StatementKind,
    public titles: Titles,
    private readonly spelling: Spelling,
    private readonly today: Day
  ) {}

  add(source: SourceRow, tidy: string[], at: StatementColumns) {
    const amount = (cell: string) => orNull(readSignedAmount(cell, this.spelling.amounts)) ?? 0;
    this.count++;
    const serial = parseInt(cellAt(tidy, at.serial), 10);
    if (at.serial >= 0 && serial !== this.count)
      this.serialGap ??= `its serial numbers do not run on: ${serial || 'a row without one'} stands where ${this.count} should`;
    if (!source.policyNo) this.hasEveryNumber = false;
    const premium = amount(source.cells.installmentPremium);

    if (this.kind === 'commissionBill') {
      this.hasCommission = true;
      this.premium += premium;
      this.commission += amount(cellAt(tidy, at.commission));
      const read = readReceipt(source, tidy, at, this.spelling, this.today);
      if ('reason' in read) return void this.rejected.push(read);
      this.receipts.push(read);
      return this.reach(monthOf(read.paidOn));
    }
    const listed = (source.listed = readListed(tidy, at, this.spelling.amounts));
    this.rows.push(source);
    this.hasCommission = at.estimatedCommission >= 0;
    this.premium += premium * (listed.dueCount ?? 1);
    this.totalPremium += amount(cellAt(tidy, at.totalPremium));
    this.commission += listed.estimatedCommission ?? 0;
    const fup = orNull(readDate(source.cells.fup, this.spelling));
    const mode = orNull(readPaying(source.cells.mode))?.mode;
    if (fup && mode) {
      const month = makeMonth(fup.year + (fup.year < 100 ? 2000 : 0), fup.month);
      this.reach(month + ((listed.dueCount ?? 1) - 1) * STEP_MONTHS[mode]);
    }
  }

  /** Whether this row's serial number is the next one. */
  goesOnWith(tidy: string[], at: StatementColumns) {
    return this.count > 0 && parseInt(cellAt(tidy, at.serial), 10) === this.count + 1;
  }

  private reach(month: Month) {
    this.rowsMonth = Math.max(month, this.rowsMonth ?? month);
  }

  /** Why it cannot be shown to have all its rows, as the end of a sentence. */
  get shortfall(): string | undefined {
    const { grandTotal: printed, premium, totalPremium, commission } = this;
    if (!printed) return 'it has no Grand Total, so a page may be missing';
    // A list prints its premium in whole rupees.
    const slack = this.kind === 'dueList' ? 99 : 0;
    const isPrinted = (sum: Paise, within = 0) =>
      printed.some((total) => Math.abs(total - sum) <= within);
    if (!isPrinted(premium, slack) && !(totalPremium > 0 && isPrinted(totalPremium, slack)))
      return `its premiums add up to ${formatMoney(totalPremium || premium)}, which is not its Grand Total`;
    if (this.hasCommission && printed.length > 1 && !isPrinted(commission))
      return `its commission adds up to ${formatMoney(commission)}, which is not its Grand Total`;
    return this.serialGap;
  }

  get facts(): StatementFacts {
    const {
      agentCode = null,
      branch = null,
      month = null,
      batch = null,
      tax = null,
      net = null,
    } = this.titles;
    const { premium, commission, rowsMonth } = this;
    const addsUp = this.shortfall === undefined;
    const isWhole = addsUp && month !== null && this.hasEveryNumber;
    const bill =
      this.kind === 'commissionBill' ? { batch, tax, net } : { batch: null, tax: null, net: null };
    return { agentCode, branch, month, rowsMonth, addsUp, isWhole, premium, commission, ...bill };
  }
}
