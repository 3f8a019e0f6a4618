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
  request(key: string, load: () => Promise<Data>): Promise<void>;
  retry(): void;
}

export const requestKey = (edition: number, args: unknown[]) =>
  `${edition} ${JSON.stringify(args)}`;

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
      else await run();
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
      async request(key, load) {
        if (key === latest?.key) return;
        latest = { key, load };
        await run();
      },
      retry() {
        set({ error: null, answered: null });
        void run();
      },
    };
  });
}

type Load<Args extends unknown[], Data> = (...args: Args) => Promise<Data>;
const readEarly = new Map<unknown, unknown>();

/** Answers a query before its screen is drawn, so that the screen is drawn once, with its figures. */
export async function readAhead<Args extends unknown[]>(load: Load<Args, unknown>, ...args: Args) {
  const store = createQueryStore();
  await store.getState().request(requestKey(0, args), () => load(...args));
  readEarly.set(load, store);
}

/** The first screen to ask gets what was read ahead. */
export function takeQueryStore<Data>(load: Load<never, Data>) {
  const early = readEarly.get(load) as ReturnType<typeof createQueryStore<Data>> | undefined;
  readEarly.delete(load);
  return early ?? createQueryStore<Data>();
}
