import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { DueSegment, DueView, Round } from '@/types/due-types';
import { onPreferencesCleared, preferenceStorage } from './preferences';

type Rounds = Partial<Record<DueSegment, Round>>;

/** Each segment's unfinished "Send one by one", which survives a restart. */
export const useRounds = create(
  persist((): Rounds => ({}), { name: 'due-rounds', storage: preferenceStorage<Rounds>() })
);

export const saveRound = (segment: DueSegment, round: Round | undefined) =>
  void useRounds.setState({ [segment]: round });

export const newRound = (search: string): Round => ({
  search,
  startedAt: Date.now(),
  place: '',
  isPast: true,
});

/** The round that was left unfinished on this very list. */
export const roundOf = (rounds: Rounds, { segment, search }: DueView) =>
  rounds[segment]?.search === search ? rounds[segment] : undefined;

onPreferencesCleared(() => useRounds.setState({}, true));
