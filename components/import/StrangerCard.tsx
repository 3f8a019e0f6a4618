import { useNavigation } from '@react-navigation/native';
import { strangerCells } from '@/rules/import/sync/strangers';
import { formatPlanName } from '@/rules/policies/policy-text';
import type { Stranger } from '@/types/sync-types';
import { formatDay, formatMoney } from '@/utils/format';
import { ActionButton, StripeCard, Txt } from '../kit';

/** A policy that a bill names, with the offer to add it. */
export function StrangerCard({ stranger }: { stranger: Stranger }) {
  const navigation = useNavigation();
  const { policyNo, holderName, planNo, premium, dueDate } = stranger;
  return (
    <StripeCard testID="import-row" tone="warn">
      <Txt kind="heading">{holderName ?? policyNo}</Txt>
      <Txt kind="small" colour="muted">
        {planNo === null ? policyNo : `${policyNo} · ${formatPlanName(planNo)}`}
      </Txt>
      <Txt isFigure>{`${formatMoney(premium)}, due ${formatDay(dueDate)}`}</Txt>
      <ActionButton
        look="outlined"
        icon="add"
        label="Add this policy"
        onPress={() => navigation.navigate('PolicyForm', { prefill: strangerCells(stranger) })}
      />
    </StripeCard>
  );
}
