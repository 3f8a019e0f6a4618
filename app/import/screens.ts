import type { GroupKey } from '@/components/import/plan-groups';
import { ChangesScreen } from './ChangesScreen';
import { ImportRowsScreen } from './ImportRowsScreen';
import { ImportScreen } from './ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportRows: { group: GroupKey };
    }
  }
}

export const importScreens = {
  Import: ImportScreen,
  ImportRows: ImportRowsScreen,
  Changes: ChangesScreen,
};
