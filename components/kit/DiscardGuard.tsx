import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { AskSheet } from './AskSheet';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  return (
    <AskSheet
      title="Discard your changes?"
      message="What you typed has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** Asks before the agent leaves a screen with unsaved typing. Turn it off while saving. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardSheet
        onDiscard={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
