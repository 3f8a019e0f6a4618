import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DueView } from './due-types';
import type { PolicyCells } from './import-types';

export type TabRoutes = {
  Home: undefined;
  Policies: undefined;
  Reminders: { show?: 'birthdays' } | undefined;
  Calculator: undefined;
  More: undefined;
};

declare global {
  namespace ReactNavigation {
    /** The screens that features open across each other. A feature adds its own in `screens.ts`. */
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabRoutes> | undefined;
      PolicyDetail: { id: string };
      PolicyForm: { id?: string; prefill?: Partial<PolicyCells> } | undefined;
      Import: undefined;
      Changes: undefined;
      PremiumDue: Partial<DueView> | undefined;
      CommissionRates: undefined;
      Templates: undefined;
      Lapsed: undefined;
      Outbox: undefined;
      Insight: undefined;
      Plotter: undefined;
      SavedQuotes: undefined;
      Brochures: undefined;
      Utilities: { policyId: string } | undefined;
      Settings: undefined;
    }
  }
}

type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
