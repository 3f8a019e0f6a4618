import type { DueView } from '@/types/due-types';
import { CommissionRatesScreen } from './CommissionRatesScreen';
import { DueRoundScreen } from './DueRoundScreen';
import { PremiumDueScreen } from './PremiumDueScreen';
import { TemplatesScreen } from './TemplatesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DueRound: DueView;
    }
  }
}

export const dueScreens = {
  PremiumDue: PremiumDueScreen,
  DueRound: DueRoundScreen,
  CommissionRates: CommissionRatesScreen,
  Templates: TemplatesScreen,
};
