import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { MODE_LABELS, STATUS_LABELS } from '@/constants/labels';
import { STATUS_TONES } from '@/constants/theme';
import { isOfStarts, isOfUnpaid } from '@/rules/insight/measures';
import { formatRange } from '@/rules/insight/wording';
import { formatField, formatPlan } from '@/rules/policies/policy-text';
import type { Contribution, FigureAddress } from '@/types/insight-types';
import { monthOf } from '@/utils/days';
import { formatCounted, formatDay, formatMoney } from '@/utils/format';
import { CardLine, IconAction, SlideSheet, StripeCard, Tag, Txt } from '../kit';

const MOST_LINES = 4;

function AmountLine({ name, amount, isSum }: { name: string; amount: string; isSum?: boolean }) {
  return (
    <CardLine>
      <Txt colour="muted" isFigure className="shrink">
        {name}
      </Txt>
      <Txt kind={isSum ? 'strong' : 'body'} isFigure>
        {amount}
      </Txt>
    </CardLine>
  );
}

type Entries = Contribution['entries'];

const installmentLines = (entries: Entries) =>
  entries.map(({ date, policyYear, amount }) => (
    <AmountLine
      key={date}
      name={`${formatDay(date)} · Year ${policyYear}`}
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
  contribution: { policy, entries },
  onClose,
}: {
  contribution: Contribution;
  onClose(): void;
}) {
  return (
    <SlideSheet title={policy.holderName} onClose={onClose} footer={sumLine(entries)}>
      {installmentLines(entries)}
    </SlideSheet>
  );
}

interface Props {
  figure: FigureAddress;
  contribution: Contribution;
  onList(contribution: Contribution): void;
  onQuote(policyId: string): void;
}

export function ContributionCard({
  figure: { measure, range },
  contribution,
  onList,
  onQuote,
}: Props) {
  const navigation = useNavigation();
  const { policy, entries } = contribution;
  const tone = STATUS_TONES[policy.status];
  const isLong = entries.length > MOST_LINES;
  const canQuote = isOfUnpaid(measure);
  // Either every card of a list has a button or none has, so that their amounts line up.
  const mayBeLong = !isOfStarts(measure) && monthOf(range.to) - monthOf(range.from) >= MOST_LINES;
  const canList = canQuote ? isLong : mayBeLong;
  return (
    <StripeCard
      testID="contribution"
      tone={tone}
      onPress={() => navigation.dispatch(StackActions.push('PolicyDetail', { id: policy.id }))}
      actions={
        (canQuote || canList) && (
          <>
            {canQuote && (
              <IconAction
                icon="share-social-outline"
                label={`Quote for ${policy.holderName}`}
                onPress={() => onQuote(policy.id)}
              />
            )}
            {canList && (
              <IconAction
                icon="list-outline"
                label={`Installments of ${policy.holderName}`}
                onPress={() => onList(contribution)}
              />
            )}
          </>
        )
      }>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {policy.holderName}
        </Txt>
        <Tag label={STATUS_LABELS[policy.status]} tone={tone} />
      </View>
      <Txt kind="small" colour="muted" isFigure>
        {`${policy.policyNo} · Plan ${formatPlan(policy)} · ${MODE_LABELS[policy.mode]}`}
      </Txt>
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
            installmentLines(entries)
          )}
          {entries.length > 1 && sumLine(entries)}
        </>
      )}
    </StripeCard>
  );
}
