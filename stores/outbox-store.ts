import { createStore } from 'zustand';
import { settleMessage } from '@/services/messages/send-service';
import { sendQueuedSms } from '@/services/reminders/outbox-service';
import type { ReminderKey } from '@/types/reminder-types';
import { explain } from '@/utils/errors';

export interface OutboxRun {
  /** While true, each message that is sent is followed by the next one's composer. */
  isRunning: boolean;
  isBusy: boolean;
  error: string | null;
  /** Sends the queued messages that match a search. */
  sendAll(search: string): Promise<void>;
  sendOne(only: ReminderKey): Promise<void>;
  /** The agent's word on a message whose fate the phone cannot tell. */
  answer(id: number, wasSent: boolean): Promise<void>;
  stop(): void;
}

/** A composer covers the app, so a cancel has to be a way out: it ends the run, as a failure does. */
export const createOutboxStore = () =>
  createStore<OutboxRun>((set, get) => {
    let search = '';
    const stop = () => set({ isRunning: false });

    async function alone(work: () => Promise<unknown>) {
      if (get().isBusy) return;
      set({ isBusy: true, error: null });
      await work().catch((error) => set({ isRunning: false, error: explain(error) }));
      set({ isBusy: false });
    }

    async function carryOn() {
      while (get().isRunning) {
        const outcome = await sendQueuedSms(new Date(), { search });
        if (outcome === 'Unknown') return;
        if (outcome !== 'Sent') stop();
      }
    }

    return {
      isRunning: false,
      isBusy: false,
      error: null,
      stop,
      sendAll: (typed) =>
        alone(() => {
          search = typed;
          set({ isRunning: true });
          return carryOn();
        }),
      sendOne: (only) => alone(() => sendQueuedSms(new Date(), { only })),
      answer: (id, wasSent) =>
        alone(async () => {
          await settleMessage([id], wasSent);
          if (!wasSent) stop();
          await carryOn();
        }),
    };
  });
