import { useNavigation } from '@react-navigation/native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { listMissingSales } from '@/services/insight/missing-sales-service';
import type { DayRange } from '@/types/policy-types';
import { formatCounted } from '@/utils/format';
import { Glyph, Tap, Txt } from '../kit';

/** Says when the bills hold new business that the figures beside it do not count. */
export function MissingSalesLink({ range }: { range: DayRange }) {
  const navigation = useNavigation();
  const count = useBookQuery(listMissingSales, range).data?.count;
  if (!count) return null;
  return (
    <Tap
      role="button"
      onPress={() => navigation.navigate('MissingSales', range)}
      className="min-h-11 flex-row items-center gap-2 rounded-xl bg-warn-tint px-3 py-1 active:opacity-60">
      <Txt kind="small" colour="warn" className="flex-1">
        {`Not counted: ${formatCounted(count, 'new policy', 'new policies')} on your bills but not in your book`}
      </Txt>
      <Glyph name="chevron-forward" size={16} colour="warn" />
    </Tap>
  );
}
