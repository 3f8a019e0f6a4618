import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveLargeFile, shareLargeFile } from '@/device/large-file';
import { backupFile } from '@/rules/backup/backup-text';
import { passwordFields } from '@/rules/backup/password';
import { writeBackup } from '@/services/backup/backup-service';
import {
  loadBackupKey,
  setBackupPassword,
  type RememberedKey,
} from '@/services/backup/password-service';
import { markBackedUp } from '@/stores/unsaved-work-store';
import type { MadeBackup } from '@/types/backup-types';
import type { ByteSink } from '@/utils/byte-source';
import { AgentError } from '@/utils/errors';
import { useAction } from './useAction';
import { useWatch } from './useWatch';

export type BackUp = ReturnType<typeof useBackUp>;

/** A backup from its password to its record. Only one known to have arrived counts as made. */
export function useBackUp() {
  /** Undefined until the phone has answered. */
  const [key, setKey] = useState<RememberedKey | null>();
  const [isChanging, setChanging] = useState(false);
  const [isPlain, setPlain] = useState(false);
  const [stage, setStage] = useState('');
  const [made, setMade] = useState<(MadeBackup & { isKept: boolean | null }) | null>(null);
  const form = useForm({
    resolver: zodResolver(passwordFields),
    defaultValues: { password: '', repeated: '' },
  });
  const work = useWatch();
  useEffect(() => void loadBackupKey().then(setKey), []);
  const asksPassword = !isPlain && (key === null || isChanging);

  async function keyToUse() {
    if (isPlain) return null;
    if (key && !isChanging) return key;
    let password: string | undefined;
    await form.handleSubmit((typed) => void (password = typed.password))();
    if (password === undefined) throw new AgentError('Set a password above, then try again.');
    setStage('Setting the password');
    const chosen = await work.follow((watch) => setBackupPassword(password!, watch));
    setKey(chosen);
    setChanging(false);
    form.reset();
    return chosen;
  }

  const settle = async (backup: MadeBackup, isKept: boolean) => {
    if (isKept) await markBackedUp(backup.madeAt);
    setMade({ ...backup, isKept });
  };

  const start = useAction(async (to: 'share' | 'folder') => {
    setMade(null);
    const locking = await keyToUse();
    const { name, mimeType } = backupFile(Date.now(), locking !== null);
    const fill = (sink: ByteSink) => work.follow((watch) => writeBackup(sink, locking, watch));
    setStage('Backing up');
    if (to === 'folder') await settle(await saveLargeFile!(name, fill), true);
    else setMade({ ...(await shareLargeFile(name, mimeType, fill)), isKept: null });
  });
  const answer = useAction((isKept: boolean) => settle(made!, isKept), 'toast');

  return {
    ...{ key, asksPassword, isChanging, setChanging, isPlain, setPlain, form },
    ...{ work, stage, made, start, answer },
    hasFolders: saveLargeFile !== null,
  };
}
