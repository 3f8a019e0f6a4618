import { useNavigation } from '@react-navigation/native';
import { premiumLabel, coverLabel, quoteTitle } from '@/rules/calculator/quote-wording';
import type { Quote } from '@/types/quote-types';
import { formatDay, formatMoney } from '@/utils/format';
import { CardLine, IconAction, StripeCard, Txt } from '../kit';

interface Props {
  quote: Quote;
  onDuplicate(): void;
  onDelete(): void;
}

export function QuoteCard({ quote, onDuplicate, onDelete }: Props) {
  const navigation = useNavigation();
  const name = quote.clientName || 'Unnamed quote';
  const amounts = [
    [coverLabel(quote), quote.sumAssured],
    [premiumLabel(quote), quote.installmentPremium],
  ] as const;
  return (
    <StripeCard
      testID="quote-card"
      tone="brand"
      onPress={() => navigation.navigate('Quote', { quote })}
      actions={
        <>
          <IconAction icon="copy-outline" label={`Duplicate ${name}`} onPress={onDuplicate} />
          <IconAction
            icon="trash-outline"
            colour="bad"
            label={`Delete ${name}`}
            onPress={onDelete}
          />
        </>
      }>
      <Txt kind="heading" numberOfLines={1}>
        {name}
      </Txt>
      <Txt kind="small" colour="muted">
        {`${quoteTitle(quote)}\nAge ${quote.age} · term ${quote.term} · ${formatDay(quote.quotedOn)}`}
      </Txt>
      {amounts.map(([label, amount]) => (
        <CardLine key={label}>
          <Txt kind="small" colour="muted" className="flex-1">
            {label}
          </Txt>
          <Txt kind="strong" isFigure>
            {formatMoney(amount)}
          </Txt>
        </CardLine>
      ))}
    </StripeCard>
  );
}
