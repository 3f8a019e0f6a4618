import { useNavigation } from '@react-navigation/native';
import { shareLargeFile } from '@/device/large-file';
import { useAction } from '@/hooks/useAction';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatPolicies } from '@/rules/policies/policy-text';
import { writeViewCsv } from '@/services/policies/policy-export-service';
import { countMatches } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import { usePolicyView } from '@/stores/policy-view-store';
import { toIsoDay } from '@/utils/days';
import { MenuRow, Notice, SlideSheet } from '../kit';

export function BookMenu({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const today = useToday();
  const view = usePolicyView();
  const matches = useBookQuery(countMatches, view, today).data ?? 0;
  const exportView = useAction(async () => {
    await shareLargeFile(`policies-${toIsoDay(today)}.csv`, 'text/csv', (sink) =>
      writeViewCsv(sink, view, today)
    );
    onClose();
  });
  const open = (screen: 'Import' | 'Changes') => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <SlideSheet title="Your book" onClose={onClose}>
      <MenuRow
        icon="sync-outline"
        label="Import or sync"
        hint="Due lists, commission bills or your own register"
        onPress={() => open('Import')}
      />
      <MenuRow
        icon="sparkles-outline"
        label="Changed since last sync"
        hint="New and paid policies, and undo"
        onPress={() => open('Changes')}
      />
      {matches > 0 && (
        <MenuRow
          icon="download-outline"
          label="Export this view"
          hint={exportView.isBusy ? 'Preparing the file…' : `${formatPolicies(matches)} as a CSV`}
          onPress={exportView.run}
        />
      )}
      <Notice tone="bad" message={exportView.error} />
    </SlideSheet>
  );
}
