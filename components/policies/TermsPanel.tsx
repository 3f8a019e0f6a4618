import { FIELD_LABELS } from '@/constants/fields';
import { formatField } from '@/rules/policies/policy-text';
import type { Field } from '@/types/import-types';
import type { Policy } from '@/types/policy-types';
import { formatMoment, formatMoney } from '@/utils/format';
import { FactLine, Panel, type GlyphName } from '../kit';

const LINES: [Field, GlyphName][] = [
  ['policyNo', 'barcode-outline'],
  ['planNo', 'document-text-outline'],
  ['term', 'hourglass-outline'],
  ['ppt', 'timer-outline'],
  ['mode', 'repeat-outline'],
  ['paidBy', 'card-outline'],
  ['sumAssured', 'shield-checkmark-outline'],
  ['installmentPremium', 'cash-outline'],
  ['doc', 'play-circle-outline'],
  ['fup', 'calendar-outline'],
  ['maturityDate', 'flag-outline'],
];

export function TermsPanel({ policy }: { policy: Policy }) {
  return (
    <Panel title="Policy">
      {LINES.map(([field, icon]) => (
        <FactLine
          key={field}
          icon={icon}
          label={FIELD_LABELS[field]}
          value={formatField(policy, field)}
        />
      ))}
      <FactLine
        icon="wallet-outline"
        label="Commission at FUP"
        value={formatMoney(policy.commission)}
      />
      {policy.familyCode !== null && (
        <FactLine icon="people-outline" label={FIELD_LABELS.familyCode} value={policy.familyCode} />
      )}
      {Object.entries(policy.details ?? {}).map(([heading, value]) => (
        <FactLine key={heading} icon="reader-outline" label={heading} value={value} />
      ))}
      {policy.changeFlag !== 'None' && (
        <FactLine icon="sync-outline" label="At the last sync" value={policy.changeFlag} />
      )}
      <FactLine icon="time-outline" label="Updated" value={formatMoment(policy.updatedAt)} />
    </Panel>
  );
}
