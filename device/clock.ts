import { AppState } from 'react-native';
import { fromDate } from '@/utils/days';

export const currentDay = () => fromDate(new Date());

/** Calls back as each minute starts and when the app returns to the front. */
export function onClockTick(listener: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      60_000 - (Date.now() % 60_000)
    );
  };
  wait();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
