import { useState } from 'react';
import { currentDay } from '@/device/clock';
import { wordQuote } from '@/rules/quote';
import { asSms } from '@/rules/sms';
import { confirmQuote, recordShare } from '@/services/quote-share-service';
import type { Quote, QuoteChoice } from '@/types/due-types';
import type { Channel } from '@/types/message-types';

/** A quote as the agent chooses, edits and shares it. Its policy must still take premiums. */
export function useQuoteDraft(quote: Quote, onShared?: () => void) {
  const [choice, setChoice] = useState<QuoteChoice>({
    language: quote.profile.language,
    familyIds: [],
  });
  const [edit, setEdit] = useState<{ of: string; text: string } | null>(null);
  const [shared, setShared] = useState<{ channel: Channel; text: string } | null>(null);
  const [isAskingPhone, setAskingPhone] = useState(false);
  const worded = wordQuote(quote, choice);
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
    choose: (change: Partial<QuoteChoice>) => setChoice({ ...choice, ...change }),
    type: (typed: string) =>
      setEdit(
        typed === worded.message.text ? null : { of: edit?.of ?? worded.message.text, text: typed }
      ),
    dropEdit: () => setEdit(null),
    confirm: () => confirmQuote(worded, choice, currentDay()),
    async record(channel: Channel) {
      await recordShare(worded, channel);
      setShared({ channel, text });
      onShared?.();
    },
  };
}

export type QuoteDraft = ReturnType<typeof useQuoteDraft>;
