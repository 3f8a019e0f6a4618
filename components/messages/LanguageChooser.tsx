import { useState } from 'react';
import { View } from 'react-native';
import { LANGUAGE_NAMES, languageFor, languageLabel } from '@/rules/messages/languages';
import { useProfile } from '@/stores/book-store';
import type { Language } from '@/types/language-types';
import { Chip, Txt } from '../kit';
import { LanguageSheet } from './LanguageSheet';

type Props = { label?: string; chosen: Language | null } & (
  | { allowsUsual: true; onPick(language: Language | null): unknown }
  | { allowsUsual?: false; onPick(language: Language): unknown }
);

/** Shows the language in use, and changes it. With `allowsUsual`, null is the agent's setting. */
export function LanguageChooser({ label = 'Language', chosen, allowsUsual, onPick }: Props) {
  const profile = useProfile();
  const [isOpen, setOpen] = useState(false);
  const inUse = allowsUsual && chosen === null ? null : languageFor({ language: chosen }, profile);
  const usual = `My setting (${LANGUAGE_NAMES[languageFor({}, profile)].english})`;
  const shown = inUse ? languageLabel(inUse) : usual;
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Txt kind="strong">{label}</Txt>
      <Chip
        icon="language-outline"
        endIcon="chevron-down"
        label={shown}
        spoken={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          title={label}
          chosen={inUse}
          usual={allowsUsual ? usual : undefined}
          onPick={onPick}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}
