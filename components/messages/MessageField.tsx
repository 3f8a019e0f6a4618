import { smsSize } from '@/rules/messages/sms';
import { formatCounted } from '@/utils/format';
import { TextField, type TextFieldProps } from '../kit';

// A phone's field grows with its text by itself. A browser's needs `fieldSizing`.
const GROWING = { fontSize: 14, lineHeight: 20, fieldSizing: 'content' };

export function smsNote(sms: string) {
  const { parts, isPlain } = smsSize(sms);
  return `By SMS: ${formatCounted(parts, 'part')}${isPlain ? '' : ', as it has letters outside the plain SMS alphabet'}.`;
}

/** A field as tall as its message, so that none of it goes out unseen. */
export function MessageField(props: TextFieldProps) {
  return <TextField multiline scrollEnabled={false} style={GROWING} {...props} />;
}
