import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import {
  isAccepted,
  LANGUAGE_NAMES,
  languageLabel,
  modelWrittenNote,
} from '@/rules/messages/languages';
import { acceptLanguage } from '@/services/messages/template-service';
import { useProfile } from '@/stores/book-store';
import { LANGUAGES, type Language } from '@/types/language-types';
import { ActionButton, Glyph, Notice, SlideSheet, Tap, Txt } from '../kit';
import { WordingList } from './WordingList';

interface RowProps {
  label: string;
  note?: string;
  isOn: boolean;
  onPress(): void;
}

function LanguageRow({ label, note, isOn, onPress }: RowProps) {
  return (
    <Tap
      role="radio"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-60">
      <Glyph
        name={isOn ? 'radio-button-on' : 'radio-button-off'}
        colour={isOn ? 'brand' : 'muted'}
      />
      <Txt kind="strong" className="flex-1">
        {label}
      </Txt>
      {note ? (
        <Txt kind="small" colour="muted">
          {note}
        </Txt>
      ) : null}
    </Tap>
  );
}

interface Props {
  title: string;
  chosen: Language | null;
  /** The label of the choice that null stands for, where there is one. */
  usual?: string;
  onPick(language: Language | null): unknown;
  onClose(): void;
}

/** The list of languages. One that is new to the agent is read and accepted here first. */
export function LanguageSheet({ title, chosen, usual, onPick, onClose }: Props) {
  const profile = useProfile();
  const [reading, setReading] = useState<Language | null>(null);
  const pick = useAction(async (language: Language | null) => {
    if (reading) await acceptLanguage(reading);
    else if (language && !isAccepted(language, profile)) return setReading(language);
    await onPick(language);
    onClose();
  });
  const failure = <Notice tone="bad" message={pick.error} />;
  if (reading) {
    const { english } = LANGUAGE_NAMES[reading];
    return (
      <SlideSheet
        title={`Read the ${english} first`}
        onClose={() => setReading(null)}
        footer={
          <>
            {failure}
            <ActionButton
              label={`Accept and use ${english}`}
              isBusy={pick.isBusy}
              onPress={() => pick.run(reading)}
            />
          </>
        }>
        <Notice
          tone="warn"
          message={`${modelWrittenNote(reading)} Read it before your clients do, and tap any part to change it.`}
        />
        <WordingList language={reading} />
      </SlideSheet>
    );
  }
  return (
    <SlideSheet title={title} onClose={onClose}>
      {failure}
      <View role="radiogroup" aria-label={title}>
        {usual && (
          <LanguageRow label={usual} isOn={chosen === null} onPress={() => pick.run(null)} />
        )}
        {LANGUAGES.map((language) => (
          <LanguageRow
            key={language}
            label={languageLabel(language)}
            note={isAccepted(language, profile) ? undefined : 'Read first'}
            isOn={language === chosen}
            onPress={() => pick.run(language)}
          />
        ))}
      </View>
    </SlideSheet>
  );
}
