import { useState } from 'react';
import { currentDay } from '@/device/clock';
import { carryAddedLines } from '@/rules/messages/edits';
import { asSms } from '@/rules/messages/sms';
import { unsend, type Compose } from '@/services/messages/activity-service';
import {
  confirmLetter,
  sendFile,
  sendText,
  settleMessage,
  type Dispatch,
} from '@/services/messages/send-service';
import type { Activity, Letter } from '@/types/activity-types';
import type { TextChannel } from '@/types/message-types';

export interface DraftEvents {
  /** The agent has begun to edit or to send, so this message must stay on screen. */
  onEngage?(): void;
  onSent?(): void;
}

interface Source<Subject> extends DraftEvents {
  letter: Letter;
  /** What worded the letter. It is asked again at the moment of sending. */
  compose: Compose<Subject>;
  subject: Subject;
  lastSent: Activity | null;
}

/** A message as the agent edits and sends it. */
export function useLetterDraft<Subject>(source: Source<Subject>) {
  const { letter, compose, subject, lastSent, onEngage, onSent } = source;
  const [edit, setEdit] = useState<{ of: string; text: string } | null>(null);
  const [dispatch, setDispatch] = useState<(Dispatch & { text: string }) | null>(null);
  const [isAskingPhone, setAskingPhone] = useState(false);
  const worded = letter.message.text;
  const text = edit?.text ?? worded;
  const message = edit
    ? { ...letter.message, text, sms: asSms(text, letter.language) }
    : letter.message;
  const confirm = confirmLetter(letter, (db) => compose(db, subject, currentDay()));
  /** How this very text has gone from this screen, if it has. */
  const gone = dispatch?.text === text ? dispatch : null;

  async function follow(send: () => Promise<Dispatch | null>) {
    onEngage?.();
    const sent = await send();
    if (sent) setDispatch({ ...sent, text });
    if (sent?.delivery === 'Sent') onSent?.();
  }
  return {
    letter,
    message,
    lastSent,
    gone,
    isEdited: edit !== null,
    /** The edit is of an earlier wording, whose figures may be out of date. It cannot be sent. */
    isOutdated: edit !== null && edit.of !== worded,
    hasUnsentEdit: edit !== null && gone === null,
    isAskingPhone,
    setAskingPhone,
    type(typed: string) {
      onEngage?.();
      setEdit(typed === worded ? null : { of: edit?.of ?? worded, text: typed });
    },
    dropEdit: () => setEdit(null),
    renew() {
      const carried = carryAddedLines(edit!.of, text, worded);
      setEdit(carried === worded ? null : { of: worded, text: carried });
    },
    send: (channel: TextChannel) => follow(() => sendText(channel, message, confirm)),
    sendFile: (channel: 'PDF' | 'Image', share: () => Promise<unknown>) =>
      follow(() => sendFile(channel, share, confirm)),
    async confirmSent() {
      await settleMessage(gone!.ids, true);
      setDispatch({ ...gone!, delivery: 'Sent' });
      onSent?.();
    },
    async takeBack() {
      onEngage?.();
      await unsend(lastSent!);
      setDispatch(null);
    },
  };
}

export type LetterDraft = ReturnType<typeof useLetterDraft>;
