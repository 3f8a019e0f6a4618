import type { RowNote } from '@/types/import-types';
import { OUTCOMES, type ImportPlan } from '@/types/sync-types';

const placed = ({ file, row, reason }: RowNote) => ({ row, reason, file });

/** A sync's summary. A zip of several kinds takes the kind of the table that applies last. */
export const inspectImport = (plan: ImportPlan) => ({
  kind: plan.files.at(-1)!.kind,
  ...Object.fromEntries(OUTCOMES.map((outcome) => [outcome, plan.accepted[outcome].length])),
  offered: plan.offered.length,
  notInBook: plan.notInBook.length,
  duplicates: plan.duplicates.length,
  rejected: plan.rejected.map(placed),
  warnings: plan.warnings.map(placed),
});
