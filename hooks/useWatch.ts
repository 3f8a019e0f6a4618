import { useEffect, useRef, useState } from 'react';
import type { Watch } from '@/utils/pacing';

/** Follows long work from a screen. Leaving the screen stops the work. */
export function useWatch() {
  const stopper = useRef<AbortController>(null);
  /** The finished share, or null while nothing runs. */
  const [share, setShare] = useState<number | null>(null);
  useEffect(() => () => stopper.current?.abort(), []);

  async function follow<Result>(work: (watch: Watch) => Promise<Result>) {
    stopper.current = new AbortController();
    setShare(0);
    try {
      return await work({ signal: stopper.current.signal, onProgress: setShare });
    } finally {
      setShare(null);
    }
  }
  return { share, follow, stop: () => stopper.current?.abort() };
}
