import { View } from 'react-native';
import type { Paise } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { Txt } from '../kit';

export function MatchTotals({ sumAssured, premium }: { sumAssured?: Paise; premium?: Paise }) {
  const figure = (label: string, amount?: Paise) => (
    <View className="grow">
      <Txt kind="small" colour="on-hero-soft">
        {label}
      </Txt>
      <Txt kind="strong" colour="on-hero" isFigure>
        {amount === undefined ? '…' : formatMoney(amount)}
      </Txt>
    </View>
  );
  return (
    <View testID="match-totals" className="flex-row flex-wrap gap-x-3">
      {figure('Sum assured', sumAssured)}
      {figure('Installment premium', premium)}
    </View>
  );
}
