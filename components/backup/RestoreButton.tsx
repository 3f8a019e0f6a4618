import { useState, type ComponentProps } from 'react';
import { pickFile } from '@/device/file-picker';
import { useAction } from '@/hooks/useAction';
import { useWatch } from '@/hooks/useWatch';
import { readBackup } from '@/services/backup/backup-reader';
import { countBook } from '@/services/backup/backup-service';
import { ActionButton, Notice } from '../kit';
import { RestoreSheet, type RestoreOffer } from './RestoreSheet';
import { WorkProgress } from './WorkProgress';

/** The whole of a restore. It needs no navigator, so onboarding can offer it too. */
export function RestoreButton({ look }: Pick<ComponentProps<typeof ActionButton>, 'look'>) {
  const [offer, setOffer] = useState<RestoreOffer | null>(null);
  const work = useWatch();
  const choose = useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    const backup = await work.follow((watch) => readBackup(file, watch));
    setOffer({ backup, held: await countBook() });
  });
  return (
    <>
      <ActionButton
        look={look}
        icon="folder-open-outline"
        label="Restore a backup"
        isBusy={choose.isBusy}
        onPress={choose.run}
      />
      <WorkProgress label="Checking the backup" work={work} />
      <Notice tone="bad" message={choose.error} />
      {offer && <RestoreSheet {...offer} onClose={() => setOffer(null)} />}
    </>
  );
}
