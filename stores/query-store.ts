import { createStore } from 'zustand';
import { isOutdated, newReading, whileReading } from '@/db/revisions';
import { explain } from '@/utils/errors';

export interface QueryState<Data> {
  data: Data | undefined;
  error: string | null;
  /** The request that `data` or `error` answers. */
  answered: string | null;
  /** Goes up when a table that the loads have read is written. */
  edition: number;
  review(): void;
  request(key: string, load: () => Promise<Data>): void;
  retry(): void;
}

/** One load at a time: requests that arrive meanwhile collapse into the latest. */
export function createQueryStore<Data>() {
  let latest: { key: string; load: () => Promise<Data> } | undefined;
  let isRunning = false;
  const reading = newReading();

  return createStore<QueryState<Data>>((set) => {
    async function run() {
      if (isRunning || !latest) return;
      isRunning = true;
      const asked = latest;
      const outcome = await whileReading(reading, asked.load).then(
        (data) => ({ data, error: null }),
        (error) => ({ data: undefined, error: explain(error) })
      );
      isRunning = false;
      if (asked === latest && !isOutdated(reading)) set({ ...outcome, answered: asked.key });
      else void run();
    }
    return {
      data: undefined,
      error: null,
      answered: null,
      edition: 0,
      review() {
        if (isRunning || !latest || !isOutdated(reading)) return;
        // The new edition's request is on its way.
        latest = undefined;
        set(({ edition }) => ({ edition: edition + 1 }));
      },
      request(key, load) {
        if (key === latest?.key) return;
        latest = { key, load };
        void run();
      },
      retry() {
        set({ error: null, answered: null });
        void run();
      },
    };
  });
}
