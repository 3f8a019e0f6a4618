import type { FigureAddress } from '@/types/insight-types';
import { CommissionRatesScreen } from './CommissionRatesScreen';
import { FigureScreen } from './FigureScreen';
import { InsightScreen } from './InsightScreen';
import { PlotterScreen } from './PlotterScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InsightFigure: FigureAddress;
    }
  }
}

export const insightScreens = {
  Insight: InsightScreen,
  InsightFigure: FigureScreen,
  Plotter: PlotterScreen,
  CommissionRates: CommissionRatesScreen,
};
