import { Cancelled } from './errors';
import { pause } from './pause';

/** Lets a screen follow and stop long work. */
export interface Watch {
  signal?: AbortSignal;
  /** Called with the finished share, 0 to 1. */
  onProgress?: (share: number) => void;
}

const SLICE_MS = 40;
/** Each report draws the screen again. */
const REPORT_MS = 200;

/**
 * Returns a step to await between pieces of long work. It reports progress, lets the screen draw
 * when the work has held it for a while, and throws once the agent has cancelled.
 */
export function pacer({ signal, onProgress }: Watch = {}) {
  let sliceStart = performance.now();
  let reportedAt = -Infinity;
  return async (share: number) => {
    if (performance.now() - sliceStart > SLICE_MS) {
      if (sliceStart - reportedAt > REPORT_MS) {
        reportedAt = sliceStart;
        onProgress?.(share);
      }
      await pause();
      sliceStart = performance.now();
    }
    if (signal?.aborted) throw new Cancelled();
  };
}

export type Pace = ReturnType<typeof pacer>;

export function* chunksOf<Item>(items: readonly Item[], size: number) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
