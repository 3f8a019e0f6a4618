import { FIELDS } from '@/constants/fields';
import type { Outcome, PolicyChange } from '@/types/import-types';
import type { PolicyFacts } from '@/types/policy-types';
import { LAST_DAY } from '@/utils/days';
import { closingDay, fupOrSettled, withFup } from '../policies/installments';
import { statedAfterPayment } from '../policies/status';

export const changedFields = (before: PolicyFacts, after: PolicyFacts) =>
  FIELDS.filter((field) => before[field] !== after[field]);

/** The stored FUP under the file's terms. A policy paid for a shorter PPT owes the years added. */
function storedFup(before: PolicyFacts, after: PolicyFacts) {
  const reopens = before.fup === null && after.fup !== null && after.ppt > before.ppt;
  return fupOrSettled(after, reopens ? closingDay({ ...after, ppt: before.ppt }) : before.fup);
}

function outcomeOf(before: PolicyFacts, after: PolicyFacts): Outcome {
  const moved = (after.fup ?? LAST_DAY) - (storedFup(before, after) ?? LAST_DAY);
  if (moved !== 0) return moved > 0 ? 'paid' : 'olderFup';
  return changedFields(before, after).length > 0 ? 'edited' : 'unchanged';
}

/** What a row, read over the stored policy, does to it. */
export function changeOf(
  before: PolicyFacts | undefined,
  read: PolicyFacts,
  statesStatus: boolean
): PolicyChange {
  const outcome = before ? outcomeOf(before, read) : 'new';
  const isRevived = outcome === 'paid' && !statesStatus;
  return {
    outcome,
    before,
    after: isRevived ? { ...read, statedStatus: statedAfterPayment(read.statedStatus) } : read,
  };
}

/**
 * The facts to write, or nothing when the policy stays as it is. An older FUP usually means an old
 * file, so the stored FUP and status stay unless the agent takes the file's.
 */
export function factsToSave({ outcome, before, after }: PolicyChange, takesOlderFup: boolean) {
  if (outcome === 'unchanged') return undefined;
  if (outcome !== 'olderFup' || takesOlderFup || !before) return after;
  const kept = {
    ...withFup(after, storedFup(before, after) ?? LAST_DAY),
    statedStatus: before.statedStatus,
  };
  return changedFields(before, kept).length > 0 ? kept : undefined;
}
