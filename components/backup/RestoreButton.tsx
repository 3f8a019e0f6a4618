import { useState, type ComponentProps } from 'react';
import { pickFile } from '@/device/file-picker';
import { useAction } from '@/hooks/useAction';
import type { ByteSource } from '@/utils/byte-source';
import { ActionButton } from '../kit';
import { RestoreSheet } from './RestoreSheet';

/** The whole of a restore. It needs no navigator, so onboarding can offer it too. */
export function RestoreButton({ look }: Pick<ComponentProps<typeof ActionButton>, 'look'>) {
  const [file, setFile] = useState<ByteSource | null>(null);
  const choose = useAction(async () => setFile(await pickFile()), 'toast');
  return (
    <>
      <ActionButton
        look={look}
        icon="folder-open-outline"
        label="Restore a backup"
        isBusy={choose.isBusy}
        onPress={choose.run}
      />
      {file && <RestoreSheet file={file} onClose={() => setFile(null)} />}
    </>
  );
}
