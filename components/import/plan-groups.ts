import type { Tone } from '@/constants/theme';
import type { AcceptedRow, ImportPlan, RowNote, RowPlace } from '@/types/import-types';

interface PlanGroup {
  label: string;
  meaning: string;
  tone: Tone;
  rows(plan: ImportPlan): readonly (AcceptedRow | (RowPlace & Pick<RowNote, 'reason'>))[];
  /** Shown even when it has no rows. */
  isMain?: boolean;
}

/** The counts of an import's summary. */
export const PLAN_GROUPS = {
  new: {
    label: 'New',
    meaning: 'Not in your book yet.',
    tone: 'brand',
    isMain: true,
    rows: (plan) => plan.accepted.new,
  },
  paid: {
    label: 'Paid',
    meaning: 'Their FUP has moved forward.',
    tone: 'good',
    isMain: true,
    rows: (plan) => plan.accepted.paid,
  },
  unchanged: {
    label: 'Unchanged',
    meaning: 'The same as in your book.',
    tone: 'muted',
    isMain: true,
    rows: (plan) => plan.accepted.unchanged,
  },
  rejected: {
    label: 'Rejected',
    meaning: 'These rows will not be imported.',
    tone: 'bad',
    isMain: true,
    rows: (plan) => plan.rejected,
  },
  edited: {
    label: 'Edited',
    meaning: 'Another field differs from your book.',
    tone: 'brand',
    rows: (plan) => plan.accepted.edited,
  },
  olderFup: {
    label: 'Older FUP',
    meaning: 'The file’s FUP is earlier than your book’s.',
    tone: 'warn',
    rows: (plan) => plan.accepted.olderFup,
  },
  duplicates: {
    label: 'Repeated',
    meaning: 'A later row has the same policy number.',
    tone: 'warn',
    rows: (plan) => plan.duplicates,
  },
  warnings: {
    label: 'Warnings',
    meaning: 'A phone or email was left out.',
    tone: 'warn',
    rows: (plan) => plan.warnings,
  },
  skipped: {
    label: 'Skipped',
    meaning: 'Footers and totals, not policies.',
    tone: 'muted',
    rows: (plan) => plan.skipped,
  },
} satisfies Record<string, PlanGroup>;

export type GroupKey = keyof typeof PLAN_GROUPS;

export const groupsOf = (plan: ImportPlan) =>
  (Object.entries(PLAN_GROUPS) as [GroupKey, PlanGroup][])
    .map(([key, group]) => ({ ...group, key, count: group.rows(plan).length }))
    .filter(({ isMain, count }) => isMain || count > 0);
