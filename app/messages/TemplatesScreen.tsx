import { useState } from 'react';
import { ChipChoice, Loaded, MenuGroup, MenuRow, Page, Panel, Txt } from '@/components/kit';
import { TemplateSheet } from '@/components/messages/TemplateSheet';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { BUNDLED_TEMPLATES, LANGUAGE_LABELS } from '@/rules/messages/wording';
import { loadTemplates } from '@/services/messages/template-service';
import { saveProfile } from '@/services/settings/profile-service';
import { useProfile } from '@/stores/book-store';
import { MESSAGE_KINDS, type MessageKind } from '@/types/message-types';
import { LANGUAGES, type Language } from '@/types/profile-types';

const ICONS = {
  Due: 'cash-outline',
  Maturity: 'ribbon-outline',
  Birthday: 'gift-outline',
} as const;

export function TemplatesScreen() {
  const query = useBookQuery(loadTemplates);
  const profile = useProfile();
  const [editing, setEditing] = useState<{ kind: MessageKind; language: Language } | null>(null);
  const setLanguage = useAction((language: Language) => saveProfile({ language }), 'toast');
  return (
    <Page title="Message templates">
      <Panel>
        <ChipChoice
          label="Write to clients in"
          options={LANGUAGES}
          labelOf={(language) => LANGUAGE_LABELS[language]}
          chosen={profile.language}
          onPick={setLanguage.run}
        />
        <Txt kind="small" colour="muted">
          Reminders and auto-SMS use this language. On a due quote you can switch for one client.
        </Txt>
      </Panel>
      <Loaded query={query}>
        {(templates) => (
          <>
            {LANGUAGES.map((language) => (
              <MenuGroup key={language} title={LANGUAGE_LABELS[language]}>
                {MESSAGE_KINDS.map((kind) => (
                  <MenuRow
                    key={kind}
                    icon={ICONS[kind]}
                    label={`${kind} message, ${LANGUAGE_LABELS[language]}`}
                    hint={
                      templates[language][kind] === BUNDLED_TEMPLATES[language][kind]
                        ? 'The standard wording'
                        : 'Your own wording'
                    }
                    onPress={() => setEditing({ kind, language })}
                  />
                ))}
              </MenuGroup>
            ))}
            {editing && (
              <TemplateSheet
                {...editing}
                saved={templates[editing.language][editing.kind]}
                onClose={() => setEditing(null)}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
