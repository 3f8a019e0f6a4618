import { useRef, useState } from 'react';
import { showToast } from '@/stores/toast-store';
import { Cancelled, explain } from '@/utils/errors';

/**
 * Runs what a tap starts. A second tap while it runs does nothing. A failure becomes `error`, for
 * a `Notice`, or with `report: 'toast'` a toast.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  report: 'error' | 'toast' = 'error'
) {
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await action(...args);
    } catch (failure) {
      if (!(failure instanceof Cancelled))
        (report === 'toast' ? showToast : setError)(explain(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run, isBusy, error };
}
