import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPolicies } from '@/rules/policies/policy-text';
import { previewUndo, undoLastSync } from '@/services/import/undo-service';
import { useToday } from '@/stores/book-store';
import { showToast } from '@/stores/toast-store';
import { formatCount, formatCounted } from '@/utils/format';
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
  const { fileName, removed, changed, lists, bills, kept, firstKept } = preview.data;
  const undo = async () => {
    await undoLastSync();
    showToast('The last sync was undone.');
  };
  const files = [
    lists > 0 && formatCounted(lists, 'due list'),
    bills > 0 && formatCounted(bills, 'bill'),
  ].filter(Boolean);
  const effects = [
    removed > 0 && `removes ${formatPolicies(removed)} that ${fileName} added`,
    changed > 0 &&
      `puts back ${formatPolicies(changed)} that ${removed > 0 ? 'it' : fileName} changed`,
  ].filter(Boolean);
  return (
    <AskSheet
      title={TITLE}
      message={[
        effects.length > 0 && `This ${effects.join(', and ')}.`,
        files.length > 0 && `It takes out ${files.join(' and ')}.`,
        'Whatever you have typed or sent since then stays.',
      ]
        .filter(Boolean)
        .join(' ')}
      confirmLabel="Undo sync"
      onConfirm={undo}
      onClose={onClose}>
      <Notice
        message={
          kept > 0 &&
          `You have worked on ${formatCount(kept)} of the new policies, so ${kept === 1 ? 'it stays' : 'they stay'} in your book:`
        }>
        {firstKept.map(({ id, holderName, policyNo }) => (
          <Txt key={id} kind="small">{`${holderName}, ${policyNo}`}</Txt>
        ))}
        {kept > firstKept.length && (
          <Txt kind="small">{`And ${formatCount(kept - firstKept.length)} more.`}</Txt>
        )}
      </Notice>
    </AskSheet>
  );
}
