import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useDueNoticeDraft } from '@/hooks/useDueNoticeDraft';
import { skipInRound } from '@/services/due/round-service';
import type { DueNotice } from '@/types/due-types';
import { DiscardGuard, DiscardSheet, Page } from '../kit';
import { LetterChannels } from '../messages/LetterChannels';
import { CardAction } from './CardActions';
import { DueNoticeFields } from './DueNoticeFields';
import { useDueSheets } from './useDueSheets';

/** A late second tap must not send to, or skip, a client whom the agent has not yet seen. */
const SETTLING_MS = 500;

interface Props {
  notice: DueNotice;
  progress: string;
  /** Keeps this client on screen, whatever the log says of them next. */
  onKeep(): void;
  onNext(): void;
  onPrevious?(): void;
}

/** One client of "Send one by one". Sending moves on to the next. */
export function RoundNotice({ notice, progress, onKeep, onNext, onPrevious }: Props) {
  const { policy } = notice;
  const draft = useDueNoticeDraft(notice, { onEngage: onKeep, onSent: onNext });
  const { act, sheet } = useDueSheets();
  const [leaving, setLeaving] = useState<{ go(): unknown } | null>(null);
  const leave = (go: () => unknown) => () => (draft.hasUnsentEdit ? setLeaving({ go }) : go());
  const isDealtWith = policy.hold !== null && policy.hold !== 'Collected';
  const skip = useAction(async () => {
    if (!isDealtWith) await skipInRound(draft.letter.about);
    onNext();
  }, 'toast');
  const [isSettling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLING_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Page
      title="Send one by one"
      subtitle={progress}
      footer={
        <>
          <LetterChannels draft={draft} disabled={isSettling} />
          <View className="-mb-2 flex-row flex-wrap">
            <CardAction
              icon="chevron-back"
              label="Previous"
              disabled={!onPrevious}
              onPress={leave(onPrevious!)}
            />
            <CardAction icon="call" label="Call" onPress={() => act('Call', policy)} />
            <CardAction
              icon="calendar-outline"
              label="Outcome"
              onPress={() => act('Outcome', policy)}
            />
            <CardAction
              icon="chevron-forward"
              label={isDealtWith ? 'Next' : 'Skip'}
              disabled={isSettling}
              onPress={leave(skip.run)}
            />
          </View>
        </>
      }>
      <DueNoticeFields draft={draft} />
      <DiscardGuard isDirty={draft.hasUnsentEdit} />
      {leaving && <DiscardSheet onDiscard={leaving.go} onClose={() => setLeaving(null)} />}
      {sheet}
    </Page>
  );
}
