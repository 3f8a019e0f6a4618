import { useEffect, useState } from 'react';
import { RoundNotice } from '@/components/due/RoundNotice';
import { ActionButton, BlankState, FactLine, Loaded, Page, Panel } from '@/components/kit';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { HOLD_LABELS } from '@/rules/due/due-text';
import { loadRound, unskip } from '@/services/due/round-service';
import { useProfile, useToday } from '@/stores/book-store';
import { liftToasts } from '@/stores/toast-store';
import { HOLDS } from '@/types/due-types';
import type { ScreenProps } from '@/types/route-types';
import { formatCount, formatCounted } from '@/utils/format';

/** Keeps a toast off the buttons that send to the next client. */
const FOOTER_HEIGHT = 140;

export function DueRoundScreen({ navigation, route }: ScreenProps<'DueRound'>) {
  const [keptId, keep] = useState<string | null>(null);
  /** The policies seen on this visit, for Previous. */
  const [trail, setTrail] = useState<string[]>([]);
  const query = useBookQuery(loadRound, route.params, keptId, useToday(), useProfile().leadDays);
  const revisit = useAction(unskip, 'toast');
  useEffect(() => liftToasts(FOOTER_HEIGHT), []);
  const goBack = () => {
    keep(trail.at(-1)!);
    setTrail(trail.slice(0, -1));
  };

  if (query.data?.notice) {
    const { notice, waiting, held } = query.data;
    const { id } = notice.policy;
    return (
      <RoundNotice
        key={id}
        notice={notice}
        progress={`${formatCounted(waiting, 'client')} to go · ${formatCount(held.Sent)} sent`}
        onKeep={() => keep(id)}
        onNext={() => {
          keep(null);
          setTrail((seen) => [...seen.filter((other) => other !== id), id]);
        }}
        onPrevious={trail.length > 0 ? goBack : undefined}
      />
    );
  }
  return (
    <Page title="Send one by one">
      <Loaded query={query}>
        {({ held, skipped }) => (
          <>
            <BlankState icon="checkmark-done-outline" title="Nobody is left to send to">
              <ActionButton label="Done" onPress={navigation.goBack} />
              {skipped.length > 0 && (
                <ActionButton
                  look="outlined"
                  label="Go through the skipped"
                  onPress={() => revisit.run(skipped)}
                />
              )}
              {trail.length > 0 && <ActionButton look="plain" label="Previous" onPress={goBack} />}
            </BlankState>
            {HOLDS.some((hold) => held[hold] > 0) && (
              <Panel title="The clients of this list">
                {HOLDS.filter((hold) => held[hold] > 0).map((hold) => (
                  <FactLine key={hold} label={HOLD_LABELS[hold]} value={formatCount(held[hold])} />
                ))}
              </Panel>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
