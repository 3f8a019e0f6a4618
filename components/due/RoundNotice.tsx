import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import type { RoundStep } from '@/services/due/round-service';
import type { Round } from '@/types/due-types';
import { formatCount } from '@/utils/format';
import { ActionButton, DiscardGuard, DiscardSheet, IconAction, Page } from '../kit';
import { DueNoticeChannels } from './DueNoticeChannels';
import { DueNoticeFields } from './DueNoticeFields';

/** The second half of a double tap must not send to, or skip, the next client. */
const SETTLING_MS = 500;

interface Props {
  step: RoundStep;
  stop: NonNullable<RoundStep['stop']>;
  onMove(to: Pick<Round, 'place' | 'isPast'>): void;
  onRestart(): void;
}

/** One client of "Send one by one". Sending moves on to the next. */
export function RoundNotice({ step, stop, onMove, onRestart }: Props) {
  const moveOn = () => onMove({ place: stop.place, isPast: true });
  const draft = useDueNoticeDraft(stop.quote, moveOn);
  const [leaving, setLeaving] = useState<{ go(): void } | null>(null);
  const leave = (go: () => void) => () => (draft.hasUnsentEdit ? setLeaving({ go }) : go());
  const [isSettling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page
      title="Send one by one"
      subtitle={`${formatCount(step.position)} of ${formatCount(step.count)} · ${formatCount(step.shared)} shared`}
      actions={
        step.position > 1 && (
          <IconAction
            icon="refresh"
            label="Start again"
            colour="on-hero"
            onPress={leave(onRestart)}
          />
        )
      }
      footer={
        <>
          <DueNoticeChannels draft={draft} disabled={isSettling} />
          <View className="flex-row gap-2">
            <ActionButton
              className="flex-1"
              look="plain"
              label="Previous"
              disabled={step.previousPlace === null}
              onPress={leave(() => onMove({ place: step.previousPlace!, isPast: false }))}
            />
            <ActionButton
              className="flex-1"
              look="outlined"
              label="Skip"
              disabled={isSettling}
              onPress={leave(moveOn)}
            />
          </View>
        </>
      }>
      <DueNoticeFields draft={draft} />
      <DiscardGuard isDirty={draft.hasUnsentEdit} />
      {leaving && <DiscardSheet onDiscard={leaving.go} onClose={() => setLeaving(null)} />}
    </Page>
  );
}
