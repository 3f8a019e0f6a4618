import { DUE_FILTER_LABELS, HOLD_LABELS } from '@/rules/due/due-text';
import { promiseUrgency, urgencyOf } from '@/rules/due/urgency';
import type { ChasedPolicy } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { Tag } from '../kit';

/** Where a policy stands: its deadline, any promise, and who pays. They belong in a row that wraps. */
export function DueTags({ policy, today }: { policy: ChasedPolicy; today: Day }) {
  const { promisedFor, paidBy, isSample, hold } = policy;
  const urgency = urgencyOf(policy, today);
  return (
    <>
      {hold === 'Died' && <Tag label={HOLD_LABELS.Died} tone="bad" />}
      {urgency && <Tag {...urgency} />}
      {promisedFor !== null && <Tag {...promiseUrgency(promisedFor, today)} />}
      {paidBy !== 'self' && <Tag label={DUE_FILTER_LABELS[paidBy]} tone="muted" />}
      {isSample && <Tag label="Sample" tone="muted" />}
    </>
  );
}
