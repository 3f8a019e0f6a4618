import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { bucketOf, MOST_SMS_TRIES } from '@/rules/reminders/reminders';
import { useToday } from '@/stores/book-store';
import type { Day } from '@/types/policy-types';
import type { Reminder } from '@/types/reminder-types';
import { yearOf } from '@/utils/days';
import { formatDay, formatMoment, formatMoney } from '@/utils/format';
import { StripeCard, Tag, Txt } from '../kit';

const DUE_TAGS = {
  Upcoming: { label: 'Due', tone: 'good' },
  Today: { label: 'Due', tone: 'warn' },
  Overdue: { label: 'Overdue', tone: 'bad' },
} as const;

function tagOf({ kind, eventDate }: Reminder, today: Day): { label: string; tone: Tone } {
  if (kind === 'Due') return DUE_TAGS[bucketOf(eventDate, today)];
  return { label: kind === 'Maturity' && eventDate < today ? 'Matured' : kind, tone: 'brand' };
}

function smsNote({ sms, policy }: Reminder): [text: string, tone: Tone] | null {
  if (!sms) return null;
  switch (sms.state) {
    case 'Sent':
      return [`SMS sent ${formatMoment(sms.openedAt!)}`, 'good'];
    case 'Unconfirmed':
      return ['SMS opened, not confirmed', 'warn'];
    case 'Queued':
      return policy.phone ? ['SMS queued', 'muted'] : ['SMS skipped: no phone number', 'warn'];
    case 'Failed':
      return sms.tries < MOST_SMS_TRIES
        ? [`SMS failed, try ${sms.tries} of ${MOST_SMS_TRIES}. The next run retries it.`, 'bad']
        : [`SMS failed ${sms.tries} times. Forward it by hand.`, 'bad'];
  }
}

export function ReminderCard({ reminder, action }: { reminder: Reminder; action?: ReactNode }) {
  const navigation = useNavigation();
  const { policy, kind, eventDate, amount } = reminder;
  const tag = tagOf(reminder, useToday());
  const note = smsNote(reminder);
  const detail =
    kind === 'Birthday' && policy.dob
      ? `Turns ${yearOf(eventDate) - yearOf(policy.dob)}`
      : policy.policyNo;
  return (
    <StripeCard
      testID="reminder-card"
      tone={tag.tone}
      actions={action}
      onPress={() => navigation.navigate('PolicyDetail', { id: policy.id })}>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.isSample && <Tag label="Sample" tone="muted" />}
        <Tag {...tag} />
      </View>
      <Txt colour="muted" isFigure>{`${formatDay(eventDate)} · ${detail}`}</Txt>
      {amount !== null && (
        <Txt kind="strong" isFigure>
          {formatMoney(amount)}
        </Txt>
      )}
      {note && (
        <Txt kind="label" colour={note[1]}>
          {note[0]}
        </Txt>
      )}
    </StripeCard>
  );
}
