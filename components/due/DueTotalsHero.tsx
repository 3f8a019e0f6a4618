import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { SEGMENT_LABELS } from '@/rules/due/due-text';
import { formatPolicies } from '@/rules/policies/policy-text';
import type { DueSegment, DueTotals } from '@/types/due-types';
import { formatMoney } from '@/utils/format';
import { Glyph, HeroAmount, Tap, Txt } from '../kit';

interface Props {
  totals?: DueTotals;
  segment?: DueSegment;
}

export function DueTotalsHero({ totals, segment }: Props) {
  const navigation = useNavigation();
  const scope = segment && segment !== 'All' ? `${SEGMENT_LABELS[segment]}: premium` : 'Premium';
  return (
    <View testID="due-totals">
      <HeroAmount
        label={`${scope} to collect${totals ? ` on ${formatPolicies(totals.count)}` : ''}`}
        value={totals ? formatMoney(totals.premium) : '…'}
      />
      <Tap
        role="button"
        onPress={() => navigation.navigate('CommissionRates')}
        className="min-h-11 flex-row items-center justify-center gap-1 active:opacity-60">
        <Txt colour="on-hero-soft" className="shrink text-center">
          {'Commission '}
          <Txt kind="strong" colour="on-hero" isFigure>
            {totals ? formatMoney(totals.commission) : '…'}
          </Txt>
          {' at your rates'}
        </Txt>
        <Glyph name="chevron-forward" size={16} colour="on-hero-soft" />
      </Tap>
    </View>
  );
}

export function LapsedTotalsHero({ totals }: Props) {
  return (
    <View testID="lapsed-totals" className="pb-3">
      <HeroAmount
        label="Commission lost"
        value={totals ? formatMoney(totals.commission) : '…'}
        note={
          totals
            ? `On arrears of ${formatMoney(totals.premium)}, in ${formatPolicies(totals.count)}`
            : ' '
        }
      />
    </View>
  );
}
