import type { ReactNode } from 'react';
import { FIELD_LABELS, FIELDS } from '@/constants/fields';
import type { Tone } from '@/constants/theme';
import { changedFields } from '@/rules/import/sync/row-change';
import { formatField } from '@/rules/policies/policy-text';
import type { Field, RowPlace } from '@/types/import-types';
import type { PolicyFacts } from '@/types/policy-types';
import { FactLine, StripeCard, Txt } from '../kit';

export const formatPlace = ({ file, row }: RowPlace) => `Row ${row}${file ? ` of ${file}` : ''}`;

const BRIEF: Field[] = ['planNo', 'mode', 'installmentPremium', 'fup'];
const DETAILS = FIELDS.filter((field) => field !== 'policyNo' && field !== 'holderName');

interface Props {
  tone: Tone;
  after: PolicyFacts;
  before?: PolicyFacts;
  place?: RowPlace | null;
  showsAll?: boolean;
  tick?: ReactNode;
}

/** A policy as a sync leaves it: what changes, from and to, or else its values. */
export function ChangeCard({ tone, after, before, place, showsAll, tick }: Props) {
  const text = (policy: PolicyFacts, field: Field) => formatField(policy, field) ?? 'none';
  const fromTo = (was: string | undefined, now: string) => `${was ?? 'none'} → ${now}`;
  const details = Object.entries(after.details ?? {});
  const changes = before && [
    ...changedFields(before, after).map((field) => [
      FIELD_LABELS[field],
      fromTo(text(before, field), text(after, field)),
    ]),
    ...details
      .filter(([name, value]) => before.details?.[name] !== value)
      .map(([name, value]) => [name, fromTo(before.details?.[name], value)]),
  ];
  const fields = showsAll ? DETAILS.filter((field) => formatField(after, field)) : BRIEF;
  const lines = changes?.length
    ? changes
    : [
        ...fields.map((field) => [FIELD_LABELS[field], text(after, field)]),
        ...(showsAll ? details : []),
      ];
  return (
    <StripeCard testID="import-row" tone={tone} actions={tick}>
      <Txt kind="heading">{after.holderName}</Txt>
      <Txt
        kind="small"
        colour="muted">{`${after.policyNo}${place ? ` · ${formatPlace(place)}` : ''}`}</Txt>
      {lines.map(([label, value], index) => (
        <FactLine key={index} label={label!} value={value!} />
      ))}
    </StripeCard>
  );
}
