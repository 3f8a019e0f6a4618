import type { ReactNode } from 'react';
import { useAction } from '@/hooks/useAction';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';
import { QuestionSheet } from './SlideSheet';
import { Txt } from './Txt';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this succeeds, and shows the failure when it does not. */
  onConfirm(): unknown;
  onClose(): void;
  cancelLabel?: string;
  /** `filled` where confirming loses nothing. */
  look?: 'danger' | 'filled';
  children?: ReactNode;
}

/** Asks before something that cannot be taken back. */
export function AskSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  cancelLabel = 'Cancel',
  look = 'danger',
  children,
}: Props) {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <QuestionSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={confirm.error} />
          <ActionButton
            look={look}
            label={confirmLabel}
            isBusy={confirm.isBusy}
            onPress={confirm.run}
          />
          <ActionButton
            look="plain"
            label={cancelLabel}
            disabled={confirm.isBusy}
            onPress={onClose}
          />
        </>
      }>
      <Txt>{message}</Txt>
      {children}
    </QuestionSheet>
  );
}
