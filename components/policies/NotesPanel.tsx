import { useState } from 'react';
import { saveNotes } from '@/services/policies/policy-service';
import type { Policy } from '@/types/policy-types';
import { ActionButton, Panel, PromptSheet, Txt } from '../kit';

export function NotesPanel({ policy: { id, notes } }: { policy: Policy }) {
  const [isEditing, setEditing] = useState(false);
  return (
    <Panel title="Notes">
      {notes !== null && <Txt selectable>{notes}</Txt>}
      <ActionButton
        look="plain"
        label={notes ? 'Edit notes' : 'Add a note'}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <PromptSheet
          title="Notes"
          label="Only you see these"
          multiline
          maxLength={5000}
          initial={notes ?? ''}
          onSave={(text) => saveNotes(id, text)}
          onClose={() => setEditing(false)}
        />
      )}
    </Panel>
  );
}
