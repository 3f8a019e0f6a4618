import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPolicies } from '@/rules/policies/policy-text';
import { previewUndo, undoLastSync } from '@/services/import/undo-service';
import { useToday } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import { formatCount } from '@/utils/format';
import { AskSheet, Loaded, Notice, SlideSheet, Txt } from '../kit';

const TITLE = 'Undo the last sync?';

export function UndoSyncSheet({ onClose }: { onClose(): void }) {
  const preview = useBookQuery(previewUndo, useToday());
  if (!preview.data) {
    return (
      <SlideSheet title={TITLE} onClose={onClose}>
        <Loaded query={preview}>{() => null}</Loaded>
      </SlideSheet>
    );
  }
  const { fileName, added, changed, atRisk, firstAtRisk } = preview.data;
  const undo = async () => {
    await undoLastSync();
    showToast('The last sync was undone.');
  };
  return (
    <AskSheet
      title={TITLE}
      message={`This removes ${formatPolicies(added)} that ${fileName} added, and puts back ${formatPolicies(changed)} that it changed.`}
      confirmLabel="Undo sync"
      onConfirm={undo}
      onClose={onClose}>
      <Notice
        tone="warn"
        message={
          atRisk > 0 &&
          `You have worked on ${formatPolicies(atRisk)} of these since. That work will be lost:`
        }>
        {firstAtRisk.map(({ id, holderName, policyNo, changeFlag }) => (
          <Txt key={id} kind="small">
            {`${holderName}, ${policyNo}: ${changeFlag === 'New' ? 'removed, with its edits, notes and files.' : 'edits and marked payments go; notes stay.'}`}
          </Txt>
        ))}
        {atRisk > firstAtRisk.length && (
          <Txt kind="small">{`And ${formatCount(atRisk - firstAtRisk.length)} more.`}</Txt>
        )}
      </Notice>
    </AskSheet>
  );
}
