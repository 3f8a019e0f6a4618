import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { SEGMENT_LABELS } from '@/rules/due/due-text';
import { LANGUAGE_NAMES } from '@/rules/messages/languages';
import { TEMPLATE_HINTS, TEMPLATE_LABELS } from '@/rules/messages/template-labels';
import { previewTemplate } from '@/rules/messages/template-preview';
import {
  isTemplate,
  placeholdersOf,
  templateProblem,
  templateWarning,
} from '@/rules/messages/templates';
import { voiceOf } from '@/rules/messages/voice';
import { en, type Phrase } from '@/rules/messages/wordings/en';
import { saveTemplate } from '@/services/messages/template-service';
import { useProfile, useToday } from '@/stores/book-store';
import { DUE_STAGES, type DueStage } from '@/types/due-types';
import type { Language } from '@/types/language-types';
import type { TemplateKind, Templates } from '@/types/message-types';
import {
  ActionButton,
  Chip,
  ChipWrap,
  CountTabs,
  DiscardSheet,
  Notice,
  SlideSheet,
  Txt,
} from '../kit';
import { MessageField, smsNote } from './MessageField';

const STAGE_TABS = DUE_STAGES.map((key) => ({ key, label: SEGMENT_LABELS[key] }));

interface Wordings {
  language: Language;
  templates: Templates;
}

function Preview({ kind, language, templates }: Wordings & { kind: TemplateKind }) {
  const [profile, today] = [useProfile(), useToday()];
  const [stage, setStage] = useState<DueStage>('Upcoming');
  const { text, sms } = previewTemplate(kind, language, { profile, templates, today }, stage);
  return (
    <>
      <Txt kind="strong">Preview, for an invented client</Txt>
      {(kind === 'Due' || kind === 'Collected') && (
        <CountTabs tabs={STAGE_TABS} chosen={stage} onPick={setStage} />
      )}
      <View className="rounded-xl bg-brand-tint p-3">
        <Txt testID="template-preview">{text}</Txt>
      </View>
      <Txt kind="small" colour="muted">
        {smsNote(sms)}
      </Txt>
    </>
  );
}

interface Props extends Wordings {
  phrase: Phrase;
  onClose(): void;
}

/** Edits one template, or any other phrase of a language. */
export function TemplateSheet({ phrase, language, templates, onClose }: Props) {
  const voice = voiceOf(language, templates);
  const [saved, bundled] = [voice.text(phrase), voice.bundled[phrase]];
  const [body, setBody] = useState(saved);
  const [isLeaving, setLeaving] = useState(false);
  // Null until the agent places the cursor: a placeholder then goes at the end.
  const selection = useRef<{ start: number; end: number } | null>(null);
  const save = useAction(() => saveTemplate(phrase, language, body).then(onClose));
  const kind = isTemplate(phrase) ? phrase : null;
  const [problem, warning] = [templateProblem(phrase, body), templateWarning(phrase, body)];
  const edited = { ...templates[language], [phrase]: body === bundled ? undefined : body };
  const insert = (placeholder: string) => {
    const { start, end } = selection.current ?? { start: body.length, end: body.length };
    setBody(body.slice(0, start) + placeholder + body.slice(end));
    selection.current = { start: start + placeholder.length, end: start + placeholder.length };
  };
  const reset = () => {
    setBody(bundled);
    selection.current = null;
  };
  return (
    <SlideSheet
      title={`${kind ? TEMPLATE_LABELS[kind] : 'Wording'}, ${LANGUAGE_NAMES[language].english}`}
      onClose={body === saved ? onClose : () => setLeaving(true)}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <Notice tone="warn" message={!problem && warning} />
          <View className="flex-row gap-2">
            <ActionButton
              className="flex-1"
              look="plain"
              label="Reset"
              disabled={body === bundled}
              onPress={reset}
            />
            <ActionButton
              className="flex-1"
              label={warning && !problem ? 'Save anyway' : 'Save'}
              disabled={problem !== null}
              isBusy={save.isBusy}
              onPress={save.run}
            />
          </View>
        </>
      }>
      <MessageField
        label={kind ? 'Template' : 'Wording'}
        value={body}
        onChangeText={setBody}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        autoCorrect={false}
        error={problem}
        hint={kind ? TEMPLATE_HINTS[kind] : `Standard English: ${en[phrase]}`}
      />
      <ChipWrap>
        {placeholdersOf(phrase).map((name) => (
          <Chip
            key={name}
            label={`{${name}}`}
            spoken={`Insert {${name}}`}
            onPress={() => insert(`{${name}}`)}
          />
        ))}
      </ChipWrap>
      {kind && <Preview kind={kind} language={language} templates={{ [language]: edited }} />}
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
