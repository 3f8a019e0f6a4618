import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { formatChase } from '@/rules/due/activity-text';
import { takesPremiums } from '@/rules/due/dues';
import { isEarned, isOfStarts, needsOf } from '@/rules/insight/measures';
import { formatRange } from '@/rules/insight/wording';
import { formatField, formatPlan } from '@/rules/policies/policy-text';
import { useToday } from '@/stores/book-store';
import type { ChasedPolicy } from '@/types/due-types';
import type { Contribution, Measure } from '@/types/insight-types';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';
import { CardAction, CardActions } from '../due/CardActions';
import type { OnDueAct } from '../due/useDueSheets';
import { SlideSheet, Txt } from '../kit';
import { AmountLine, PolicyAmountsCard } from './CardParts';

const MOST_LINES = 4;

const ACTS = [
  { act: 'Share', icon: 'share-social', label: 'Share' },
  { act: 'Call', icon: 'call', label: 'Call' },
  { act: 'MarkPaid', icon: 'checkmark-circle-outline', label: 'Mark paid' },
] as const;

type Entries = Contribution['entries'];

const installmentLines = (measure: Measure, entries: Entries) =>
  entries.map(({ date, policyYear, amount, isBilled }) => (
    <AmountLine
      key={date}
      name={
        needsOf([measure]).anniversaries
          ? `${formatDay(date)} · Yearly`
          : `${formatDay(date)} · Year ${policyYear}${isEarned(measure) && !isBilled ? ' · est.' : ''}`
      }
      amount={formatMoney(amount)}
      isSum={entries.length === 1}
    />
  ));

const sumLine = (entries: Entries) => (
  <AmountLine
    isSum
    name={formatCounted(entries.length, 'installment')}
    amount={formatMoney(entries.reduce((sum, { amount }) => sum + amount, 0))}
  />
);

/** All of a policy's installments behind a figure, where its card has no room for them. */
export function InstallmentsSheet({
  measure,
  contribution: { policy, entries },
  onClose,
}: {
  measure: Measure;
  contribution: Contribution;
  onClose(): void;
}) {
  return (
    <SlideSheet title={policy.holderName} onClose={onClose} footer={sumLine(entries)}>
      {installmentLines(measure, entries)}
    </SlideSheet>
  );
}

function ChaseActions({ policy, onAct }: { policy: ChasedPolicy; onAct: OnDueAct }) {
  return ACTS.map(({ act, ...action }) => (
    <CardAction
      key={act}
      {...action}
      spoken={`${action.label}: ${policy.holderName}`}
      onPress={() => onAct(act, policy)}
    />
  ));
}

interface Props {
  measure: Measure;
  contribution: Contribution;
  onList(contribution: Contribution): void;
  onAct: OnDueAct;
}

export function ContributionCard({ measure, contribution, onList, onAct }: Props) {
  const today = useToday();
  const { policy, entries } = contribution;
  const isLong = entries.length > MOST_LINES;
  const chased = 'lastSent' in policy && takesPremiums(policy) ? policy : null;
  const contact = chased && formatChase(chased, today);
  return (
    <PolicyAmountsCard
      testID="contribution"
      policyId={policy.id}
      name={policy.holderName}
      tag={STATUS_LABELS[policy.status]}
      tone={STATUS_TONES[policy.status]}
      details={`${policy.policyNo} · ${formatPlan(policy)} · ${MODE_LABELS[policy.mode]}`}
      footer={
        (chased || isLong) && (
          <CardActions>
            {chased && <ChaseActions policy={chased} onAct={onAct} />}
            {isLong && (
              <CardAction
                icon="list-outline"
                label="Installments"
                spoken={`Installments of ${policy.holderName}`}
                onPress={() => onList(contribution)}
              />
            )}
          </CardActions>
        )
      }>
      {isOfStarts(measure) ? (
        <AmountLine
          isSum
          name={`DOC ${formatDay(policy.doc)}`}
          amount={formatField(policy, 'sumAssured') ?? 'No sum assured'}
        />
      ) : (
        <>
          {isLong ? (
            <Txt colour="muted" isFigure>
              {formatRange({ from: entries[0]!.date, to: entries.at(-1)!.date })}
            </Txt>
          ) : (
            installmentLines(measure, entries)
          )}
          {entries.length > 1 && sumLine(entries)}
        </>
      )}
      {contact && (
        <Txt kind="small" colour={chased.lastSent ? 'good' : 'muted'}>
          {[contact.shared, contact.since].filter(Boolean).join(' · ')}
        </Txt>
      )}
    </PolicyAmountsCard>
  );
}
