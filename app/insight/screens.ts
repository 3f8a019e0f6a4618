import type { FigureAddress } from '@/types/insight-types';
import { BillScreen } from './BillScreen';
import { BillsScreen } from './BillsScreen';
import { CommissionRatesScreen } from './CommissionRatesScreen';
import { FigureScreen } from './FigureScreen';
import { IncomeScreen } from './IncomeScreen';
import { InsightScreen } from './InsightScreen';
import { PlotterScreen } from './PlotterScreen';
import { TargetsScreen } from './TargetsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InsightFigure: FigureAddress;
      InsightIncome: FigureAddress;
      Bills: undefined;
      Bill: { id: number };
      Targets: undefined;
    }
  }
}

export const insightScreens = {
  Insight: InsightScreen,
  InsightFigure: FigureScreen,
  InsightIncome: IncomeScreen,
  Bills: BillsScreen,
  Bill: BillScreen,
  Targets: TargetsScreen,
  Plotter: PlotterScreen,
  CommissionRates: CommissionRatesScreen,
};
