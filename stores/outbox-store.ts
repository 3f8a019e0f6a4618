import { createStore } from 'zustand';
import { confirmSms, sendQueuedSms } from '@/services/reminders/outbox-service';
import type { SmsKey } from '@/types/reminder-types';
import { explain } from '@/utils/errors';

export interface OutboxRun {
  /** While true, each message that is sent is followed by the next one's composer. */
  isRunning: boolean;
  isBusy: boolean;
  error: string | null;
  sendAll(): Promise<void>;
  sendOne(key: SmsKey): Promise<void>;
  /** The agent's word on a message whose fate the phone cannot tell. */
  answer(key: SmsKey, wasSent: boolean): Promise<void>;
  stop(): void;
}

/** A composer covers the app, so a cancel has to be a way out: it ends the run, as a failure does. */
export const createOutboxStore = () =>
  createStore<OutboxRun>((set, get) => {
    const stop = () => set({ isRunning: false });

    async function alone(work: () => Promise<unknown>) {
      if (get().isBusy) return;
      set({ isBusy: true, error: null });
      await work().catch((error) => set({ isRunning: false, error: explain(error) }));
      set({ isBusy: false });
    }

    async function carryOn() {
      while (get().isRunning) {
        const outcome = await sendQueuedSms(new Date());
        if (outcome === 'Unknown') return;
        if (outcome !== 'Sent') stop();
      }
    }

    return {
      isRunning: false,
      isBusy: false,
      error: null,
      stop,
      sendAll: () =>
        alone(() => {
          set({ isRunning: true });
          return carryOn();
        }),
      sendOne: (key) => alone(() => sendQueuedSms(new Date(), key)),
      answer: (key, wasSent) =>
        alone(async () => {
          await confirmSms(key, wasSent);
          if (!wasSent) stop();
          await carryOn();
        }),
    };
  });
