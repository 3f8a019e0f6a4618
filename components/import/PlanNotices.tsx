import { isUnknownHeading } from '@/rules/import/headings';
import { countTicked } from '@/rules/import/sync/ticks';
import { formatPolicies } from '@/rules/policies/policy-text';
import { tickAll, useImportStore } from '@/stores/import-store';
import type { ImportPlan } from '@/types/sync-types';
import { formatCounted } from '@/utils/format';
import { ActionButton, Notice, ToggleRow } from '../kit';
import type { GroupKey } from './plan-groups';

const MOST_NAMED = 6;

/** What the agent should know, or decide, before confirming. */
export function PlanNotices({ plan, onOpen }: { plan: ImportPlan; onOpen(group: GroupKey): void }) {
  const { accepted, offered, disagreements, layouts } = plan;
  const older = accepted.olderFup;
  const takesOlder = useImportStore(
    ({ ticks }) => countTicked(ticks, 'olderFup', older) === older.length
  );
  const unknown = layouts.flatMap(({ headings, fields }) =>
    headings.filter((heading, column) => !fields[column] && isUnknownHeading(heading))
  );
  return (
    <>
      {plan.remarks.map((remark, index) => (
        <Notice key={index} message={remark} />
      ))}
      <Notice
        tone="warn"
        message={
          unknown.length > 0 &&
          `Not recognised, so not read: ${unknown.slice(0, MOST_NAMED).join(', ')}${unknown.length > MOST_NAMED ? ' and more' : ''}. Under Columns, you can assign them or keep them as details.`
        }
      />
      <Notice
        tone="warn"
        message={
          offered.length > 0 &&
          `The due list leaves out ${formatPolicies(offered.length)} that your book shows as due. They may have paid, belong to another code or branch, or be paid from salary. They stay due unless you tick them.`
        }>
        <ActionButton look="plain" label="Choose who has paid" onPress={() => onOpen('offered')} />
      </Notice>
      <Notice
        tone="warn"
        message={
          disagreements.length > 0 &&
          `The file differs from ${formatCounted(disagreements.length, 'value')} that you typed. Yours will be kept, and you will not be asked again.`
        }>
        <ActionButton look="plain" label="Compare them" onPress={() => onOpen('disagreements')} />
      </Notice>
      <Notice
        tone="warn"
        message={
          older.length > 0 &&
          `For ${formatPolicies(older.length)}, the file’s FUP is earlier than your book’s. That usually means an old file, so those rows only fill in blanks.`
        }>
        <ToggleRow
          label="Take the file’s FUP instead"
          hint="Only if those payments bounced."
          value={takesOlder}
          onChange={(all) => tickAll('olderFup', all)}
        />
      </Notice>
    </>
  );
}
