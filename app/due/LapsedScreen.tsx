import { DueListPage } from '@/components/due/DueListPage';
import { wholeList } from '@/rules/due/views';

export function LapsedScreen() {
  return <DueListPage initial={wholeList('Lapsed')} />;
}
