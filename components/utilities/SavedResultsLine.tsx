import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { JOB_LABELS } from '@/rules/utilities/online-utilities';
import { listAttachments } from '@/services/utilities/attachment-service';
import { fromMoment } from '@/utils/days';
import { formatCounted, formatDay } from '@/utils/format';
import { MenuGroup, MenuRow } from '../kit';

/** Tells a policy's screen that results are saved on it. Nothing is drawn when there are none. */
export function SavedResultsLine({ policyId }: { policyId: string }) {
  const navigation = useNavigation();
  const saved = useBookQuery(listAttachments, policyId).data;
  if (!saved?.[0]) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon="attach-outline"
        label={formatCounted(saved.length, 'saved result')}
        hint={`Latest: ${JOB_LABELS[saved[0].type]}, ${formatDay(fromMoment(saved[0].createdAt))}`}
        onPress={() => navigation.navigate('Utilities', { policyId })}
      />
    </MenuGroup>
  );
}
