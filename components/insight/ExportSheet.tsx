import { shareFile } from '@/device/file-sharing';
import { sharePdf } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { insightAsCsv, insightAsReport, insightFileName } from '@/services/insight/export-service';
import { useProfile } from '@/stores/book-store';
import type { InsightTable } from '@/types/insight-types';
import { MenuRow, Notice, SlideSheet } from '../kit';

export function ExportSheet({ table, onClose }: { table: InsightTable; onClose(): void }) {
  const profile = useProfile();
  const name = insightFileName(table);
  const send = useAction(async (format: 'csv' | 'pdf') => {
    if (format === 'csv') await shareFile(`${name}.csv`, insightAsCsv(table), 'text/csv');
    else await sharePdf(name, insightAsReport(table, profile));
    onClose();
  });
  return (
    <SlideSheet title="Export" onClose={onClose}>
      <MenuRow
        icon="document-text-outline"
        label="Export as PDF"
        hint="An A4 report with the year-earlier comparison"
        onPress={() => send.run('pdf')}
      />
      <MenuRow
        icon="grid-outline"
        label="Export as CSV"
        hint="Every month to the paisa, for a spreadsheet"
        onPress={() => send.run('csv')}
      />
      <Notice tone="warn" message="Both show your commission, so they are not for clients." />
      <Notice message={send.isBusy && 'Preparing the file…'} />
      <Notice tone="bad" message={send.error} />
    </SlideSheet>
  );
}
