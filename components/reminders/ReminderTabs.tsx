import { View } from 'react-native';
import {
  REMINDER_TOPICS,
  type ReminderList,
  type ReminderView,
} from '@/services/reminders/reminder-service';
import { Chip, ChipWrap, CountTabs } from '../kit';

interface Props {
  counts: Record<ReminderList, number> | undefined;
  view: ReminderView;
  onChange(part: Partial<ReminderView>): void;
}

export function ReminderTabs({ counts, view, onChange }: Props) {
  const tab = (key: ReminderList, label: string) => ({ key, label, count: counts?.[key] });
  const isBirthdays = view.list.startsWith('Birthdays');
  const pick = (list: ReminderList) => onChange({ list });
  return (
    <View className="px-4 pt-3">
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
        chosen={isBirthdays ? 'BirthdaysToday' : view.list}
        onPick={pick}
      />
      {isBirthdays ? (
        <View testID="birthday-tabs" className="pt-2">
          <CountTabs
            tabs={[tab('BirthdaysToday', 'Today'), tab('BirthdaysUpcoming', 'Upcoming')]}
            chosen={view.list}
            onPick={pick}
          />
        </View>
      ) : (
        <View role="radiogroup" aria-label="Show">
          <ChipWrap>
            {REMINDER_TOPICS.map((topic) => (
              <Chip
                key={topic}
                role="radio"
                label={topic}
                isOn={topic === view.topic}
                onPress={() => onChange({ topic })}
              />
            ))}
          </ChipWrap>
        </View>
      )}
    </View>
  );
}
