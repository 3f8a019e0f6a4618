import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { formatPlan } from '@/rules/policies/policy-text';
import { partPolicies } from '@/services/clients/joining-service';
import type { Policy } from '@/types/policy-types';
import { toggled } from '@/utils/lists';
import { ActionButton, Notice, SlideSheet, Txt } from '../kit';
import { TickRow } from './TickRow';

interface Props {
  clientId: number;
  /** That client's own. */
  policies: Policy[];
  onClose(): void;
}

export function PartSheet({ clientId, policies, onClose }: Props) {
  const [ticked, setTicked] = useState<string[]>([]);
  const part = useAction(() => partPolicies(clientId, ticked).then(onClose));
  return (
    <SlideSheet
      title="Two different people"
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={part.error} />
          <ActionButton label="Make a separate client" isBusy={part.isBusy} onPress={part.run} />
        </>
      }>
      <Txt colour="muted">
        Tick the other person’s policies. They take their own history and what their files said. The
        details that you typed stay here.
      </Txt>
      {policies.map((policy) => (
        <TickRow
          key={policy.id}
          label={policy.policyNo}
          hint={`${policy.holderName} · ${formatPlan(policy)}`}
          isOn={ticked.includes(policy.policyNo)}
          onPress={() => setTicked(toggled(ticked, policy.policyNo))}
        />
      ))}
    </SlideSheet>
  );
}
