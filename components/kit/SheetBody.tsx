import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from './IconAction';
import { Txt } from './Txt';

const RISE = 240;

export interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet's scrim and card, which fill whatever holds them. */
export function SheetBody({ title, onClose, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateY]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' }}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="grow"
        style={{ minHeight: insets.top + 24 }}
        onPress={onClose}
      />
      <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
        <View className="shrink rounded-t-3xl bg-card" style={{ paddingBottom: insets.bottom }}>
          <View className="flex-row items-center pl-4 pr-1 pt-2">
            <Txt role="heading" kind="title" className="flex-1" numberOfLines={2}>
              {title}
            </Txt>
            <IconAction icon="close" label="Close" colour="muted" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 bg-card px-4 pb-4 pt-2">
            {children}
          </ScrollView>
          {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
