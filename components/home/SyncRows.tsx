import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLastSync, formatPolicies } from '@/rules/policies/policy-text';
import { countChanged } from '@/services/home/home-service';
import { useProfile } from '@/stores/book-store';
import { MenuGroup, MenuRow } from '../kit';

export function SyncRows({ note }: { note: string | null }) {
  const navigation = useNavigation();
  const synced = formatLastSync(useProfile().lastSyncAt);
  const changed = useBookQuery(countChanged).data;
  return (
    <MenuGroup>
      <MenuRow
        icon="sync-outline"
        label="Sync your book"
        hint={note ? `${synced}. ${note}` : synced}
        onPress={() => navigation.navigate('Import')}
      />
      <MenuRow
        icon="swap-vertical-outline"
        label="Changed since last sync"
        hint={changed === undefined ? undefined : `${formatPolicies(changed)} new or paid`}
        onPress={() => navigation.navigate('Changes')}
      />
    </MenuGroup>
  );
}
