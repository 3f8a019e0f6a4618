import { PolicyDetailScreen } from './PolicyDetailScreen';
import { PolicyFormScreen } from './PolicyFormScreen';

export const policyScreens = {
  PolicyDetail: PolicyDetailScreen,
  PolicyForm: PolicyFormScreen,
};
