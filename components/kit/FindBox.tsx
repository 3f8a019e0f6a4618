import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';
import { CARD_SHADOW } from './Panel';

interface Props {
  value: string;
  onChange(text: string): void;
  /** What a screen reader says. */
  label?: string;
  placeholder?: string;
  /** A control at the right end. */
  children?: ReactNode;
}

export function FindBox({
  value,
  onChange,
  label = 'Search by name or policy number',
  placeholder = 'Name or policy number',
  children,
}: Props) {
  return (
    <View className="flex-row items-center rounded-xl bg-card pl-3" style={CARD_SHADOW}>
      <Glyph name="search-outline" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={usePalette().muted}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 px-2 text-base text-ink web:outline-none"
      />
      {value ? (
        <IconAction
          icon="close-circle"
          label="Clear search"
          colour="muted"
          onPress={() => onChange('')}
        />
      ) : null}
      {children}
    </View>
  );
}
