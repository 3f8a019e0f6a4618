import type { Activity, EventKind } from '@/types/activity-types';
import type { ChasedPolicy } from '@/types/due-types';
import type { Channel } from '@/types/message-types';
import type { Day } from '@/types/policy-types';
import { formatDay } from '@/utils/format';
import { formatAge, SHARED_LABELS } from './due-text';

const CHANNEL_NAMES: Record<Channel, string> = {
  WhatsApp: 'WhatsApp',
  SMS: 'SMS',
  Email: 'Email',
  Other: 'Message',
  Copy: 'Message',
  PDF: 'PDF',
  Image: 'Image',
};

const EVENT_NAMES: Record<EventKind, string> = {
  Due: 'Premium due',
  Maturity: 'Maturity',
  Benefit: 'Survival benefit',
  Birthday: 'Birthday greeting',
  Thanks: 'Thank-you',
  Statement: 'Family statement',
  Enquiry: 'Enquiry',
};

const DATED_EVENTS: readonly EventKind[] = ['Due', 'Maturity', 'Benefit'];

/** What was done, as the history says it. */
export function formatDeed({ kind, channel, delivery, isAutoSms, promisedFor }: Activity): string {
  switch (kind) {
    case 'Message': {
      const name = isAutoSms ? 'Auto-SMS' : CHANNEL_NAMES[channel!];
      if (delivery === 'Failed') return `${name} failed`;
      if (delivery === 'Unconfirmed')
        return `${channel === 'Copy' ? 'Copied' : name}, not confirmed as sent`;
      return isAutoSms ? 'Sent by auto-SMS' : SHARED_LABELS[channel!];
    }
    case 'Promise':
      return promisedFor === null
        ? 'Promise removed'
        : `Promised to pay on ${formatDay(promisedFor)}`;
    case 'Call':
      return 'Called';
    case 'NoAnswer':
      return 'No answer';
    case 'Skip':
      return 'Auto-SMS skipped';
    case 'Done':
      return 'Ticked as done';
    case 'Note':
      return 'Note';
  }
}

/** What it was about, or null. */
export function formatTopic({ event, eventDate }: Activity) {
  if (event === null) return null;
  const isDated = eventDate !== null && DATED_EVENTS.includes(event);
  return isDated ? `${EVENT_NAMES[event]} ${formatDay(eventDate)}` : EVENT_NAMES[event];
}

/** "WhatsApp yesterday", "No answer 3 days ago" */
export function formatLastContact(contact: Activity | null | undefined, today: Day) {
  if (!contact) return 'Not contacted yet';
  const { kind, channel, day } = contact;
  const what =
    kind === 'Message'
      ? CHANNEL_NAMES[channel!]
      : kind === 'Promise'
        ? 'Spoke'
        : formatDeed(contact);
  return `${what} ${formatAge(day, today)}`;
}

/** Whether this premium's quote has gone, and anything that has passed with the client since. */
export function formatChase({ lastSent, lastContact }: ChasedPolicy, today: Day) {
  const isOther = lastContact !== null && lastContact.at !== lastSent?.at;
  return {
    shared: lastSent ? `Shared ${formatAge(lastSent.day, today)}` : 'Not shared yet',
    since: isOther ? formatLastContact(lastContact, today) : null,
  };
}
