import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';

/**
 * The lesser part of a screen. It is drawn, and reads the book, only once the rest has been painted.
 * If the agent has moved on by then, it waits for their return.
 */
export function Later({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  const navigation = use(NavigationContext);
  useEffect(() => {
    const show = () => navigation?.isFocused() !== false && setDue(true);
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(show)));
    const stopListening = navigation?.addListener('focus', show);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
      stopListening?.();
    };
  }, [navigation]);
  return isDue ? children : null;
}
