import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MODE_LABELS } from '@/constants/labels';
import { formatAge, formatDaysLeft, STAGE_TONES } from '@/rules/due/due-text';
import { useToday } from '@/stores/book-store';
import type { DueRow } from '@/types/due-types';
import type { Policy } from '@/types/policy-types';
import { fromMoment } from '@/utils/days';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';
import { IconAction, StripeCard, Tag, Txt } from '../kit';

interface Props {
  row: DueRow;
  onShare(policyId: string): void;
  onMarkPaid(policy: Policy): void;
}

export const DueCard = memo(function DueCard({ row, onShare, onMarkPaid }: Props) {
  const { policy, due, sharedAt } = row;
  const navigation = useNavigation();
  const today = useToday();
  const tone = STAGE_TONES[due.stage];
  const who = `${policy.holderName}, ${policy.policyNo}`;
  return (
    <StripeCard
      testID="due-card"
      tone={tone}
      onPress={() => navigation.navigate('PolicyDetail', { id: policy.id })}
      actions={
        <>
          <IconAction
            icon="share-social"
            label={`Share quote: ${who}`}
            onPress={() => onShare(policy.id)}
          />
          <IconAction
            icon="checkmark-circle-outline"
            label={`Mark paid: ${who}`}
            onPress={() => onMarkPaid(policy)}
          />
        </>
      }>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.isSample && <Tag label="Sample" tone="muted" />}
      </View>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · ${MODE_LABELS[policy.mode]} · ${formatDay(due.fup)}`}
      </Txt>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Txt kind="heading" isFigure>
          {formatMoney(due.total)}
        </Txt>
        <Tag label={formatDaysLeft(due, today)} tone={tone} />
      </View>
      <Txt kind="small" colour="muted">
        {`${formatCounted(due.dates.length, 'installment')} · `}
        <Txt kind={sharedAt ? 'label' : 'small'} colour={sharedAt ? 'good' : 'muted'}>
          {sharedAt ? `Shared ${formatAge(fromMoment(sharedAt), today)}` : 'Not shared yet'}
        </Txt>
      </Txt>
    </StripeCard>
  );
});
