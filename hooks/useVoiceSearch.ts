import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { listen } from '@/device/speech';
import { searchFromSpeech } from '@/rules/policies/spoken-search';
import { useAction } from './useAction';

/** One tap starts listening and another stops it, as does leaving the screen. */
export function useVoiceSearch(onSearch: (search: string) => void) {
  const stopper = useRef<AbortController>(null);
  const stop = useCallback(() => stopper.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));
  const { run, isBusy } = useAction(() => {
    stopper.current = new AbortController();
    return listen((words) => onSearch(searchFromSpeech(words)), stopper.current.signal);
  }, 'toast');
  return { isListening: isBusy, toggle: isBusy ? stop : run };
}
