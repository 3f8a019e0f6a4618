import { shareLargeFile } from '@/device/large-file';
import { sharePdf } from '@/device/printing';
import { useAction } from '@/hooks/useAction';
import { formatPolicies } from '@/rules/policies/policy-text';
import { dueListReport, writeDueListCsv } from '@/services/due/due-document-service';
import { useToday } from '@/stores/book-store';
import type { DueView } from '@/types/due-types';
import { toIsoDay } from '@/utils/days';
import { MenuRow, Notice, SlideSheet } from '../kit';

interface Props {
  view: DueView;
  count: number;
  onClose(): void;
}

export function DueExportSheet({ view, count, onClose }: Props) {
  const today = useToday();
  const name = `${view.list === 'Due' ? 'premium-due' : 'lapsed'}-${toIsoDay(today)}`;
  const save = useAction(async (format: 'pdf' | 'csv') => {
    if (format === 'pdf') await sharePdf(name, await dueListReport(view, today));
    else
      await shareLargeFile(`${name}.csv`, 'text/csv', (sink) => writeDueListCsv(sink, view, today));
    onClose();
  });
  return (
    <SlideSheet title={`Export ${formatPolicies(count)}`} onClose={onClose}>
      <MenuRow
        icon="document-text-outline"
        label="PDF to carry"
        hint="Phones and amounts, without your commission"
        onPress={() => save.run('pdf')}
      />
      <MenuRow
        icon="grid-outline"
        label="CSV for a spreadsheet"
        hint="For you alone: it includes your commission"
        onPress={() => save.run('csv')}
      />
      <Notice message={save.isBusy && 'Preparing the file…'} />
      <Notice tone="bad" message={save.error} />
    </SlideSheet>
  );
}
