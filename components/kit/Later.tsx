import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { afterPaint } from '@/utils/after-paint';

/** The lesser part of a screen. It is drawn, and reads the book, only once the rest is in view. */
export function Later({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useFocusEffect(useCallback(() => afterPaint(() => setDue(true)), []));
  return isDue ? children : null;
}
