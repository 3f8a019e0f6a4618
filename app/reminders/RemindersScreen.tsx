import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { CardAction } from '@/components/due/CardActions';
import { BlankState, FindBox, IconAction, Loaded, Page, PagedList } from '@/components/kit';
import { ForwardSheet } from '@/components/reminders/ForwardSheet';
import { NoMatch } from '@/components/reminders/NoMatch';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { ReminderTabs } from '@/components/reminders/ReminderTabs';
import { useBookQuery } from '@/hooks/useBookQuery';
import { useDismissal } from '@/hooks/useDismissal';
import { isPayout } from '@/rules/reminders/reminders';
import { listReminders, type ReminderView } from '@/services/reminders/reminder-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { Reminder } from '@/types/reminder-types';
import type { TabRoutes } from '@/types/route-types';
import { addDays } from '@/utils/days';
import { formatDay } from '@/utils/format';

const TOPIC_NAMES = {
  All: 'dues or maturities',
  Dues: 'dues',
  'Money coming': 'maturities or survival benefits',
};

function emptyTitle({ list, topic }: ReminderView) {
  if (list === 'Overdue') return 'Nothing overdue or matured';
  const what = list.startsWith('Birthdays') ? 'birthdays' : TOPIC_NAMES[topic];
  return `No ${what} ${list.endsWith('Today') ? 'today' : 'coming'}`;
}

export function RemindersScreen() {
  const { params } = useRoute<RouteProp<TabRoutes, 'Reminders'>>();
  const navigation = useNavigation();
  const { leadDays } = useProfile();
  const today = useToday();
  // A view lasts until another screen asks for a list, which it does with new params.
  const [picked, setPicked] = useState<{ view: ReminderView; params: unknown }>();
  const view: ReminderView =
    picked && picked.params === params
      ? picked.view
      : {
          list: params?.show === 'birthdays' ? 'BirthdaysToday' : 'Today',
          topic: 'All',
          search: '',
        };
  const change = (part: Partial<ReminderView>) => setPicked({ view: { ...view, ...part }, params });
  const reminders = useBookQuery(listReminders, view, today);
  const [forwarded, setForwarded] = useState<Reminder | null>(null);
  const tick = useDismissal('Done');
  return (
    <Page
      title="Reminders"
      subtitle={`Dues up to ${formatDay(addDays(today, leadDays))}`}
      scrolls={false}
      hero={<FindBox value={view.search} onChange={(search) => change({ search })} />}
      actions={
        <IconAction
          icon="chatbox-ellipses-outline"
          label="SMS outbox"
          colour="on-hero"
          onPress={() => navigation.navigate('Outbox')}
        />
      }>
      <ReminderTabs counts={reminders.data?.counts} view={view} onChange={change} />
      <Loaded query={reminders}>
        {({ view: shown, listing }) => (
          <PagedList
            listing={listing}
            rowHeight={136}
            header={<ReminderNotices />}
            renderRow={(reminder) => (
              <ReminderCard reminder={reminder}>
                <CardAction
                  icon="arrow-redo-outline"
                  label="Forward"
                  spoken={`Forward to ${reminder.policy.holderName}`}
                  onPress={() => setForwarded(reminder)}
                />
                {isPayout(reminder.kind) && (
                  <CardAction
                    icon="checkmark-circle-outline"
                    label="Done"
                    spoken={`Done for ${reminder.policy.holderName}`}
                    onPress={() => tick(reminder)}
                  />
                )}
              </ReminderCard>
            )}
            empty={
              shown.search ? (
                <NoMatch />
              ) : (
                <BlankState
                  icon="checkmark-done-outline"
                  title={emptyTitle(shown)}
                  hint="Reminders come from your policies, with nothing to set up. Sync to keep them current."
                />
              )
            }
          />
        )}
      </Loaded>
      {forwarded && <ForwardSheet reminder={forwarded} onClose={() => setForwarded(null)} />}
    </Page>
  );
}
