import { openLink } from '@/device/links';
import { smsSender } from '@/device/sms-sender';
import { copyText, shareText } from '@/device/text-sharing';
import { openWhatsApp } from '@/device/whatsapp';
import type { Outgoing, TextChannel } from '@/types/message-types';
import { AgentError, explain } from '@/utils/errors';

export const needsPhone = (channel: TextChannel) => channel === 'WhatsApp' || channel === 'SMS';

/** A copied text, or an email with no address, may never reach anybody. */
export const isAddressed = (channel: TextChannel, { email }: Outgoing) =>
  channel !== 'Copy' && (channel !== 'Email' || email !== null);

export function checkSendable(channel: TextChannel, { text, phone }: Outgoing) {
  if (text.trim() === '') throw new AgentError('The message is empty.');
  if (needsPhone(channel) && !phone) throw new AgentError('This client has no phone number.');
}

function mailLink({ email, subject, text }: Outgoing) {
  const to = encodeURIComponent(email ?? '').replace('%40', '@');
  const body = encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));
  return `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${body}`;
}

async function open(channel: TextChannel, message: Outgoing): Promise<boolean> {
  const { text, sms, subject, phone } = message;
  if (channel === 'SMS') return (await smsSender.send(phone!, sms)) !== 'Cancelled';
  if (channel === 'Other') return shareText(text, subject);
  if (channel === 'WhatsApp') await openWhatsApp(phone!, text);
  else if (channel === 'Email') await openLink(mailLink(message), 'No email app could be opened.');
  else await copyText(text);
  return true;
}

/** The last step of `sendText`. False when the agent is known to have backed out. */
export const handOver = (channel: TextChannel, message: Outgoing) =>
  open(channel, message).catch((error: unknown) => {
    const hasOtherWay = channel !== 'Other' && channel !== 'Copy';
    throw hasOtherWay ? new AgentError(`${explain(error)} Try Other apps or Copy.`) : error;
  });
