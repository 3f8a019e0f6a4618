import { memo, useState } from 'react';
import { View } from 'react-native';
import { NOT_KNOWN } from '@/constants/labels';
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

type Totals = Awaited<ReturnType<typeof loadTotals>>;

const Figures = memo(function Figures({ data, error }: { data: Totals; error: string | null }) {
  const [isExact, setExact] = useState(false);
  const format = isExact ? formatMoney : formatLargeMoney;
  // A book built from due lists has no sums assured.
  const isCoverUnknown = data && data.count > 0 && data.sumAssured === 0;
  const figure = (label: string, amount?: Paise | null) => (
    <View className="grow">
      <Txt kind="small" colour="on-hero-soft">
        {label}
      </Txt>
      <Txt kind="heading" colour="on-hero" isFigure>
        {amount === undefined ? (error ? '—' : '…') : amount === null ? NOT_KNOWN : format(amount)}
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
      {figure('Sum assured', isCoverUnknown ? null : data?.sumAssured)}
    </Tap>
  );
});

/** The totals of the list that is on screen, in lakh or crore. A tap shows them to the paisa. */
export function MatchTotals({ view }: { view: PolicyView | undefined }) {
  const { data, error } = useBookQuery(loadTotals, view, useToday());
  return <Figures data={data} error={error} />;
}
