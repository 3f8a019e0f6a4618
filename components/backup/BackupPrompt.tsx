import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastBackup } from '@/rules/backup/backup-text';
import { isBackupDue } from '@/rules/backup/unsaved-work';
import { loadOldestWork } from '@/services/backup/backup-service';
import { useProfile, useToday } from '@/stores/book-store';
import { useUnsavedWork } from '@/stores/unsaved-work-store';
import { ActionButton, Notice } from '../kit';

/** Asks for a backup once some work has gone a week without one, and otherwise draws nothing. */
export function BackupPrompt() {
  const navigation = useNavigation();
  const today = useToday();
  const { lastBackupAt } = useProfile();
  const changedAt = useUnsavedWork(({ since }) => since);
  const { data: oldestWork = null } = useBookQuery(loadOldestWork);
  if (!isBackupDue({ lastBackupAt, changedAt, oldestWork }, today)) return null;
  return (
    <Notice
      tone="warn"
      message={`Over a week of work is only on this phone. ${formatLastBackup(lastBackupAt, today)}.`}>
      <ActionButton look="plain" label="Back up" onPress={() => navigation.navigate('Backup')} />
    </Notice>
  );
}
