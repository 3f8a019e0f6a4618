import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { createOutboxStore } from '@/stores/outbox-store';

/** The outbox's sending, which stops when the agent leaves the screen. */
export function useOutboxRun() {
  const [store] = useState(createOutboxStore);
  useFocusEffect(useCallback(() => store.getState().stop, [store]));
  return useStore(store);
}
