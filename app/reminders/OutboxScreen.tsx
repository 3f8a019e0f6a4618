import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  BlankState,
  CountTabs,
  IconAction,
  Loaded,
  Page,
  PagedList,
} from '@/components/kit';
import { OutboxControls } from '@/components/reminders/OutboxControls';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useOnline } from '@/hooks/useOnline';
import { useOutboxRun } from '@/hooks/useOutboxRun';
import { listOutbox, smsKeyOf, type OutboxList } from '@/services/reminders/outbox-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { ScreenProps } from '@/types/route-types';

const TABS = [
  { key: 'Queued', label: 'Queued' },
  { key: 'NoPhone', label: 'No phone' },
  { key: 'Failed', label: 'Failed' },
  { key: 'Sent', label: 'Sent' },
] as const;

const EMPTY_TITLES: Record<OutboxList, string> = {
  Queued: 'No SMS is waiting',
  NoPhone: 'Nobody was skipped',
  Failed: 'No SMS has failed',
  Sent: 'No SMS sent yet',
};

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const { autoSms, alertTime } = useProfile();
  const [chosen, setChosen] = useState<OutboxList>('Queued');
  const outbox = useBookQuery(listOutbox, chosen, useToday());
  const run = useOutboxRun();
  const isOnline = useOnline();
  const { counts, unconfirmed } = outbox.data ?? {};
  const queued = counts?.Queued ?? 0;
  return (
    <Page
      title="SMS outbox"
      subtitle="Each message needs your tap on Send"
      scrolls={false}
      footer={
        (queued > 0 || unconfirmed || run.error) && (
          <OutboxControls {...{ run, queued, unconfirmed, isOnline }} />
        )
      }>
      <View className="px-4 pt-3">
        <CountTabs
          tabs={TABS.map((tab) => ({ ...tab, count: counts?.[tab.key] }))}
          chosen={chosen}
          onPick={setChosen}
        />
      </View>
      <Loaded query={outbox}>
        {({ list, listing }) => (
          <PagedList
            listing={listing}
            rowHeight={112}
            renderRow={(reminder) => (
              <ReminderCard
                reminder={reminder}
                action={
                  list === 'Queued' && (
                    <IconAction
                      icon="send-outline"
                      label={`Send to ${reminder.policy.holderName}`}
                      disabled={!isOnline || run.isBusy || Boolean(unconfirmed)}
                      onPress={() => run.sendOne(smsKeyOf(reminder))}
                    />
                  )
                }
              />
            )}
            empty={
              autoSms ? (
                <BlankState
                  icon="chatbox-outline"
                  title={EMPTY_TITLES[list]}
                  hint={`Dues, maturities and birthdays are queued each day at ${alertTime}.`}
                />
              ) : (
                <BlankState
                  icon="chatbox-outline"
                  title="Auto-SMS is off"
                  hint="Turn it on to have an SMS queued for each due, maturity and birthday.">
                  <ActionButton
                    look="outlined"
                    label="Open Settings"
                    onPress={() => navigation.navigate('Settings')}
                  />
                </BlankState>
              )
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
