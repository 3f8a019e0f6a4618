import { shareLargeFile } from '@/device/large-file';
import { useAction } from '@/hooks/useAction';
import { writeRejectsCsv } from '@/services/policies/policy-export-service';
import type { RejectedRow } from '@/types/import-types';
import { ActionButton } from '../kit';

export function SaveRejectsButton({ load }: { load(): Promise<RejectedRow[]> }) {
  const save = useAction(
    () =>
      shareLargeFile('rejected-rows.csv', 'text/csv', async (sink) =>
        writeRejectsCsv(sink, await load())
      ),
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
