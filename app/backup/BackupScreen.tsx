import { BackupButton } from '@/components/backup/BackupButton';
import { COUNT_LABELS } from '@/components/backup/book-counts';
import { RestoreButton } from '@/components/backup/RestoreButton';
import { FactLine, Notice, Page, Panel, Txt } from '@/components/kit';
import { useBookQuery } from '@/hooks/useBookQuery';
import { countBook } from '@/services/backup/backup-service';
import { formatCount } from '@/utils/format';

export function BackupScreen() {
  // A book that cannot be counted needs its restore button all the more.
  const { data: counts, error } = useBookQuery(countBook);
  return (
    <Page title="Backup and restore">
      <Panel title="Back up">
        <Txt colour="muted">
          This phone has the only copy of your book. A backup is one zip of all of it, with your
          settings, rates and templates. Keep it somewhere other than this phone.
        </Txt>
        {COUNT_LABELS.map(([key, label]) => (
          <FactLine key={key} label={label} value={counts ? formatCount(counts[key]) : null} />
        ))}
        <Notice tone="bad" message={error} />
        <Notice message="The zip has no password. Anyone who gets it can read your clients’ details." />
        <BackupButton />
      </Panel>
      <Panel title="Restore">
        <Txt colour="muted">You will see what it replaces before anything changes.</Txt>
        <RestoreButton look="outlined" />
      </Panel>
    </Page>
  );
}
