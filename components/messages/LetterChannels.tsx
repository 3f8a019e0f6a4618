import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import type { LetterDraft } from '@/hooks/useLetterDraft';
import { formatDeed } from '@/rules/due/activity-text';
import { formatAge } from '@/rules/due/due-text';
import { needsPhone } from '@/services/messages/channel-service';
import { useToday } from '@/stores/book-store';
import { TEXT_CHANNELS, type TextChannel } from '@/types/message-types';
import { ActionButton, Glyph, Notice, Tap, Txt, type GlyphName } from '../kit';

const BUTTONS: Record<TextChannel, { label: string; icon: GlyphName }> = {
  WhatsApp: { label: 'WhatsApp', icon: 'logo-whatsapp' },
  SMS: { label: 'SMS', icon: 'chatbubble-outline' },
  Email: { label: 'Email', icon: 'mail-outline' },
  Other: { label: 'Other apps', icon: 'share-social-outline' },
  Copy: { label: 'Copy', icon: 'copy-outline' },
};

/** What the log says of this message, and the agent's chance to correct it. */
function SentStatus({ draft: { gone, lastSent, confirmSent, takeBack } }: { draft: LetterDraft }) {
  const today = useToday();
  const correct = useAction((correction: () => Promise<void>) => correction());
  const status =
    gone?.delivery === 'Unconfirmed'
      ? {
          text: `${gone.channel === 'Copy' ? 'Copied' : 'Opened with no address'}. Not counted as sent yet.`,
          button: { label: 'I sent it', onPress: () => correct.run(confirmSent) },
        }
      : lastSent && {
          text: `${formatDeed(lastSent)} ${formatAge(lastSent.day, today)}`,
          button: lastSent.day === today && {
            label: 'It did not go',
            onPress: () => correct.run(takeBack),
          },
        };
  if (!status) return null;
  return (
    <>
      <Notice tone="bad" message={correct.error} />
      <View className="flex-row items-center">
        <Txt
          role="status"
          kind="label"
          colour={gone?.delivery === 'Unconfirmed' ? 'warn' : 'good'}
          className="flex-1">
          {status.text}
        </Txt>
        {status.button && <ActionButton look="plain" {...status.button} />}
      </View>
    </>
  );
}

/** The buttons that send a message, with what came of the last one tapped. */
export function LetterChannels({ draft, disabled }: { draft: LetterDraft; disabled?: boolean }) {
  const { message, gone, isOutdated } = draft;
  const [tapped, setTapped] = useState<TextChannel | null>(null);
  const [isRepeat, setRepeat] = useState(false);
  const send = useAction(async (channel: TextChannel, isMeant = false) => {
    setTapped(channel);
    const repeats = !isMeant && gone?.channel === channel && gone.delivery === 'Sent';
    setRepeat(repeats);
    if (needsPhone(channel) && !message.phone) draft.setAskingPhone(true);
    else if (!repeats) await draft.send(channel);
  });
  const isOff = disabled || isOutdated;
  return (
    <>
      <Notice tone="warn" message={isOutdated && 'The message has changed since you edited it.'}>
        <ActionButton look="plain" label="Use the new message" onPress={draft.renew} />
      </Notice>
      <Notice tone="warn" message={isRepeat && gone && 'You have just sent this message.'}>
        <ActionButton look="plain" label="Send it again" onPress={() => send.run(tapped!, true)} />
      </Notice>
      <Notice tone="bad" message={send.error} />
      <SentStatus draft={draft} />
      <View role="group" aria-label="Send" className="flex-row flex-wrap gap-1">
        {TEXT_CHANNELS.map((channel) => {
          const { label, icon } = BUTTONS[channel];
          const colour = channel === 'WhatsApp' ? 'on-brand' : 'brand';
          return (
            <Tap
              key={channel}
              role="button"
              aria-label={label}
              disabled={isOff}
              onPress={() => send.run(channel)}
              className={`min-h-14 min-w-11 grow items-center justify-center gap-0.5 rounded-2xl px-1 active:opacity-70 ${channel === 'WhatsApp' ? 'bg-brand' : 'bg-brand-tint'} ${isOff ? 'opacity-50' : ''}`}>
              <Glyph name={icon} colour={colour} />
              <Txt kind="label" colour={colour}>
                {label}
              </Txt>
            </Tap>
          );
        })}
      </View>
    </>
  );
}
