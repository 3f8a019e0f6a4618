import { memo, useState } from 'react';
import { View } from 'react-native';
import { useBookQuery } from '@/hooks/useBookQuery';
import { formatLargeMoney } from '@/rules/policies/policy-text';
import { loadMatchTotals } from '@/services/policies/policy-list-service';
import { useToday } from '@/stores/book-store';
import type { Day, Paise } from '@/types/policy-types';
import type { PolicyView } from '@/types/query-types';
import { formatMoney } from '@/utils/format';
import { Tap, Txt } from '../kit';

/** Waits for the list, so that its rows are read first. */
const loadTotals = async (view: PolicyView | undefined, today: Day) =>
  view && loadMatchTotals(view, today);

/** The totals of the list that is on screen, in lakh or crore. A tap shows them to the paisa. */
export const MatchTotals = memo(function MatchTotals({ view }: { view: PolicyView | undefined }) {
  const { data, error } = useBookQuery(loadTotals, view, useToday());
  const [isExact, setExact] = useState(false);
  const format = isExact ? formatMoney : formatLargeMoney;
  const figure = (label: string, amount?: Paise) => (
    <View className="grow">
      <Txt kind="small" colour="on-hero-soft">
        {label}
      </Txt>
      <Txt kind="heading" colour="on-hero" isFigure>
        {amount !== undefined ? format(amount) : error ? '—' : '…'}
      </Txt>
    </View>
  );
  return (
    <Tap
      testID="match-totals"
      role="button"
      accessibilityHint={isExact ? 'Shows lakh and crore' : 'Shows the exact figures'}
      onPress={() => setExact(!isExact)}
      className="min-h-11 flex-row flex-wrap gap-x-3 active:opacity-60">
      {figure('Yearly premium in force', data?.yearlyPremium)}
      {figure('Sum assured', data?.sumAssured)}
    </Tap>
  );
});
