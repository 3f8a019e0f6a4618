import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatFup } from '@/rules/policies/policy-text';
import type { LapsedPolicy } from '@/services/due/lapsed-service';
import { formatCounted, formatMoney } from '@/utils/format';
import { IconAction, StripeCard, Tag, Txt } from '../kit';

export function LapsedCard({ lapsed, onInvite }: { lapsed: LapsedPolicy; onInvite(): void }) {
  const navigation = useNavigation();
  const { policy, monthsUnpaid, lostCommission } = lapsed;
  return (
    <StripeCard
      testID="lapsed-card"
      tone="bad"
      onPress={() => navigation.navigate('PolicyDetail', { id: policy.id })}
      actions={
        <IconAction
          icon="arrow-redo-outline"
          label={`Invite ${policy.holderName} to revive`}
          onPress={onInvite}
        />
      }>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.isSample && <Tag label="Sample" tone="muted" />}
      </View>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · FUP ${formatFup(policy.fup)}`}
      </Txt>
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Txt colour="bad">{`${formatCounted(monthsUnpaid, 'month')} unpaid`}</Txt>
        <Txt kind="strong" isFigure>{`${formatMoney(lostCommission)} lost`}</Txt>
      </View>
    </StripeCard>
  );
}
