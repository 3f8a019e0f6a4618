import { memo } from 'react';
import { formatPlanName } from '@/rules/policies/policy-text';
import type { ContactMatch, PhoneProposal } from '@/types/contact-types';
import { formatCounted, formatPhone } from '@/utils/format';
import { StripeCard, Txt } from '../kit';
import { TickRow } from './TickRow';

interface Props {
  proposal: PhoneProposal;
  ticked: ContactMatch | undefined;
  onTick(clientId: number, match: ContactMatch | null): void;
}

export const ProposalCard = memo(function ProposalCard({ proposal, ticked, onTick }: Props) {
  const { clientId, name, policyNo, planNo, matches, rivals } = proposal;
  return (
    <StripeCard testID="phone-proposal" tone={ticked ? 'good' : 'muted'}>
      <Txt kind="heading">{name}</Txt>
      <Txt kind="small" colour="muted" isFigure>
        {`${policyNo} · ${formatPlanName(planNo)}`}
      </Txt>
      {matches.map((match) => (
        <TickRow
          key={match.phone}
          label={match.contactName}
          hint={formatPhone(match.phone)}
          isOn={ticked?.phone === match.phone}
          onPress={() => onTick(clientId, ticked?.phone === match.phone ? null : match)}
        />
      ))}
      {rivals > 0 && (
        <Txt kind="small" colour="warn">
          {`This number also matches ${formatCounted(rivals, 'other client')}. Namesakes with one number become one client.`}
        </Txt>
      )}
    </StripeCard>
  );
});
