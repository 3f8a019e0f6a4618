import type {
  Disagreement,
  FieldDisagreement,
  PolicyChange,
  TickGroup,
  Ticks,
} from '@/types/sync-types';

/** Each of these could chase a client who has paid, drop one who has not, or undo the agent's typing. */
const UNTICKED_AT_FIRST: readonly TickGroup[] = ['olderFup', 'offered', 'disagreements'];

export type Tickable = PolicyChange | Disagreement;

export const isFieldDisagreement = (one: Disagreement): one is FieldDisagreement => 'before' in one;

export const tickKey = (row: Tickable) =>
  'after' in row
    ? row.after.policyNo
    : `${row.policyNo} ${row.field} ${isFieldDisagreement(row) ? '' : row.inFile}`;

const ticksOf = (ticks: Ticks, group: TickGroup) =>
  ticks[group] ?? { all: !UNTICKED_AT_FIRST.includes(group), except: new Set<string>() };

/** Says of each row of a group whether it is ticked. */
export function tickTest(ticks: Ticks, group: TickGroup) {
  const { all, except } = ticksOf(ticks, group);
  return (row: Tickable) => all !== (except.size > 0 && except.has(tickKey(row)));
}

export function countTicked(ticks: Ticks, group: TickGroup, rows: readonly Tickable[]) {
  const { all, except } = ticksOf(ticks, group);
  if (except.size > 0) return rows.filter(tickTest(ticks, group)).length;
  return all ? rows.length : 0;
}

export function withTickToggled(ticks: Ticks, group: TickGroup, key: string): Ticks {
  const { all, except: was } = ticksOf(ticks, group);
  const except = new Set(was);
  if (!except.delete(key)) except.add(key);
  return { ...ticks, [group]: { all, except } };
}

export const withAllTicked = (ticks: Ticks, group: TickGroup, all: boolean): Ticks => ({
  ...ticks,
  [group]: { all, except: new Set() },
});
