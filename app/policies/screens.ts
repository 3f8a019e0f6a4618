import type { GroupKey } from '@/components/import/plan-groups';
import { ChangesScreen } from './ChangesScreen';
import { ImportRowsScreen } from './ImportRowsScreen';
import { ImportScreen } from './ImportScreen';
import { PolicyDetailScreen } from './PolicyDetailScreen';
import { PolicyFormScreen } from './PolicyFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ImportRows: { group: GroupKey };
    }
  }
}

export const policyScreens = {
  PolicyDetail: PolicyDetailScreen,
  PolicyForm: PolicyFormScreen,
  Import: ImportScreen,
  ImportRows: ImportRowsScreen,
  Changes: ChangesScreen,
};
