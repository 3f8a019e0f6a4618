import type { DueView } from '@/types/due-types';
import { DueRoundScreen } from './DueRoundScreen';
import { LapsedScreen } from './LapsedScreen';
import { PremiumDueScreen } from './PremiumDueScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DueRound: DueView;
    }
  }
}

export const dueScreens = {
  PremiumDue: () => PremiumDueScreen,
  DueRound: () => DueRoundScreen,
  Lapsed: () => LapsedScreen,
};
