import type { FigureAddress } from '@/types/insight-types';
import type { DayRange } from '@/types/policy-types';
import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';
import { CommissionRatesScreen } from './CommissionRatesScreen';
import { FigureScreen } from './FigureScreen';
import { IncomeScreen } from './IncomeScreen';
import { InsightScreen } from './InsightScreen';
import { MissingSalesScreen } from './MissingSalesScreen';
import { PlotterScreen } from './PlotterScreen';
import { TargetsScreen } from './TargetsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InsightFigure: FigureAddress;
      InsightIncome: FigureAddress;
      MissingSales: DayRange;
      Bills: undefined;
      Bill: { id: number };
      Targets: undefined;
    }
  }
}

export const insightScreens = {
  Insight: () => InsightScreen,
  InsightFigure: () => FigureScreen,
  InsightIncome: () => IncomeScreen,
  MissingSales: () => MissingSalesScreen,
  Bills: () => BillsScreen,
  Bill: () => BillScreen,
  Targets: () => TargetsScreen,
  Plotter: () => PlotterScreen,
  CommissionRates: () => CommissionRatesScreen,
};
