import { DueListPage } from '@/components/due/DueListPage';
import { wholeList } from '@/rules/due/views';
import type { ScreenProps } from '@/types/route-types';

export function PremiumDueScreen({ route }: ScreenProps<'PremiumDue'>) {
  // The screen may have been drawn ahead, before its view was known.
  return (
    <DueListPage
      key={JSON.stringify(route.params)}
      initial={{ ...wholeList('Due'), ...route.params }}
    />
  );
}
