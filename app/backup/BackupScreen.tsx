import { BackUpControls } from '@/components/backup/BackUpControls';
import { COUNT_LABELS } from '@/components/backup/book-counts';
import { PasswordPanel } from '@/components/backup/PasswordPanel';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { FactLine, Notice, Page, Panel, Txt } from '@/components/kit';
import { useBackUp } from '@/hooks/useBackUp';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastBackup } from '@/rules/backup/backup-text';
import { countBook } from '@/services/backup/backup-service';
import { useProfile, useToday } from '@/stores/book-store';
import { formatCount } from '@/utils/format';

export function BackupScreen() {
  // A book that cannot be counted needs its restore button all the more.
  const { data: counts, error } = useBookQuery(countBook);
  const backUp = useBackUp();
  return (
    <Page
      title="Backup and restore"
      subtitle={formatLastBackup(useProfile().lastBackupAt, useToday())}
      footer={<BackUpControls backUp={backUp} />}>
      <PasswordPanel backUp={backUp} />
      <Panel title="In the backup">
        <Txt colour="muted">
          This phone has the only copy of your book. A backup is one file of all of it, with your
          clients, history, settings, rates and templates.
        </Txt>
        {COUNT_LABELS.map(([key, label]) => (
          <FactLine key={key} label={label} value={counts ? formatCount(counts[key]) : null} />
        ))}
        <Notice tone="bad" message={error} />
      </Panel>
      <Panel title="Restore">
        <Txt colour="muted">You will see what it replaces before anything changes.</Txt>
        <RestoreButton look="outlined" />
      </Panel>
    </Page>
  );
}
