import { View } from 'react-native';
import type { ReminderList } from '@/services/reminders/reminder-service';
import { CountTabs } from '../kit';

interface Props {
  counts: Record<ReminderList, number> | undefined;
  chosen: ReminderList;
  onPick(list: ReminderList): void;
}

export function ReminderTabs({ counts, chosen, onPick }: Props) {
  const tab = (key: ReminderList, label: string) => ({ key, label, count: counts?.[key] });
  const isBirthdays = chosen === 'BirthdaysToday' || chosen === 'BirthdaysUpcoming';
  return (
    <View className="gap-2 px-4 pt-3">
      <CountTabs
        tabs={[
          tab('Upcoming', 'Upcoming'),
          tab('Today', 'Today'),
          tab('Overdue', 'Overdue/Matured'),
          {
            key: 'BirthdaysToday',
            label: 'Birthday',
            count: counts && counts.BirthdaysToday + counts.BirthdaysUpcoming,
          },
        ]}
        chosen={isBirthdays ? 'BirthdaysToday' : chosen}
        onPick={onPick}
      />
      {isBirthdays && (
        <View testID="birthday-tabs">
          <CountTabs
            tabs={[tab('BirthdaysToday', 'Today'), tab('BirthdaysUpcoming', 'Upcoming')]}
            chosen={chosen}
            onPick={onPick}
          />
        </View>
      )}
    </View>
  );
}
