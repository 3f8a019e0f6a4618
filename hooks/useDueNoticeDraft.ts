import { useState } from 'react';
import { currentDay } from '@/device/clock';
import { wordNotice } from '@/rules/messages/due-notice';
import { asSms } from '@/rules/messages/sms';
import { confirmNotice, recordShare } from '@/services/due/due-notice-service';
import type { DueNotice, DueNoticeChoice } from '@/types/due-types';
import type { Channel } from '@/types/message-types';

/** A quote as the agent chooses, edits and shares it. Its policy must still take premiums. */
export function useDueNoticeDraft(quote: DueNotice, onShared?: () => void) {
  const [choice, setChoice] = useState<DueNoticeChoice>({
    language: quote.profile.language,
    familyIds: [],
  });
  const [edit, setEdit] = useState<{ of: string; text: string } | null>(null);
  const [shared, setShared] = useState<{ channel: Channel; text: string } | null>(null);
  const [isAskingPhone, setAskingPhone] = useState(false);
  const worded = wordNotice(quote, choice);
  const text = edit?.text ?? worded.message.text;
  return {
    quote,
    choice,
    worded,
    message: { ...worded.message, text, sms: asSms(text, choice.language) },
    isEdited: edit !== null,
    /** The edit is of an earlier wording, whose figures may be out of date. It cannot be sent. */
    isOutdated: edit !== null && edit.of !== worded.message.text,
    hasUnsentEdit: edit !== null && shared?.text !== text,
    sharedBy: shared?.text === text ? shared.channel : null,
    isAskingPhone,
    setAskingPhone,
    choose: (change: Partial<DueNoticeChoice>) => setChoice({ ...choice, ...change }),
    type: (typed: string) =>
      setEdit(
        typed === worded.message.text ? null : { of: edit?.of ?? worded.message.text, text: typed }
      ),
    dropEdit: () => setEdit(null),
    confirm: () => confirmNotice(worded, choice, currentDay()),
    async record(channel: Channel) {
      await recordShare(worded, channel);
      setShared({ channel, text });
      onShared?.();
    },
  };
}

export type DueNoticeDraft = ReturnType<typeof useDueNoticeDraft>;
