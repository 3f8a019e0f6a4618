import { View } from 'react-native';
import { PROFILE_DEFAULTS } from '@/constants/profile-defaults';
import { ALERT_TITLE, describeDay } from '@/rules/reminders/reminders';
import { GlyphDisc, Txt } from '../kit';

const EXAMPLE = {
  promises: 2,
  dues: 12,
  duesToday: 3,
  overdue: 0,
  maturities: 0,
  benefits: 0,
  birthdays: 1,
};

/** What the daily alert looks like. */
export function AlertPreview() {
  return (
    <View className="flex-row gap-3 rounded-2xl bg-field p-3">
      <GlyphDisc name="notifications" />
      <View className="flex-1 gap-0.5">
        <Txt kind="small" colour="muted">
          Example · {PROFILE_DEFAULTS.alertTime}
        </Txt>
        <Txt kind="strong">{ALERT_TITLE}</Txt>
        <Txt>{describeDay(EXAMPLE)}</Txt>
      </View>
    </View>
  );
}
