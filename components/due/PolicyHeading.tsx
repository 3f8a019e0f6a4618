import { View } from 'react-native';
import { formatPlan } from '@/rules/policies/policy-text';
import type { Policy } from '@/types/policy-types';
import { Txt } from '../kit';

/** Names the policy that a sheet is about. */
export function PolicyHeading({ policy }: { policy: Policy }) {
  return (
    <View>
      <Txt kind="heading">{policy.holderName}</Txt>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · ${formatPlan(policy)}`}
      </Txt>
    </View>
  );
}
