import { useState } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { GROUP_LABELS, TEMPLATE_LABELS } from '@/rules/messages/template-labels';
import { previewTemplate } from '@/rules/messages/template-preview';
import { isTemplate } from '@/rules/messages/templates';
import { voiceOf } from '@/rules/messages/voice';
import { en, PHRASE_GROUPS, type Phrase } from '@/rules/messages/wordings/en';
import { loadTemplates } from '@/services/messages/template-service';
import { useProfile, useToday } from '@/stores/book-store';
import type { Language } from '@/types/language-types';
import type { Templates } from '@/types/message-types';
import { CountTabs, Glyph, Loaded, Tag, Tap, Txt } from '../kit';
import { TemplateSheet } from './TemplateSheet';

type Group = keyof typeof PHRASE_GROUPS;

const GROUP_TABS = (Object.keys(PHRASE_GROUPS) as Group[]).map((key) => ({
  key,
  label: GROUP_LABELS[key],
}));

function Phrases({ language, templates }: { language: Language; templates: Templates }) {
  const context = { profile: useProfile(), today: useToday(), templates };
  const [group, setGroup] = useState<Group>('templates');
  const [editing, setEditing] = useState<Phrase | null>(null);
  const voice = voiceOf(language, templates);
  return (
    <>
      <CountTabs tabs={GROUP_TABS} chosen={group} onPick={(key) => setGroup(key)} />
      {(Object.keys(PHRASE_GROUPS[group]) as Phrase[]).map((phrase) => {
        const kind = isTemplate(phrase) ? phrase : null;
        const text = kind ? previewTemplate(kind, language, context).text : voice.text(phrase);
        const title = kind ? TEMPLATE_LABELS[kind] : en[phrase];
        return (
          <Tap
            key={phrase}
            role="button"
            aria-label={`Edit ${title}`}
            accessibilityHint={text}
            onPress={() => setEditing(phrase)}
            className="min-h-11 flex-row gap-2 rounded-xl bg-field p-3 active:opacity-60">
            <View className="flex-1 items-start gap-1">
              {title !== text && (
                <Txt kind={kind ? 'heading' : 'small'} colour={kind ? 'ink' : 'muted'}>
                  {title}
                </Txt>
              )}
              {voice.own(phrase) !== undefined && <Tag label="Your own wording" tone="brand" />}
              <Txt className="max-w-full">{text}</Txt>
            </View>
            <Glyph name="create-outline" colour="brand" />
          </Tap>
        );
      })}
      {editing && (
        <TemplateSheet
          phrase={editing}
          language={language}
          templates={templates}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

/** All that clients are told in one language, to read and to edit. */
export function WordingList({ language }: { language: Language }) {
  const query = useBookQuery(loadTemplates);
  return (
    <Loaded query={query}>
      {(templates) => <Phrases language={language} templates={templates} />}
    </Loaded>
  );
}
