import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useBookStore } from '@/stores/book-store';
import { requestKey, takeQueryStore } from '@/stores/query-store';

export interface BookQuery<Data> {
  /** The last answer, kept on screen while a newer one loads. */
  data: Data | undefined;
  error: string | null;
  /** False while `data` answers older arguments or an older book. */
  isFresh: boolean;
  retry(): void;
}

/**
 * Calls a service, and again whenever its arguments (compared as JSON) or a table that it
 * read change.
 * A hidden screen reads once, and then waits until it is shown.
 */
export function useBookQuery<Args extends unknown[], Data>(
  load: (...args: Args) => Promise<Data>,
  ...args: Args
): BookQuery<Data> {
  const [store] = useState(() => takeQueryStore(load));
  const { data, error, answered, edition, review, request, retry } = useStore(store);
  const key = requestKey(edition, args);
  // Listening, where `useIsFocused` would draw the screen again as it is being left.
  const navigation = use(NavigationContext);
  useEffect(() => {
    function refresh() {
      if (answered !== null && navigation?.isFocused() === false) return;
      review();
      if (store.getState().edition === edition) void request(key, () => load(...args));
    }
    refresh();
    const stops = [useBookStore.subscribe(refresh), navigation?.addListener('focus', refresh)];
    return () => stops.forEach((stop) => stop?.());
  });
  return { data, error, isFresh: answered === key, retry };
}
