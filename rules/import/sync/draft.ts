import type { RowPlace } from '@/types/import-types';
import type { Day, PolicyFacts } from '@/types/policy-types';
import type { BookFacts, FieldDisagreement, HeldListing } from '@/types/sync-types';
import { withFup } from '../../policies/installments';
import type { BilledRow } from './receipts';
import {
  afterPayment,
  carriedFup,
  fupMove,
  guardTyped,
  isEdited,
  isRevived,
  withBlanksFilled,
} from './row-change';

/** What the files of one sync say about one policy, gathered while they are read. */
export interface Draft {
  stored: BookFacts | undefined;
  /** The policy once the registers have been applied. Undefined while no file has given it. */
  facts: PolicyFacts | undefined;
  /** The last row that held it. */
  place: RowPlace | null;
  /** The table of that row, and `facts` as they were before that table. */
  table: number;
  base: PolicyFacts | undefined;
  /** The policy as a row with an earlier FUP has it. */
  older: PolicyFacts | undefined;
  /** The policy as the last of these due lists has it. */
  listed: PolicyFacts | undefined;
  // Most rows of a large register need none of these, so each list is made when it is first used.
  listings: HeldListing[] | undefined;
  billed: BilledRow[] | undefined;
  raised: FieldDisagreement[] | undefined;
}

export const newDraft = (stored: BookFacts | undefined): Draft => ({
  stored,
  facts: stored,
  place: null,
  table: -1,
  base: stored,
  older: undefined,
  listed: undefined,
  listings: undefined,
  billed: undefined,
  raised: undefined,
});

/** What a file says, with the agent's typed values in place of any that it would replace. */
export function guarded(draft: Draft, read: PolicyFacts) {
  const { stored } = draft;
  const hasTyped = stored && (stored.typed !== null || stored.pptSource === 'agent');
  return hasTyped ? guardTyped(stored, read, (draft.raised ??= [])) : read;
}

/** Applies a register's row. An earlier FUP usually means an old file, so that row only fills blanks. */
export function takeRegisterRow(draft: Draft, row: PolicyFacts, statesStatus: boolean, today: Day) {
  const { base } = draft;
  if (!base) return void (draft.facts = row);
  const read = guarded(draft, row);
  const move = fupMove(base, read);
  draft.older = move < 0 ? read : undefined;
  if (move < 0) draft.facts = withBlanksFilled(base, read);
  else if (move > 0 || isRevived(base, read, today)) {
    const isStillLapsed = statesStatus && row.statedStatus !== null;
    draft.facts = isStillLapsed ? read : afterPayment(read);
    if (!isStillLapsed) draft.raised = draft.raised?.filter((one) => !isLapse(one));
  } else if (read.fup === null && read.statedFup !== null && base.statedFup !== null) {
    // Both say that nothing is owed. What was stated first is kept, in case the terms are wrong.
    const settled = withFup(read, carriedFup(base, read));
    draft.facts = isEdited(base, settled) ? settled : base;
  } else draft.facts = isEdited(base, read) ? read : base;
}

const isLapse = ({ field, before, inFile }: FieldDisagreement) =>
  field === 'statedStatus' && before.statedStatus === 'Lapsed' && inFile.statedStatus === null;
