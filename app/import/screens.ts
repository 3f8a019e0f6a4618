import type { GroupKey } from '@/components/import/plan-groups';
import { ChangesScreen } from './ChangesScreen';
import { CorrectedPptsScreen } from './CorrectedPptsScreen';
import { ImportRowsScreen } from './ImportRowsScreen';
import { ImportScreen } from './ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportRows: { group: GroupKey };
      CorrectedPpts: undefined;
    }
  }
}

export const importScreens = {
  Import: () => ImportScreen,
  ImportRows: () => ImportRowsScreen,
  Changes: () => ChangesScreen,
  CorrectedPpts: () => CorrectedPptsScreen,
};
