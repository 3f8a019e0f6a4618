import type { DetailDisagreement } from '@/types/client-types';
import type { ChangeFlag, TypedFields } from '@/types/policy-types';
import {
  OUTCOMES,
  type BookFacts,
  type ImportPlan,
  type Outcome,
  type Saving,
  type Ticks,
} from '@/types/sync-types';
import { withFup } from '../../policies/installments';
import { formerTerms } from '../../policies/paid-premiums';
import { afterPayment, markOf, withFileValue } from './row-change';
import { isFieldDisagreement, tickTest } from './ticks';

/** One policy as a sync writes it. */
export interface PolicyWrite extends Saving {
  outcome: Outcome;
  before: BookFacts | undefined;
}

export const flagOf = (outcome: Outcome): ChangeFlag =>
  outcome === 'new' ? 'New' : outcome === 'paid' || outcome === 'unlisted' ? 'Paid' : 'None';

function tickedWrites(plan: ImportPlan, ticks: Ticks) {
  const writes: PolicyWrite[] = [];
  for (const group of OUTCOMES) {
    const isTicked = group === 'unchanged' ? () => true : tickTest(ticks, group);
    for (const change of plan.accepted[group]) {
      const { before } = change;
      const saving = isTicked(change) ? change : change.unticked;
      if (!saving || (saving.after === before && saving.runs.length === 0)) continue;
      const { after, runs } = saving;
      const isPartPaid = group === 'unlisted' && after.fup !== before!.fup;
      const outcome = saving === change ? group : isPartPaid ? 'paid' : 'edited';
      const former = before ? formerTerms(before, after, plan.today) : [];
      writes.push({
        outcome,
        before,
        after,
        runs: former.length > 0 ? [...runs, ...former] : runs,
      });
    }
  }
  return writes;
}

/** What a plan comes to with the agent's ticks. */
export function writesOf(plan: ImportPlan, ticks: Ticks) {
  const writes = tickedWrites(plan, ticks);
  let byNumber: Map<string, PolicyWrite> | undefined;
  const writeOf = (policyNo: string, before: BookFacts | undefined) => {
    byNumber ??= new Map(writes.map((write) => [write.after.policyNo, write]));
    if (before && !byNumber.has(policyNo)) {
      writes.push({ outcome: 'edited', before, after: before, runs: [] });
      byNumber.set(policyNo, writes.at(-1)!);
    }
    return byNumber.get(policyNo);
  };

  for (const { before, after, runs } of plan.offered.filter(tickTest(ticks, 'offered'))) {
    const write = writeOf(after.policyNo, before);
    if (!write) continue;
    write.after = afterPayment(withFup(write.after, after.statedFup));
    write.runs = [...write.runs, ...runs];
    if (before) write.outcome = 'unlisted';
  }

  /** What `typed` held of each policy's disputed fields, and all that it is to hold. */
  const marks = new Map<string, { before: TypedFields; after: TypedFields }>();
  const details: DetailDisagreement[] = [];
  const takenDetails: DetailDisagreement[] = [];
  const isTaken = tickTest(ticks, 'disagreements');
  for (const one of plan.disagreements) {
    if (!isFieldDisagreement(one)) {
      details.push(one);
      if (isTaken(one)) takenDetails.push(one);
      continue;
    }
    const { policyNo, field, before, inFile } = one;
    const mark = marks.get(policyNo) ?? { before: {}, after: { ...before.typed } };
    marks.set(policyNo, mark);
    mark.before[field] = before.typed?.[field] ?? null;
    mark.after[field] = isTaken(one) ? undefined : markOf(field, inFile);
    if (!isTaken(one)) continue;
    const write = writeOf(policyNo, before)!;
    write.after = withFileValue(write.after, one);
  }
  return { writes, marks, details, takenDetails };
}
