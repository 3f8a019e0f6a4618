import { useBookQuery } from '@/hooks/useBookQuery';
import { composeMessage, composeSubject } from '@/rules/messages/messages';
import { loadTemplates } from '@/services/messages/template-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { Outgoing } from '@/types/message-types';
import type { Reminder } from '@/types/reminder-types';
import { formatPhone } from '@/utils/format';
import { DueNoticeSheet } from '../due/DueNoticeSheet';
import { FactLine, Loaded, SlideSheet, Txt } from '../kit';
import { ChannelRow } from '../messages/ChannelRow';

interface Props {
  reminder: Reminder;
  onClose(): void;
}

function MessageSheet({ reminder: { policy, kind }, onClose }: Props) {
  const query = useBookQuery(loadTemplates);
  const [profile, today] = [useProfile(), useToday()];
  const context = query.data && { profile, today, templates: query.data };
  const message: Outgoing | undefined = context && {
    text: composeMessage(kind, policy, context, 'text'),
    sms: composeMessage(kind, policy, context, 'sms'),
    subject: composeSubject(kind, [policy], context),
    phone: policy.phone,
    email: policy.email,
  };
  return (
    <SlideSheet
      title={kind === 'Birthday' ? 'Forward birthday greeting' : 'Forward maturity reminder'}
      onClose={onClose}
      footer={message && <ChannelRow message={message} />}>
      <FactLine label="To" value={policy.holderName} />
      <FactLine label="Phone" value={policy.phone ? formatPhone(policy.phone) : 'No number'} />
      <Loaded query={query}>
        {() => (
          <Txt testID="forward-text" selectable className="rounded-xl bg-field p-3">
            {message?.text}
          </Txt>
        )}
      </Loaded>
    </SlideSheet>
  );
}

/** A reminder's message to the client, ready to hand to another app. A due goes as its quote. */
export function ForwardSheet({ reminder, onClose }: Props) {
  return reminder.kind === 'Due' ? (
    <DueNoticeSheet policyId={reminder.policy.id} onClose={onClose} />
  ) : (
    <MessageSheet reminder={reminder} onClose={onClose} />
  );
}
