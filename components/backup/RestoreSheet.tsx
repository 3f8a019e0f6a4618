import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useWatch } from '@/hooks/useWatch';
import { PasswordNeeded, readBackup } from '@/services/backup/backup-reader';
import { countBook } from '@/services/backup/backup-service';
import { restoreBook } from '@/stores/whole-book-actions';
import type { ByteSource } from '@/utils/byte-source';
import { ActionButton, Notice, ProgressTrack, SlideSheet, Txt } from '../kit';
import { PasswordField } from './PasswordField';
import { RestorePreview, type RestoreOffer } from './RestorePreview';

/** Checks a file, asks for its password, and shows what it will replace. Closing keeps the old book. */
export function RestoreSheet({ file, onClose }: { file: ByteSource; onClose(): void }) {
  const [offer, setOffer] = useState<RestoreOffer | null>(null);
  /** Null until a password turns out to be needed. */
  const [password, setPassword] = useState<string | null>(null);
  const work = useWatch();
  const check = useAction(async (typed?: string) => {
    try {
      const backup = await work.follow((watch) => readBackup(file, watch, typed));
      setOffer({ backup, held: await countBook() });
    } catch (error) {
      const isLocked = error instanceof PasswordNeeded;
      setPassword(isLocked ? (typed ?? '') : null);
      if (!isLocked || typed !== undefined) throw error;
    }
  });
  const replace = useAction(async () => {
    await work.follow((watch) => restoreBook(offer!.backup, watch));
    onClose();
  });
  const begin = useEffectEvent(check.run);
  useEffect(() => void begin(), []);

  const asksPassword = !offer && password !== null;
  const unlock = () => password && check.run(password);
  return (
    <SlideSheet
      title={offer ? 'Restore this backup?' : 'Restore a backup'}
      onClose={onClose}
      footer={
        <>
          {work.share !== null && (
            <ProgressTrack label={offer ? 'Restoring' : 'Checking the backup'} share={work.share} />
          )}
          <Notice tone="bad" message={replace.error} />
          {offer && (
            <ActionButton
              look="danger"
              label="Replace everything"
              isBusy={replace.isBusy}
              onPress={replace.run}
            />
          )}
          {asksPassword && (
            <ActionButton
              label="Unlock"
              disabled={!password}
              isBusy={check.isBusy}
              onPress={unlock}
            />
          )}
          <ActionButton look="plain" label="Cancel" onPress={onClose} />
        </>
      }>
      {offer ? (
        <RestorePreview {...offer} />
      ) : asksPassword ? (
        <PasswordField
          autoFocus
          label="Backup password"
          hint="The one that was set when this backup was made."
          value={password}
          error={check.error}
          onChangeText={setPassword}
          onSubmitEditing={unlock}
        />
      ) : check.error ? (
        <Notice tone="bad" message={check.error} />
      ) : (
        <Txt colour="muted">Nothing changes until you confirm.</Txt>
      )}
    </SlideSheet>
  );
}
