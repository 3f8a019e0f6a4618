import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { SEGMENT_LABELS } from '@/rules/due/due-text';
import { asSms } from '@/rules/messages/sms';
import { previewTemplate } from '@/rules/messages/template-preview';
import { PLACEHOLDERS, templateProblem } from '@/rules/messages/templates';
import { BUNDLED_TEMPLATES, LANGUAGE_LABELS } from '@/rules/messages/wording';
import { saveTemplate } from '@/services/messages/template-service';
import { useProfile, useToday } from '@/stores/book-store';
import { DUE_STAGES, type DueStage } from '@/types/due-types';
import type { MessageKind } from '@/types/message-types';
import type { Language } from '@/types/profile-types';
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

interface Props {
  kind: MessageKind;
  language: Language;
  saved: string;
  onClose(): void;
}

export function TemplateSheet({ kind, language, saved, onClose }: Props) {
  const [profile, today] = [useProfile(), useToday()];
  const [body, setBody] = useState(saved);
  const [stage, setStage] = useState<DueStage>('Upcoming');
  const [isLeaving, setLeaving] = useState(false);
  const selection = useRef({ start: saved.length, end: saved.length });
  const save = useAction(() => saveTemplate(kind, language, body).then(onClose));
  const problem = templateProblem(kind, body);
  const preview = previewTemplate(kind, body, stage, { ...profile, language }, today);
  const bundled = BUNDLED_TEMPLATES[language][kind];
  const insert = (placeholder: string) => {
    const { start, end } = selection.current;
    setBody(body.slice(0, start) + placeholder + body.slice(end));
    selection.current = { start: start + placeholder.length, end: start + placeholder.length };
  };
  return (
    <SlideSheet
      title={`${kind} message, ${LANGUAGE_LABELS[language]}`}
      onClose={body === saved ? onClose : () => setLeaving(true)}
      footer={
        <>
          <Notice tone="bad" message={save.error} />
          <View className="flex-row gap-2">
            <ActionButton
              className="flex-1"
              look="plain"
              label="Reset"
              disabled={body === bundled}
              onPress={() => setBody(bundled)}
            />
            <ActionButton
              className="flex-1"
              label="Save"
              disabled={problem !== null}
              isBusy={save.isBusy}
              onPress={save.run}
            />
          </View>
        </>
      }>
      <MessageField
        label="Template"
        value={body}
        onChangeText={setBody}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
        autoCorrect={false}
        error={problem}
        hint={
          kind === 'Due'
            ? '{details} is the plan, the mode and each installment. {status} is the sentence about grace.'
            : undefined
        }
      />
      <ChipWrap>
        {PLACEHOLDERS[kind].map((name) => (
          <Chip
            key={name}
            label={`{${name}}`}
            spoken={`Insert {${name}}`}
            onPress={() => insert(`{${name}}`)}
          />
        ))}
      </ChipWrap>
      <Txt kind="strong">Preview, for an invented client</Txt>
      {kind === 'Due' && <CountTabs tabs={STAGE_TABS} chosen={stage} onPick={setStage} />}
      <View className="rounded-xl bg-brand-tint p-3">
        <Txt testID="template-preview">{preview}</Txt>
      </View>
      <Txt kind="small" colour="muted">
        {smsNote(asSms(preview, language))}
      </Txt>
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
