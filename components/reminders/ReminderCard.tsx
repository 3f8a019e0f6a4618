import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { formatLastContact } from '@/rules/due/activity-text';
import { BUCKET_TONES } from '@/rules/due/due-text';
import { bucketOf } from '@/rules/due/dues';
import { useToday } from '@/stores/book-store';
import type { Day } from '@/types/policy-types';
import type { Reminder } from '@/types/reminder-types';
import { yearOf } from '@/utils/days';
import { formatDay, formatMoney } from '@/utils/format';
import { CardActions } from '../due/CardActions';
import { CardLine, StripeCard, Tag, Txt } from '../kit';

function tagOf({ kind, eventDate, amount }: Reminder, today: Day): { label: string; tone: Tone } {
  const bucket = bucketOf(eventDate, today);
  if (kind === 'Due') {
    if (amount === null) return { label: 'Earlier due', tone: 'muted' };
    return { label: bucket === 'Overdue' ? bucket : kind, tone: BUCKET_TONES[bucket] };
  }
  if (kind === 'Benefit') return { label: 'Survival benefit', tone: 'brand' };
  return { label: kind === 'Maturity' && bucket === 'Overdue' ? 'Matured' : kind, tone: 'brand' };
}

interface Props {
  reminder: Reminder;
  /** What became of its automatic SMS. */
  note?: { text: string; tone: Tone } | null;
  /** Its `CardAction`s. */
  children?: ReactNode;
}

export function ReminderCard({ reminder, note, children }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const { policy, kind, eventDate, amount, lastContact } = reminder;
  const tag = tagOf(reminder, today);
  const detail =
    kind === 'Birthday' && policy.dob
      ? `Turns ${yearOf(eventDate) - yearOf(policy.dob)}`
      : policy.policyNo;
  return (
    <StripeCard
      testID="reminder-card"
      tone={tag.tone}
      footer={children && <CardActions>{children}</CardActions>}
      onPress={() =>
        kind === 'Birthday'
          ? navigation.navigate('Client', { id: policy.clientId })
          : navigation.navigate('PolicyDetail', { id: policy.id })
      }>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.isSample && <Tag label="Sample" tone="muted" />}
        <Tag {...tag} />
      </View>
      <Txt colour="muted" isFigure>{`${formatDay(eventDate)} · ${detail}`}</Txt>
      <CardLine>
        {amount !== null && (
          <Txt kind="strong" isFigure>
            {formatMoney(amount)}
          </Txt>
        )}
        <Txt kind="small" colour="muted" className="shrink">
          {formatLastContact(lastContact, today)}
        </Txt>
      </CardLine>
      {note && (
        <Txt kind="label" colour={note.tone}>
          {note.text}
        </Txt>
      )}
    </StripeCard>
  );
}
