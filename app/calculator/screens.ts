import type { Language } from '@/types/language-types';
import type { Quote } from '@/types/quote-types';
import { BrochuresScreen } from './BrochuresScreen';
import { PlanRatesScreen } from './PlanRatesScreen';
import { QuoteScreen } from './QuoteScreen';
import { ReworkScreen } from './ReworkScreen';
import { SavedQuotesScreen } from './SavedQuotesScreen';
import { SelfieScreen } from './SelfieScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quote: { quote: Quote };
      Rework: { quote: Quote };
      Selfie: { quote: Quote; language: Language | null };
      PlanRates: undefined;
    }
  }
}

export const calculatorScreens = {
  Quote: () => QuoteScreen,
  Rework: () => ReworkScreen,
  Selfie: () => SelfieScreen,
  SavedQuotes: () => SavedQuotesScreen,
  PlanRates: () => PlanRatesScreen,
  Brochures: () => BrochuresScreen,
};
