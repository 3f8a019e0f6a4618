import { useEffect, useState } from 'react';
import { RoundNotice } from '@/components/due/RoundNotice';
import { ActionButton, BlankState, Loaded, Page } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { loadRoundStep } from '@/services/due/round-service';
import { useToday } from '@/stores/book-store';
import { newRound, roundOf, saveRound, useRounds } from '@/stores/round-store';
import type { ScreenProps } from '@/types/route-types';
import { formatCount } from '@/utils/format';

export function DueRoundScreen({ navigation, route }: ScreenProps<'DueRound'>) {
  const { segment, search } = route.params;
  const [round, setRound] = useState(
    () => roundOf(useRounds.getState(), route.params) ?? newRound(search)
  );
  const query = useBookQuery(loadRoundStep, segment, round, useToday());
  const step = query.data;
  const isFinished = step?.stop === null;
  // Android may close the app while the agent is in WhatsApp, so every step is kept at once.
  useEffect(() => saveRound(segment, isFinished ? undefined : round), [segment, round, isFinished]);
  const restart = () => setRound(newRound(search));

  if (step?.stop) {
    return (
      <RoundNotice
        key={step.stop.quote.policy.id}
        step={step}
        stop={step.stop}
        onMove={(to) => setRound({ ...round, ...to })}
        onRestart={restart}
      />
    );
  }
  return (
    <Page title="Send one by one">
      <Loaded query={query}>
        {({ count, shared, previousPlace }) => (
          <BlankState
            icon="checkmark-done-outline"
            title="That was the last one"
            hint={`${formatCount(shared)} shared, ${formatCount(count - shared)} skipped.`}>
            <ActionButton label="Done" onPress={navigation.goBack} />
            {previousPlace !== null && (
              <ActionButton
                look="plain"
                label="Previous"
                onPress={() => setRound({ ...round, place: previousPlace, isPast: false })}
              />
            )}
            {count > shared && (
              <ActionButton
                look="plain"
                label="Go through the skipped"
                onPress={() => setRound({ ...round, place: '', isPast: true })}
              />
            )}
          </BlankState>
        )}
      </Loaded>
    </Page>
  );
}
