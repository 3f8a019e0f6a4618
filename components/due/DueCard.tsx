import { memo } from 'react';
import { View } from 'react-native';
import { MODE_LABELS } from '@/constants/labels';
import { useNavigator } from '@/hooks/useNavigator';
import { formatChase } from '@/rules/due/activity-text';
import { takesPremiums } from '@/rules/due/dues';
import { isResting } from '@/rules/due/holds';
import { formatLateness, urgencyOf } from '@/rules/due/urgency';
import { formatPlan } from '@/rules/policies/policy-text';
import type { DueRow } from '@/types/due-types';
import type { Day } from '@/types/policy-types';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';
import { CardLine, StripeCard, Txt } from '../kit';
import { CardAction, CardActions } from './CardActions';
import { DueTags } from './DueTags';
import type { OnDueAct } from './useDueSheets';

function formatArrears({ policy: { fup, status, mode }, owed }: DueRow, today: Day) {
  if (fup === null) return 'FUP not known, so neither are the arrears';
  const { installments } = owed;
  return [
    `FUP ${formatDay(fup)}`,
    installments > 1
      ? formatCounted(installments, '', `${MODE_LABELS[mode].toLowerCase()} installments`)
      : MODE_LABELS[mode],
    status !== 'Lapsed' && formatLateness(fup, today),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface Props {
  row: DueRow;
  today: Day;
  onAct: OnDueAct;
}

/** A row of Premium Due or of Lapsed. */
export const DueCard = memo(function DueCard({ row, today, onAct }: Props) {
  const { policy, owed, ofClient } = row;
  const navigation = useNavigator();
  const isLapsed = policy.status === 'Lapsed';
  const who = `${policy.holderName}, ${policy.policyNo}`;
  const { shared, since } = formatChase(policy, today);
  return (
    <StripeCard
      testID={isLapsed ? 'lapsed-card' : 'due-card'}
      tone={
        isResting(policy.promisedFor, today) ? 'muted' : (urgencyOf(policy, today)?.tone ?? 'bad')
      }
      onPress={() => navigation.navigate('PolicyDetail', { id: policy.id })}
      footer={
        <CardActions>
          <CardAction
            icon="share-social"
            label={isLapsed ? 'Invite' : 'Share'}
            spoken={isLapsed ? `Invite ${policy.holderName} to revive` : `Share quote: ${who}`}
            onPress={() => onAct('Share', policy)}
          />
          <CardAction
            icon="call"
            label="Call"
            spoken={`Call: ${who}`}
            onPress={() => onAct('Call', policy)}
          />
          <CardAction
            icon="calendar-outline"
            label="Outcome"
            spoken={`Outcome: ${who}`}
            onPress={() => onAct('Outcome', policy)}
          />
          {takesPremiums(policy) && (
            <CardAction
              icon="checkmark-circle-outline"
              label="Mark paid"
              spoken={`Mark paid: ${who}`}
              onPress={() => onAct('MarkPaid', policy)}
            />
          )}
        </CardActions>
      }>
      <CardLine>
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        {policy.fup !== null && (
          <Txt kind="heading" isFigure>
            {formatMoney(owed.premium)}
          </Txt>
        )}
      </CardLine>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · ${formatPlan(policy)}\n${formatArrears(row, today)}`}
      </Txt>
      {ofClient.count > 1 && (
        <Txt kind="label" isFigure>
          {`${formatMoney(ofClient.premium)} on this client’s ${ofClient.count} policies`}
        </Txt>
      )}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <DueTags policy={policy} today={today} />
        {isLapsed && policy.fup !== null && (
          <Txt kind="label" isFigure>{`${formatMoney(owed.commission)} lost`}</Txt>
        )}
        <Txt
          kind={policy.lastSent ? 'label' : 'small'}
          colour={policy.lastSent ? 'good' : 'muted'}
          className="shrink">
          {[shared, since, policy.phone === null && 'No phone'].filter(Boolean).join(' · ')}
        </Txt>
      </View>
    </StripeCard>
  );
});
