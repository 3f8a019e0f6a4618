import { shareFile } from '@/device/file-sharing';
import { useAction } from '@/hooks/useAction';
import { rejectsAsCsv } from '@/services/policies/policy-export-service';
import type { RejectedRow } from '@/types/import-types';
import { ActionButton } from '../kit';

export function SaveRejectsButton({ load }: { load(): Promise<RejectedRow[]> }) {
  const save = useAction(
    async () => shareFile('rejected-rows.csv', await rejectsAsCsv(await load()), 'text/csv'),
    'toast'
  );
  return (
    <ActionButton
      look="outlined"
      icon="download-outline"
      label="Save rejects as CSV"
      isBusy={save.isBusy}
      onPress={save.run}
    />
  );
}
