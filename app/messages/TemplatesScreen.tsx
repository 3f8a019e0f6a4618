import { useState } from 'react';
import { ChipChoice, MenuRow, Notice, Page, Panel, PromptSheet, Txt } from '@/components/kit';
import { LanguageChooser } from '@/components/messages/LanguageChooser';
import { WordingList } from '@/components/messages/WordingList';
import {
  isAccepted,
  languageFor,
  languageLabel,
  modelWrittenNote,
} from '@/rules/messages/languages';
import { saveHowToPay } from '@/services/messages/template-service';
import { saveProfile } from '@/services/settings/profile-service';
import { useProfile } from '@/stores/book-store';
import { LANGUAGES, type Language } from '@/types/language-types';

export function TemplatesScreen() {
  const profile = useProfile();
  const [picked, setPicked] = useState<Language | null>(null);
  const [isEditingHow, setEditingHow] = useState(false);
  const shown = languageFor({ language: picked }, profile);
  const accepted = LANGUAGES.filter((language) => isAccepted(language, profile));
  return (
    <Page title="Message templates">
      <Panel>
        <LanguageChooser
          label="Write to clients in"
          chosen={profile.language}
          onPick={(language) => saveProfile({ language }).then(() => setPicked(null))}
        />
        <Txt kind="small" colour="muted">
          For every client who has no language of their own.
        </Txt>
        <MenuRow
          icon="card-outline"
          label="How to pay"
          hint={profile.howToPay || 'Left out of messages'}
          onPress={() => setEditingHow(true)}
        />
      </Panel>
      <Panel title="Wording">
        {accepted.length > 1 && (
          <ChipChoice
            label="Language"
            options={accepted}
            labelOf={languageLabel}
            chosen={shown}
            onPick={(language) => setPicked(language)}
          />
        )}
        <Notice message={shown !== 'en' && modelWrittenNote(shown)} />
        <WordingList language={shown} />
      </Panel>
      {isEditingHow && (
        <PromptSheet
          title="How to pay"
          label="Link or instructions"
          hint="Goes in every due message, PDF and card, except to bank and salary payers. Empty leaves it out. The standard link comes from public sources, so try it once."
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          initial={profile.howToPay}
          onSave={saveHowToPay}
          onClose={() => setEditingHow(false)}
        />
      )}
    </Page>
  );
}
