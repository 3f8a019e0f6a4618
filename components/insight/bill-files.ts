import { writeBillsCsv, billsAsReport } from '@/services/insight/bill-export-service';
import type { Bill } from '@/types/bill-types';
import type { Day } from '@/types/policy-types';
import { dayIn, toIsoDay } from '@/utils/days';
import type { Exportable } from './ExportAction';

/** The check of one bill or, with null, of them all. */
export const billFiles = (bill: Bill | null, today: Day): Exportable => ({
  fileName: `bill-check-${bill?.month ? `${toIsoDay(dayIn(bill.month, 1)).slice(0, 7)}-${bill.batch ?? 1}` : toIsoDay(today)}`,
  pdfHint: 'To hand to the branch',
  csvHint: 'Every finding, for a spreadsheet',
  asPdf: (profile) => billsAsReport(bill?.id ?? null, profile, today),
  writeCsv: (sink) => writeBillsCsv(sink, bill?.id ?? null, today),
});
