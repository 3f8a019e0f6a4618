import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/hooks/useAction';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { hideToast, useToastStore } from '@/stores/toast-store';
import { IconAction } from './IconAction';
import { Tap } from './Tap';
import { Txt } from './Txt';

const SHOWN_MS = 8000;
/** Clears the tab bar and a page's footer button. */
const LIFT = 84;

export function ToastHost() {
  const { toast } = useToastStore();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const act = useAction(async () => {
    hideToast();
    await toast?.action?.run();
  }, 'toast');
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);
  if (!toast) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-4 flex-row items-center rounded-xl bg-ink pl-4"
      style={{ bottom: insets.bottom + keyboard + LIFT }}>
      <Txt colour="card" className="flex-1 py-3">
        {toast.message}
      </Txt>
      {toast.action && (
        <Tap
          role="button"
          onPress={act.run}
          className="min-h-11 justify-center px-3 active:opacity-60">
          <Txt kind="heading" colour="card">
            {toast.action.label}
          </Txt>
        </Tap>
      )}
      <IconAction icon="close" label="Dismiss" colour="card" onPress={hideToast} />
    </View>
  );
}
