import type { Tone } from '@/constants/theme';
import type { RowNote } from '@/types/import-types';
import type {
  Disagreement,
  ImportPlan,
  PolicyChange,
  Stranger,
  TickGroup,
} from '@/types/sync-types';
import type { SkippedRow } from '@/types/table-types';

export type PlanRow = PolicyChange | Disagreement | Stranger | RowNote | SkippedRow;

interface PlanGroup {
  label: string;
  meaning: string;
  tone: Tone;
  /** Shown even when it has no rows. */
  isMain?: boolean;
  /** Its rows are only to be read, and have no tick. */
  isFixed?: boolean;
}

/** The counts of an import's summary, in the order shown. */
export const PLAN_GROUPS = {
  new: { label: 'New', meaning: 'Not in your book yet.', tone: 'brand', isMain: true },
  paid: { label: 'Paid', meaning: 'Their FUP has moved forward.', tone: 'good', isMain: true },
  unlisted: {
    label: 'No longer listed',
    meaning: 'Off the due list, so taken as paid. Untick any that was stopped instead.',
    tone: 'good',
  },
  stillUnpaid: {
    label: 'Still unpaid',
    meaning: 'Taken as paid, but the newest due list still holds them. FUP goes back.',
    tone: 'bad',
  },
  reversed: {
    label: 'Reversed',
    meaning: 'A bill took the payment back, as when a cheque bounces.',
    tone: 'bad',
  },
  notInBook: {
    label: 'Not in your book',
    meaning: 'Their commission counts now. Their payments apply once they are added.',
    tone: 'warn',
    isFixed: true,
  },
  offered: {
    label: 'May have paid',
    meaning: 'Due, but not on the list. Tick those that have paid.',
    tone: 'warn',
  },
  disagreements: {
    label: 'You typed otherwise',
    meaning: 'Yours stays. Tick to take the file’s.',
    tone: 'warn',
  },
  olderFup: {
    label: 'Older FUP',
    meaning: 'The file’s FUP is earlier than your book’s. Tick to take the file’s.',
    tone: 'warn',
  },
  edited: { label: 'Edited', meaning: 'Another field differs from your book.', tone: 'brand' },
  unchanged: {
    label: 'Unchanged',
    meaning: 'The same as in your book.',
    tone: 'muted',
    isMain: true,
    isFixed: true,
  },
  rejected: {
    label: 'Rejected',
    meaning: 'These rows will not be imported.',
    tone: 'bad',
    isMain: true,
    isFixed: true,
  },
  duplicates: {
    label: 'Repeated',
    meaning: 'A later row has the same policy number.',
    tone: 'warn',
    isFixed: true,
  },
  warnings: {
    label: 'Warnings',
    meaning: 'A value could not be used, and was left out.',
    tone: 'warn',
    isFixed: true,
  },
  skipped: {
    label: 'Skipped',
    meaning: 'Footers and totals, not policies.',
    tone: 'muted',
    isFixed: true,
  },
} satisfies Record<string, PlanGroup>;

export type GroupKey = keyof typeof PLAN_GROUPS;

export function groupsOf(plan: ImportPlan) {
  const rowsOf: Record<GroupKey, readonly PlanRow[]> = { ...plan, ...plan.accepted };
  return (Object.entries(PLAN_GROUPS) as [GroupKey, PlanGroup][])
    .map(([key, group]) => ({
      ...group,
      key,
      rows: rowsOf[key],
      count: rowsOf[key].length,
      tickGroup: group.isFixed ? null : (key as TickGroup),
    }))
    .filter(({ isMain, count }) => isMain || count > 0);
}

export type ShownGroup = ReturnType<typeof groupsOf>[number];
