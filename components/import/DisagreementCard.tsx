import type { ReactNode } from 'react';
import { FIELD_LABELS } from '@/constants/fields';
import { STATUS_LABELS } from '@/constants/labels';
import { isFieldDisagreement } from '@/rules/import/sync/ticks';
import { formatField } from '@/rules/policies/policy-text';
import type { Disagreement } from '@/types/sync-types';
import { formatDay, formatPhone } from '@/utils/format';
import { FactLine, StripeCard, Txt } from '../kit';

function sidesOf(one: Disagreement) {
  if (isFieldDisagreement(one)) {
    const { before, inFile, field } = one;
    return [before, { ...before, ...inFile }].map(
      (facts) => formatField(facts, field) ?? STATUS_LABELS.InForce
    );
  }
  return [one.typed, one.inFile].map((value) =>
    typeof value === 'number' ? formatDay(value) : value === null ? 'none' : formatPhone(value)
  );
}

export const disputedName = (one: Disagreement) =>
  isFieldDisagreement(one) ? one.before.holderName : one.clientName;

export function DisagreementCard({
  disagreement,
  tick,
}: {
  disagreement: Disagreement;
  tick: ReactNode;
}) {
  const [typed, inFile] = sidesOf(disagreement);
  return (
    <StripeCard testID="import-row" tone="warn" actions={tick}>
      <Txt kind="heading">{disputedName(disagreement)}</Txt>
      <Txt
        kind="small"
        colour="muted">{`${disagreement.policyNo} · ${FIELD_LABELS[disagreement.field]}`}</Txt>
      <FactLine label="You typed" value={typed!} />
      <FactLine label="The file has" value={inFile!} />
    </StripeCard>
  );
}
