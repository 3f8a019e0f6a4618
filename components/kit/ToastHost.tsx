import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '@/hooks/useAction';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { hideToast, useToastStore, type ToastAction } from '@/stores/toast-store';
import { IconAction } from './IconAction';
import { Tap } from './Tap';
import { Txt } from './Txt';

const SHOWN_MS = 8000;

export function ToastHost() {
  const { toast, lift } = useToastStore();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const act = useAction(async (action: ToastAction) => {
    hideToast();
    await action.run();
  }, 'toast');
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);
  if (!toast) return null;
  const actions = [toast.action, toast.otherAction].filter((action) => action !== undefined);
  const isStacked = actions.length > 1;
  return (
    <View
      role="status"
      aria-live="polite"
      className={`absolute inset-x-4 rounded-xl bg-ink pl-4 ${isStacked ? '' : 'flex-row items-center'}`}
      style={{ bottom: insets.bottom + keyboard + lift }}>
      <Txt colour="card" className={isStacked ? 'pr-4 pt-3' : 'flex-1 py-3'}>
        {toast.message}
      </Txt>
      <View className="flex-row items-center justify-end">
        {actions.map((action) => (
          <Tap
            key={action.label}
            role="button"
            onPress={() => act.run(action)}
            className="min-h-11 shrink justify-center px-3 active:opacity-60">
            <Txt kind="heading" colour="card">
              {action.label}
            </Txt>
          </Tap>
        ))}
        <IconAction icon="close" label="Dismiss" colour="card" onPress={hideToast} />
      </View>
    </View>
  );
}
