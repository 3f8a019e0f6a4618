import { shareFile } from '@/device/file-sharing';
import { useAction } from '@/hooks/useAction';
import { useWatch } from '@/hooks/useWatch';
import { makeBackup } from '@/services/backup/backup-service';
import { useToday } from '@/stores/book-store';
import { toIsoDay } from '@/utils/days';
import { ActionButton, Notice } from '../kit';
import { WorkProgress } from './WorkProgress';

export function BackupButton() {
  const name = `agent-tracker-backup-${toIsoDay(useToday())}.zip`;
  const work = useWatch();
  const backUp = useAction(async () =>
    shareFile(name, await work.follow(makeBackup), 'application/zip')
  );
  return (
    <>
      <ActionButton
        icon="archive-outline"
        label="Back up now"
        isBusy={backUp.isBusy}
        onPress={backUp.run}
      />
      <WorkProgress label="Backing up" work={work} />
      <Notice tone="bad" message={backUp.error} />
    </>
  );
}
