import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { isAccepted, LANGUAGE_NAMES, languageFor, languageLabel } from '@/rules/messages/languages';
import { useProfile } from '@/stores/book-store';
import { LANGUAGES, type Language } from '@/types/language-types';
import { Chip, Glyph, Notice, SlideSheet, Txt } from '../kit';
import { AcceptLanguageSheet } from './AcceptLanguageSheet';

interface RowProps {
  label: string;
  note?: string;
  isOn: boolean;
  onPress(): void;
}

function LanguageRow({ label, note, isOn, onPress }: RowProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60">
      <Glyph name={isOn ? 'radio-button-on' : 'radio-button-off'} colour={isOn ? 'brand' : 'muted'} />
      <Txt kind="strong" className="flex-1">
        {label}
      </Txt>
      {note ? (
        <Txt kind="small" colour="muted">
          {note}
        </Txt>
      ) : null}
    </Pressable>
  );
}

type Props = { label?: string; chosen: Language | null } & (
  | { allowsUsual: true; onPick(language: Language | null): unknown }
  | { allowsUsual?: false; onPick(language: Language): unknown }
);

/**
 * Shows a language, and lets the agent pick another. One that is new is read and accepted first.
 * With `allowsUsual`, null stands for the agent's own setting.
 */
export function LanguageChooser({ label = 'Language', chosen, allowsUsual, onPick }: Props) {
  const profile = useProfile();
  const [step, setStep] = useState<'list' | Language | null>(null);
  const finish = async (language: Language | null) => {
    await onPick(language as Language);
    setStep(null);
  };
  const pick = useAction(async (language: Language | null) =>
    language && !isAccepted(language, profile) ? setStep(language) : finish(language)
  );
  const inUse = languageFor({ language: chosen }, profile);
  const isUsual = allowsUsual === true && chosen === null;
  const usual = `My setting (${LANGUAGE_NAMES[languageFor({}, profile)].english})`;
  const shown = isUsual ? usual : languageLabel(inUse);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Txt kind="strong">{label}</Txt>
      <Chip
        icon="language-outline"
        endIcon="chevron-down"
        label={shown}
        spoken={`${label}: ${shown}`}
        onPress={() => setStep('list')}
      />
      {step && (
        <SlideSheet title={label} onClose={() => setStep(null)}>
          <Notice tone="bad" message={pick.error} />
          <View role="radiogroup" aria-label={label}>
            {allowsUsual && (
              <LanguageRow label={usual} isOn={isUsual} onPress={() => pick.run(null)} />
            )}
            {LANGUAGES.map((language) => (
              <LanguageRow
                key={language}
                label={languageLabel(language)}
                note={isAccepted(language, profile) ? undefined : 'Read first'}
                isOn={!isUsual && language === inUse}
                onPress={() => pick.run(language)}
              />
            ))}
          </View>
          {step !== 'list' && (
            <AcceptLanguageSheet
              language={step}
              onAccepted={() => finish(step)}
              onClose={() => setStep('list')}
            />
          )}
        </SlideSheet>
      )}
    </View>
  );
}
