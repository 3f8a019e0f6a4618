import { MOST_SMS_TRIES, willRetry } from '@/rules/reminders/auto-sms';
import type { OutboxList } from '@/services/reminders/outbox-service';
import { useToday } from '@/stores/book-store';
import type { Day } from '@/types/policy-types';
import type { AutoSms } from '@/types/reminder-types';
import { formatMoment } from '@/utils/format';
import { CardAction } from '../due/CardActions';
import { ReminderCard } from './ReminderCard';

function noteOf(list: OutboxList, sms: AutoSms, today: Day) {
  if (list === 'Sent')
    return { text: `SMS sent ${formatMoment(sms.sentAt!)}`, tone: 'good' } as const;
  if (list === 'NoPhone') return { text: 'No phone number', tone: 'warn' } as const;
  if (list === 'Queued') return null;
  const text = willRetry(sms, today)
    ? `SMS failed, try ${sms.tries} of ${MOST_SMS_TRIES}. The next run retries it.`
    : 'SMS failed, and will not be tried again. Forward it by hand.';
  return { text, tone: 'bad' } as const;
}

/** What each list offers for getting its message out. */
const REMEDIES = {
  Queued: { icon: 'send-outline', label: 'Send', spoken: 'Send to' },
  NoPhone: { icon: 'call-outline', label: 'Add phone', spoken: 'Add phone for' },
  Failed: { icon: 'arrow-redo-outline', label: 'Forward', spoken: 'Forward to' },
} as const;

interface Props {
  list: OutboxList;
  sms: AutoSms;
  canSend: boolean;
  onRemedy(): unknown;
  onSkip(): unknown;
}

export function OutboxCard({ list, sms, canSend, onRemedy, onSkip }: Props) {
  const name = sms.policy.holderName;
  return (
    <ReminderCard reminder={sms} note={noteOf(list, sms, useToday())}>
      {list !== 'Sent' && (
        <>
          <CardAction
            {...REMEDIES[list]}
            spoken={`${REMEDIES[list].spoken} ${name}`}
            disabled={list === 'Queued' && !canSend}
            onPress={onRemedy}
          />
          <CardAction
            icon="close-circle-outline"
            label="Skip"
            spoken={`Skip ${name}`}
            onPress={onSkip}
          />
        </>
      )}
    </ReminderCard>
  );
}
