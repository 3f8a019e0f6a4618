import { FIELD_LABELS } from '@/constants/fields';
import { ChangeCard } from './ChangeCard';
import { DisagreementCard, disputedName } from './DisagreementCard';
import { NoteCard } from './NoteCard';
import type { PlanRow, ShownGroup } from './plan-groups';
import { StrangerCard } from './StrangerCard';
import { TickBox } from './TickBox';

/** A row's name and number, to sort and find it by. */
export function wordsOf(row: PlanRow) {
  if ('after' in row) return `${row.after.holderName} ${row.after.policyNo}`;
  if ('field' in row) return `${disputedName(row)} ${row.policyNo}`;
  return 'policyNo' in row ? `${row.holderName ?? ''} ${row.policyNo}` : row.reason;
}

export function PlanRowCard({ group, row }: { group: ShownGroup; row: PlanRow }) {
  const { tone, tickGroup } = group;
  if ('reason' in row) return <NoteCard tone={tone} note={row} />;
  if ('dueDate' in row) return <StrangerCard stranger={row} />;
  const label = 'field' in row ? `${wordsOf(row)}, ${FIELD_LABELS[row.field]}` : wordsOf(row);
  const tick = tickGroup && <TickBox group={tickGroup} row={row} label={label} />;
  if ('field' in row) return <DisagreementCard disagreement={row} tick={tick} />;
  return (
    <ChangeCard tone={tone} before={row.before} after={row.after} place={row.place} tick={tick} />
  );
}
