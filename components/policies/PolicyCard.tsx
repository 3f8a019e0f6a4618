import { useNavigation, StackActions } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { formatField, formatFupLine, formatPlan } from '@/rules/policies/policy-text';
import type { Policy } from '@/types/policy-types';
import type { Sort } from '@/types/query-types';
import { formatDay, formatMoney } from '@/utils/format';
import { CardLine, StripeCard, Tag, Txt } from '../kit';

/** The value that a list is sorted by, where the card would not show it anyway. */
const SORTED_VALUE: Partial<Record<Sort, (policy: Policy) => string>> = {
  newest: ({ doc }) => `DOC ${formatDay(doc)}`,
  commission: ({ commission }) => `Commission ${formatMoney(commission)}`,
  sumAssured: (policy) => `Sum assured ${formatField(policy, 'sumAssured') ?? 'unknown'}`,
  maturity: (policy) => `Maturity ${formatField(policy, 'maturityDate') ?? 'unknown'}`,
};

interface Props {
  policy: Policy;
  sort?: Sort;
  showsChange?: boolean;
  /** In place of opening the policy. */
  onPress?(policy: Policy): void;
}

export const PolicyCard = memo(function PolicyCard({
  policy,
  sort = 'name',
  showsChange,
  onPress,
}: Props) {
  const navigation = useNavigation();
  const tone = STATUS_TONES[policy.status];
  const sortedValue = SORTED_VALUE[sort]?.(policy);
  const open = () => navigation.dispatch(StackActions.push('PolicyDetail', { id: policy.id }));
  return (
    <StripeCard testID="policy-card" tone={tone} onPress={onPress ? () => onPress(policy) : open}>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.isSample && <Tag label="Sample" tone="muted" />}
        {showsChange && <Tag label={policy.changeFlag} tone="brand" />}
        <Tag label={STATUS_LABELS[policy.status]} tone={tone} />
      </View>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · ${formatPlan(policy)} · ${MODE_LABELS[policy.mode]}`}
      </Txt>
      <CardLine>
        <Txt colour="muted" className="shrink">
          {formatFupLine(policy.fup)}
        </Txt>
        <Txt kind="strong" isFigure>
          {formatMoney(policy.installmentPremium)}
        </Txt>
      </CardLine>
      {sortedValue && (
        <Txt kind="label" colour="brand" isFigure>
          {sortedValue}
        </Txt>
      )}
    </StripeCard>
  );
});
