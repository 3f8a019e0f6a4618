import { FIELD_LABELS, FIELDS } from '@/constants/fields';
import type { Tone } from '@/constants/theme';
import { changedFields } from '@/rules/import/sync';
import { formatField } from '@/rules/policies/policy-text';
import type { Field, RowPlace } from '@/types/import-types';
import type { PolicyFacts } from '@/types/policy-types';
import { FactLine, StripeCard, Txt } from '../kit';

export const formatPlace = ({ file, row }: RowPlace) => `Row ${row}${file ? ` of ${file}` : ''}`;

const BRIEF: Field[] = ['mode', 'installmentPremium', 'fup'];
const DETAILS = FIELDS.filter((field) => field !== 'policyNo' && field !== 'holderName');

interface Props {
  tone: Tone;
  after: PolicyFacts;
  before?: PolicyFacts;
  place?: RowPlace;
  showsAll?: boolean;
}

/** A policy as a file gives it: what changes, from and to, or else its values. */
export function ChangeCard({ tone, after, before, place, showsAll }: Props) {
  const changed = before ? changedFields(before, after) : [];
  const shown =
    changed.length > 0
      ? changed
      : showsAll
        ? DETAILS.filter((field) => formatField(after, field))
        : BRIEF;
  const text = (policy: PolicyFacts, field: Field) => formatField(policy, field) ?? 'none';
  return (
    <StripeCard testID="import-row" tone={tone}>
      <Txt kind="heading">{after.holderName}</Txt>
      <Txt
        kind="small"
        colour="muted">{`${after.policyNo}${place ? ` · ${formatPlace(place)}` : ''}`}</Txt>
      {shown.map((field) => (
        <FactLine
          key={field}
          label={FIELD_LABELS[field]}
          value={`${before && changed.length > 0 ? `${text(before, field)} → ` : ''}${text(after, field)}`}
        />
      ))}
    </StripeCard>
  );
}
