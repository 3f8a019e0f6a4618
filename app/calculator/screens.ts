import type { Quote } from '@/types/quote-types';
import { BrochuresScreen } from './BrochuresScreen';
import { PlanRatesScreen } from './PlanRatesScreen';
import { QuoteScreen } from './QuoteScreen';
import { SavedQuotesScreen } from './SavedQuotesScreen';
import { SelfieScreen } from './SelfieScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quote: { quote: Quote };
      Selfie: { quote: Quote };
      PlanRates: undefined;
    }
  }
}

export const calculatorScreens = {
  Quote: QuoteScreen,
  Selfie: SelfieScreen,
  SavedQuotes: SavedQuotesScreen,
  PlanRates: PlanRatesScreen,
  Brochures: BrochuresScreen,
};
