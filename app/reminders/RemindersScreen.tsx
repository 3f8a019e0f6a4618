import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { BlankState, IconAction, Loaded, Page, PagedList } from '@/components/kit';
import { ForwardSheet } from '@/components/reminders/ForwardSheet';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { ReminderTabs } from '@/components/reminders/ReminderTabs';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listReminders, type ReminderList } from '@/services/reminders/reminder-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { Reminder } from '@/types/reminder-types';
import type { TabRoutes } from '@/types/route-types';
import { addDays } from '@/utils/days';
import { formatDay } from '@/utils/format';

const EMPTY_TITLES: Record<ReminderList, string> = {
  Upcoming: 'No dues or maturities coming',
  Today: 'No dues or maturities today',
  Overdue: 'Nothing overdue or matured',
  BirthdaysToday: 'No birthdays today',
  BirthdaysUpcoming: 'No birthdays coming',
};

export function RemindersScreen() {
  const route = useRoute<RouteProp<TabRoutes, 'Reminders'>>();
  const navigation = useNavigation();
  const { leadDays } = useProfile();
  const today = useToday();
  // A pick lasts until another screen asks for a list, which it does with new params.
  const [pick, setPick] = useState<{ list: ReminderList; params: unknown }>();
  const asked = route.params?.show === 'birthdays' ? 'BirthdaysToday' : 'Today';
  const chosen = pick && pick.params === route.params ? pick.list : asked;
  const reminders = useBookQuery(listReminders, chosen, today, leadDays);
  const [forwarded, setForwarded] = useState<Reminder | null>(null);
  return (
    <Page
      title="Reminders"
      subtitle={`Up to ${formatDay(addDays(today, leadDays))}`}
      scrolls={false}
      actions={
        <IconAction
          icon="chatbox-ellipses-outline"
          label="SMS outbox"
          colour="on-hero"
          onPress={() => navigation.navigate('Outbox')}
        />
      }>
      <ReminderTabs
        counts={reminders.data?.counts}
        chosen={chosen}
        onPick={(list) => setPick({ list, params: route.params })}
      />
      <Loaded query={reminders}>
        {({ list, listing }) => (
          <PagedList
            listing={listing}
            rowHeight={92}
            header={<ReminderNotices />}
            renderRow={(reminder) => (
              <ReminderCard
                reminder={reminder}
                action={
                  <IconAction
                    icon="arrow-redo-outline"
                    label={`Forward to ${reminder.policy.holderName}`}
                    onPress={() => setForwarded(reminder)}
                  />
                }
              />
            )}
            empty={
              <BlankState
                icon="checkmark-done-outline"
                title={EMPTY_TITLES[list]}
                hint="Reminders come from your policies, with nothing to set up. Sync to keep them current."
              />
            }
          />
        )}
      </Loaded>
      {forwarded && <ForwardSheet reminder={forwarded} onClose={() => setForwarded(null)} />}
    </Page>
  );
}
