import { useEffect, useState } from 'react';

/** Whether this long has passed since the component was first drawn. */
export function useHasPassed(ms: number) {
  const [hasPassed, setPassed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return hasPassed;
}
