import { StackActions } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { useNavigator } from '@/hooks/useNavigator';
import { formatFupLine, formatPlan } from '@/rules/policies/policy-text';
import { formatShownFields, type ShownField } from '@/rules/policies/shown-fields';
import type { Policy } from '@/types/policy-types';
import { formatMoney } from '@/utils/format';
import { CardLine, StripeCard, Tag, Txt } from '../kit';

interface Props {
  policy: Policy;
  /** What the list is sorted and filtered by. */
  fields?: readonly ShownField[];
  showsChange?: boolean;
  /** In place of opening the policy. */
  onPress?(policy: Policy): void;
}

export const PolicyCard = memo(function PolicyCard({
  policy,
  fields,
  showsChange,
  onPress,
}: Props) {
  const navigation = useNavigator();
  const tone = STATUS_TONES[policy.status];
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
        {`${policy.policyNo} · ${formatPlan(policy)}`}
      </Txt>
      <CardLine>
        <Txt colour="muted" className="shrink">
          {`${formatFupLine(policy)} · ${MODE_LABELS[policy.mode]}`}
        </Txt>
        <Txt kind="strong" isFigure>
          {formatMoney(policy.installmentPremium)}
        </Txt>
      </CardLine>
      {fields?.[0] && (
        <Txt kind="label" colour="brand" isFigure>
          {formatShownFields(policy, fields)}
        </Txt>
      )}
    </StripeCard>
  );
});
