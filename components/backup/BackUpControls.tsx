import { View } from 'react-native';
import type { BackUp } from '@/hooks/useBackUp';
import { formatMissing } from '@/rules/backup/backup-text';
import { ActionButton, Notice, ProgressTrack, Txt } from '../kit';

/** The buttons that start a backup, and in their place its progress and its question. */
export function BackUpControls({ backUp }: { backUp: BackUp }) {
  const { work, made, start, answer, hasFolders } = backUp;
  if (work.share !== null) {
    return (
      <>
        <ProgressTrack label={backUp.stage} share={work.share} />
        <ActionButton look="plain" label="Cancel" onPress={work.stop} />
      </>
    );
  }
  if (made?.isKept === null) {
    return (
      <>
        <Txt role="status" kind="strong">
          {hasFolders ? 'Did the backup reach the other app?' : 'Did the backup download?'}
        </Txt>
        <View className="flex-row gap-2">
          <ActionButton className="flex-1" label="Yes" onPress={() => answer.run(true)} />
          <ActionButton
            className="flex-1"
            look="outlined"
            label="No"
            onPress={() => answer.run(false)}
          />
        </View>
      </>
    );
  }
  const disabled = backUp.key === undefined || start.isBusy;
  return (
    <>
      <Notice tone="bad" message={start.error} />
      <Notice tone="good" message={made?.isKept && 'Backup saved. Keep a copy off this phone.'} />
      <Notice tone="warn" message={made?.isKept && formatMissing(made.missing)} />
      <Notice tone="warn" message={made && !made.isKept && 'No backup was saved. Try again.'} />
      <View className="flex-row gap-2">
        <ActionButton
          className="grow"
          label="Back up now"
          disabled={disabled}
          onPress={() => start.run('share')}
        />
        {hasFolders && (
          <ActionButton
            className="shrink grow"
            look="outlined"
            label="Save to a folder"
            disabled={disabled}
            onPress={() => start.run('folder')}
          />
        )}
      </View>
    </>
  );
}
