import { useState } from 'react';
import { View } from 'react-native';
import { PhoneSheet } from '@/components/clients/PhoneSheet';
import {
  ActionButton,
  BlankState,
  CountTabs,
  FindBox,
  Loaded,
  Page,
  PagedList,
} from '@/components/kit';
import { ForwardSheet } from '@/components/reminders/ForwardSheet';
import { NoMatch } from '@/components/reminders/NoMatch';
import { OutboxCard } from '@/components/reminders/OutboxCard';
import { OutboxControls } from '@/components/reminders/OutboxControls';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDismissal } from '@/hooks/useDismissal';
import { useOnline } from '@/hooks/useOnline';
import { useOutboxRun } from '@/hooks/useOutboxRun';
import { keyOf } from '@/rules/reminders/reminders';
import { listOutbox, type OutboxList } from '@/services/reminders/outbox-service';
import { useProfile, useToday } from '@/stores/book-store';
import { useRunDay } from '@/stores/daily-job-store';
import type { AutoSms } from '@/types/reminder-types';
import type { ScreenProps } from '@/types/route-types';

const TABS = [
  { key: 'Queued', label: 'Queued' },
  { key: 'NoPhone', label: 'No phone' },
  { key: 'Failed', label: 'Failed' },
  { key: 'Sent', label: 'Sent' },
] as const;

const EMPTY_TITLES: Record<OutboxList, string> = {
  Queued: 'No SMS is waiting',
  NoPhone: 'No SMS lacks a phone number',
  Failed: 'No SMS has failed',
  Sent: 'No SMS sent yet',
};

export function OutboxScreen({ navigation }: ScreenProps<'Outbox'>) {
  const { autoSms, alertTime } = useProfile();
  const [chosen, setChosen] = useState<OutboxList>('Queued');
  const [search, setSearch] = useState('');
  const outbox = useBookQuery(listOutbox, { list: chosen, search }, useToday(), useRunDay());
  const [open, setOpen] = useState<{ list: OutboxList; sms: AutoSms } | null>(null);
  const skip = useDismissal('Skip');
  const run = useOutboxRun();
  const isOnline = useOnline();
  const { counts, unconfirmed } = outbox.data ?? {};
  const queued = counts?.Queued ?? 0;
  return (
    <Page
      title="SMS outbox"
      subtitle="Each message needs your tap on Send"
      scrolls={false}
      hero={<FindBox value={search} onChange={setSearch} />}
      footer={
        (queued > 0 || unconfirmed || run.error) && (
          <OutboxControls {...{ run, search, queued, unconfirmed, isOnline }} />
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
        {({ view: { list, search: searched }, listing }) => (
          <PagedList
            listing={listing}
            rowHeight={136}
            renderRow={(sms) => (
              <OutboxCard
                list={list}
                sms={sms}
                canSend={isOnline && !run.isBusy && !unconfirmed}
                onRemedy={() =>
                  list === 'Queued' ? run.sendOne(keyOf(sms)) : setOpen({ list, sms })
                }
                onSkip={() => skip(sms)}
              />
            )}
            empty={
              searched ? (
                <NoMatch />
              ) : autoSms ? (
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
      {open?.list === 'Failed' && (
        <ForwardSheet reminder={open.sms} onClose={() => setOpen(null)} />
      )}
      {open?.list === 'NoPhone' && (
        <PhoneSheet
          clientId={open.sms.policy.clientId}
          name={open.sms.policy.holderName}
          phone={null}
          onClose={() => setOpen(null)}
        />
      )}
    </Page>
  );
}
