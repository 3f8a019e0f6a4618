import { DueListPage } from '@/components/due/DueListPage';
import { wholeList } from '@/rules/due/views';
import type { ScreenProps } from '@/types/route-types';

export function PremiumDueScreen({ route }: ScreenProps<'PremiumDue'>) {
  return <DueListPage initial={{ ...wholeList('Due'), ...route.params }} />;
}
