import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { handOver, needsPhone } from '@/services/messages/channel-service';
import { TEXT_CHANNELS, type Outgoing, type TextChannel } from '@/types/message-types';
import { Glyph, Notice, Txt, type GlyphName } from '../kit';

const BUTTONS: Record<TextChannel, { label: string; icon: GlyphName }> = {
  WhatsApp: { label: 'WhatsApp', icon: 'logo-whatsapp' },
  SMS: { label: 'SMS', icon: 'chatbubble-outline' },
  Email: { label: 'Email', icon: 'mail-outline' },
  Other: { label: 'Other apps', icon: 'share-social-outline' },
  Copy: { label: 'Copy', icon: 'copy-outline' },
};

interface Props {
  message: Outgoing;
  disabled?: boolean;
  /** A last check, which stops the message by throwing. */
  beforeSend?(): Promise<unknown>;
  /** Called once another app has taken the message. */
  onShared?(channel: TextChannel): unknown;
  /** In place of an error, when WhatsApp or SMS is tapped with no phone number. */
  onNeedPhone?(): void;
}

/** The buttons that hand a message to another app, with the failure of the last one tapped. */
export function ChannelRow({ message, disabled, beforeSend, onShared, onNeedPhone }: Props) {
  const [failed, setFailed] = useState<TextChannel | null>(null);
  const send = useAction(async (channel: TextChannel) => {
    setFailed(null);
    if (onNeedPhone && needsPhone(channel) && !message.phone) return onNeedPhone();
    await beforeSend?.();
    const isTaken = await handOver(channel, message).catch((error: unknown) => {
      if (message.text.trim() !== '') setFailed(channel);
      throw error;
    });
    if (isTaken) await onShared?.(channel);
  });
  const hasOtherWay = failed !== null && failed !== 'Other' && failed !== 'Copy';
  return (
    <View className="gap-2">
      <Notice
        tone="bad"
        message={send.error && `${send.error}${hasOtherWay ? ' Try Other apps or Copy.' : ''}`}
      />
      <View role="group" aria-label="Send" className="flex-row flex-wrap gap-1">
        {TEXT_CHANNELS.map((channel) => {
          const { label, icon } = BUTTONS[channel];
          const colour = channel === 'WhatsApp' ? 'on-brand' : 'brand';
          return (
            <Pressable
              key={channel}
              role="button"
              aria-label={label}
              disabled={disabled}
              onPress={() => send.run(channel)}
              className={`min-h-14 min-w-11 grow items-center justify-center gap-0.5 rounded-2xl px-1 active:opacity-70 ${channel === 'WhatsApp' ? 'bg-brand' : 'bg-brand-tint'} ${disabled ? 'opacity-50' : ''}`}>
              <Glyph name={icon} colour={colour} />
              <Txt kind="label" colour={colour}>
                {label}
              </Txt>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
