import { writeDueListCsv } from '@/services/due/due-document-service';
import { writeBillsCsv } from '@/services/insight/bill-export-service';
import { writeInsightCsv } from '@/services/insight/export-service';
import { writeFigureCsv, writeIncomeCsv } from '@/services/insight/figure-export-service';
import { writeRejectsCsv, writeViewCsv } from '@/services/policies/policy-export-service';

/** A function that writes a file a part at a time, as one that returns its text. */
const asText =
  (write) =>
  async (...args) => {
    const parts = [];
    await write(async (bytes) => void parts.push(bytes), ...args);
    return String(Buffer.concat(parts));
  };

export const viewAsCsv = asText(writeViewCsv);
export const rejectsAsCsv = asText(writeRejectsCsv);
export const dueListCsv = asText(writeDueListCsv);
export const billsAsCsv = asText(writeBillsCsv);
export const insightAsCsv = asText(writeInsightCsv);
export const figureAsCsv = asText(writeFigureCsv);
export const incomeAsCsv = asText(writeIncomeCsv);
