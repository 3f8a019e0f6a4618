import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { ActionButton } from './ActionButton';
import { DiscardSheet } from './DiscardGuard';
import { SlideSheet } from './SlideSheet';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  title: string;
  initial?: string;
  /** The sheet closes when this succeeds. Its failure shows beside the field. */
  onSave(text: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for one piece of text. */
export function PromptSheet({ title, initial = '', onSave, onClose, ...field }: Props) {
  const [text, setText] = useState(initial);
  const [isLeaving, setLeaving] = useState(false);
  const save = useAction(async () => {
    await onSave(text);
    onClose();
  });
  return (
    <SlideSheet
      title={title}
      onClose={text === initial ? onClose : () => setLeaving(true)}
      footer={<ActionButton label="Save" isBusy={save.isBusy} onPress={save.run} />}>
      <TextField autoFocus value={text} onChangeText={setText} error={save.error} {...field} />
      {isLeaving && <DiscardSheet onDiscard={onClose} onClose={() => setLeaving(false)} />}
    </SlideSheet>
  );
}
