import { useCallback } from 'react';
import type { Measure } from '@/types/insight-types';
import type { DayRange } from '@/types/policy-types';
import type { PolicyFilter } from '@/types/query-types';
import { useNavigator } from './useNavigator';

export type OpenFigure = (measure: Measure, range: DayRange) => void;

/** Opens the rows behind a figure: a bill's rows for commission received, and otherwise policies. */
export function useOpenFigure(filter: PolicyFilter) {
  const navigation = useNavigator();
  return useCallback<OpenFigure>(
    (measure, range) =>
      navigation.navigate(measure === 'commissionReceived' ? 'InsightIncome' : 'InsightFigure', {
        measure,
        range,
        filter,
      }),
    [navigation, filter]
  );
}
