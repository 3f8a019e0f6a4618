import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/hooks/usePalette';
import { IconAction } from './IconAction';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** `IconAction`s with `colour="on-hero"`, at the right of the title. */
  actions?: ReactNode;
  /** More of the gradient header, such as a `HeroAmount`. */
  hero?: ReactNode;
  /** Buttons that stay in view below the content. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

/** Every screen's frame: gradient header, way back, safe areas and room for the keyboard. */
export function Page({ title, subtitle, actions, hero, footer, scrolls = true, children }: Props) {
  const navigation = use(NavigationContext);
  const isTab = navigation?.getState().type === 'tab';
  const canGoBack = navigation !== undefined && !isTab;
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.page }}>
      <LinearGradient
        colors={[palette['hero-from'], palette['hero-to']]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={{ paddingTop: insets.top }}>
        <View
          className={`min-h-14 flex-row items-center py-1.5 pr-1 ${canGoBack ? 'pl-1' : 'pl-4'}`}>
          {canGoBack && (
            <IconAction
              icon="arrow-back"
              label="Back"
              colour="on-hero"
              onPress={navigation.goBack}
            />
          )}
          <View className={actions ? 'flex-1' : 'flex-1 pr-3'}>
            <Txt role="heading" kind="title" colour="on-hero" numberOfLines={2}>
              {title}
            </Txt>
            {subtitle ? (
              <Txt kind="small" colour="on-hero-soft">
                {subtitle}
              </Txt>
            ) : null}
          </View>
          {actions}
        </View>
        {hero ? <View className="px-4 pb-4">{hero}</View> : null}
      </LinearGradient>
      <View className="flex-1" style={{ marginBottom: isTab ? 0 : insets.bottom }}>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 p-4">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 border-t border-line bg-card px-4 py-3">{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
