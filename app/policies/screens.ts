import type { PolicyFilter, Sort } from '@/types/query-types';
import { PolicyDetailScreen } from './PolicyDetailScreen';
import { PolicyFormScreen } from './PolicyFormScreen';
import { PolicyListScreen } from './PolicyListScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A set of policies on a screen of its own, which leaves the tab's filter as it is. */
      PolicyList: { title: string; filter: PolicyFilter; sort?: Sort };
    }
  }
}

export const policyScreens = {
  PolicyDetail: () => PolicyDetailScreen,
  PolicyForm: () => PolicyFormScreen,
  PolicyList: () => PolicyListScreen,
};
