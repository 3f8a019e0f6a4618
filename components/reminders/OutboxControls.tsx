import { View } from 'react-native';
import { oldSyncWarning } from '@/rules/due/due-text';
import { KIND_NAMES } from '@/rules/reminders/reminders';
import type { UnconfirmedSms } from '@/services/reminders/outbox-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { OutboxRun } from '@/stores/outbox-store';
import { formatCount } from '@/utils/format';
import { ActionButton, Notice, Txt } from '../kit';

interface Props {
  run: OutboxRun;
  search: string;
  queued: number;
  unconfirmed: UnconfirmedSms | undefined;
  isOnline: boolean;
}

/** Starts and stops the sending, and asks about a message whose fate the phone cannot tell. */
export function OutboxControls({ run, search, queued, unconfirmed, isOnline }: Props) {
  const oldSync = oldSyncWarning(useProfile().lastSyncAt, useToday());
  const answerButton = ({ id }: UnconfirmedSms, wasSent: boolean) => (
    <ActionButton
      className="flex-1"
      look={wasSent ? 'filled' : 'outlined'}
      label={wasSent ? 'Yes, sent' : 'No, not sent'}
      disabled={run.isBusy}
      onPress={() => run.answer(id, wasSent)}
    />
  );
  return (
    <>
      <Notice tone="bad" message={run.error} />
      <Notice
        tone="warn"
        message={!isOnline && 'Messages stay queued until the phone is online.'}
      />
      <Notice tone="warn" message={!unconfirmed && oldSync} />
      {unconfirmed ? (
        <>
          <Txt kind="heading" aria-live="polite">
            {`Did you send the ${KIND_NAMES[unconfirmed.kind]} SMS to ${unconfirmed.policy.holderName}?`}
          </Txt>
          <View className="flex-row gap-2">
            {answerButton(unconfirmed, false)}
            {answerButton(unconfirmed, true)}
          </View>
        </>
      ) : (
        <ActionButton
          icon="send-outline"
          label={queued > 1 ? `Send ${formatCount(queued)}, one by one` : 'Send'}
          isBusy={run.isBusy}
          disabled={queued === 0 || !isOnline}
          onPress={() => run.sendAll(search)}
        />
      )}
      {run.isRunning && queued > 0 && (
        <ActionButton look="plain" label="Stop after this one" onPress={run.stop} />
      )}
    </>
  );
}
