import { keyOf, KIND_NAMES } from '@/rules/reminders/reminders';
import { composeReminder } from '@/services/reminders/letter-service';
import type { Reminder } from '@/types/reminder-types';
import { DueNoticeSheet } from '../due/DueNoticeSheet';
import { ComposeSheet } from '../messages/ComposeSheet';

/** A reminder's message to the client, ready to hand to another app. A due goes as its quote. */
export function ForwardSheet({ reminder, onClose }: { reminder: Reminder; onClose(): void }) {
  const { kind, policy } = reminder;
  return kind === 'Due' ? (
    <DueNoticeSheet policyId={policy.id} onClose={onClose} />
  ) : (
    <ComposeSheet
      title={kind === 'Birthday' ? 'Birthday greeting' : `Forward ${KIND_NAMES[kind]}`}
      compose={composeReminder}
      subject={keyOf(reminder)}
      nothing="This policy has been closed or deleted."
      onClose={onClose}
    />
  );
}
