import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { countWaitingSms } from '@/services/reminders/outbox-service';
import { useToday } from '@/stores/book-store';
import { allowAlerts, useDailyJobStore } from '@/stores/daily-job-store';
import { formatCounted } from '@/utils/format';
import { ActionButton, Notice } from '../kit';

/** What needs the agent's attention above the reminders: alerts that are off, and SMS that wait. */
export function ReminderNotices() {
  const navigation = useNavigation();
  const { permission, error, runDay } = useDailyJobStore();
  const allow = useAction(allowAlerts, 'toast');
  const waiting = useBookQuery(countWaitingSms, useToday(), runDay).data ?? 0;
  const isOff = permission !== null && permission !== 'granted';
  if (!isOff && !error && waiting === 0) return null;
  return (
    <View className="gap-2 px-4 pb-2">
      <Notice tone="bad" message={error && `The daily alerts could not be updated. ${error}`} />
      <Notice tone="warn" message={isOff && 'Notifications are off: no daily alert.'}>
        <ActionButton
          look="plain"
          label={permission === 'denied' ? 'Open notification settings' : 'Allow notifications'}
          onPress={allow.run}
        />
      </Notice>
      {waiting > 0 && (
        <ActionButton
          look="outlined"
          icon="chatbox-ellipses-outline"
          label={`${formatCounted(waiting, 'SMS', 'SMS')} waiting for you`}
          onPress={() => navigation.navigate('Outbox')}
        />
      )}
    </View>
  );
}
