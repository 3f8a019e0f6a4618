import { and, eq } from 'drizzle-orm';
import { forgetActivity, hasIdSql, recordActivity } from '@/db/activity-table';
import { changeBook, type Db } from '@/db/connection';
import { activity } from '@/db/schema/activity';
import { smsSender } from '@/device/sms-sender';
import type { ClientEvent, Delivery, Letter } from '@/types/activity-types';
import type { Channel, Outgoing, TextChannel } from '@/types/message-types';
import type { SmsOutcome } from '@/types/sms-types';
import { AgentError, explain } from '@/utils/errors';
import { checkSendable, handOver, isAddressed } from './channel-service';

// Every message to a client goes this way: confirm against the book, record, hand over. The record
// comes first, because a phone may close the app while the other one is in front.

/** Reads the book in the transaction that records. It throws when the message no longer holds. */
export type Confirm = (db: Db) => Promise<ClientEvent[]>;

/** A message that another app has taken. An Unconfirmed one waits for `settleMessage`. */
export interface Dispatch {
  ids: number[];
  channel: Channel;
  delivery: Delivery;
}

/** Passes only while the book, read again, gives the words and the address that are on screen. */
export const confirmLetter =
  (shown: Letter, reread: (db: Db) => Promise<Letter | null>): Confirm =>
  async (db) => {
    if (JSON.stringify(await reread(db)) === JSON.stringify(shown)) return shown.about;
    throw new AgentError('This policy has just changed. Check the message, then send it again.');
  };

const takeBack = (ids: number[]) =>
  changeBook((db) => forgetActivity(db, ids)).catch((error: unknown) => {
    throw new AgentError(`The message did not go, but is recorded as sent. ${explain(error)}`);
  });

async function send(
  channel: Channel,
  delivery: Delivery,
  confirm: Confirm,
  open: () => Promise<boolean>
): Promise<Dispatch | null> {
  const ids = await changeBook(async (db) =>
    recordActivity(db, { kind: 'Message', channel, delivery }, await confirm(db))
  );
  let isTaken = false;
  try {
    isTaken = await open();
  } finally {
    if (!isTaken) await takeBack(ids);
  }
  return isTaken ? { ids, channel, delivery } : null;
}

/** Null when the agent backed out. A text that is addressed to nobody does not count as sent yet. */
export async function sendText(channel: TextChannel, message: Outgoing, confirm: Confirm) {
  checkSendable(channel, message);
  const delivery = isAddressed(channel, message) ? 'Sent' : 'Unconfirmed';
  return send(channel, delivery, confirm, () => handOver(channel, message));
}

/** `share` makes the file and opens the share sheet. */
export const sendFile = (
  channel: 'PDF' | 'Image',
  share: () => Promise<unknown>,
  confirm: Confirm
) => send(channel, 'Sent', confirm, () => share().then(() => true));

const unconfirmedSql = (ids: readonly number[]) =>
  and(hasIdSql(ids), eq(activity.delivery, 'Unconfirmed'));

const deliver = (ids: readonly number[], delivery: Delivery) =>
  changeBook((db) => db.update(activity).set({ delivery }).where(unconfirmedSql(ids)));

/** The agent's word on an Unconfirmed message. One that did not go leaves no record. */
export async function settleMessage(ids: readonly number[], wasSent: boolean) {
  if (wasSent) await deliver(ids, 'Sent');
  else await changeBook((db) => db.delete(activity).where(unconfirmedSql(ids)));
}

export interface AutoSms {
  about: ClientEvent;
  phone: string;
  body: string;
}

/**
 * Opens the composer on the message that `take` finds, or answers null. After Unknown it waits for
 * `settleMessage`. A failure stays in the log, where it counts as a try.
 */
export async function sendAutoSms(
  take: (db: Db) => Promise<AutoSms | null>,
  now = new Date()
): Promise<SmsOutcome | null> {
  const taken = await changeBook(async (db) => {
    const sms = await take(db);
    const deed = { kind: 'Message', channel: 'SMS', delivery: 'Unconfirmed' } as const;
    return (
      sms && { sms, ids: await recordActivity(db, { ...deed, isAutoSms: true }, [sms.about], now) }
    );
  });
  if (!taken) return null;
  const outcome = await smsSender.send(taken.sms.phone, taken.sms.body).catch(async (error) => {
    await deliver(taken.ids, 'Failed');
    throw error;
  });
  if (outcome !== 'Unknown') await settleMessage(taken.ids, outcome === 'Sent');
  return outcome;
}
