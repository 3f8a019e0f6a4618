import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { quoteWords } from '@/rules/calculator/quote-wording';
import type { Quote } from '@/types/quote-types';
import { formatDay } from '@/utils/format';
import { CardLine, StripeCard, Tag, Tap, Txt } from '../kit';

const ACTIONS = ['Rework', 'Rename', 'Duplicate', 'Delete'] as const;
export type QuoteAction = (typeof ACTIONS)[number];

export function QuoteCard({ quote, onAct }: { quote: Quote; onAct(action: QuoteAction): void }) {
  const navigation = useNavigation();
  const name = quote.clientName || 'Unnamed quote';
  const { title, cover, premium, shortfall } = quoteWords(quote);
  return (
    <StripeCard
      testID="quote-card"
      tone={shortfall ? 'bad' : 'brand'}
      onPress={() => navigation.navigate('Quote', { quote })}
      footer={
        <View className="flex-row flex-wrap border-t border-line">
          {ACTIONS.map((action) => (
            <Tap
              key={action}
              role="button"
              aria-label={`${action} ${name}`}
              onPress={() => onAct(action)}
              className="min-h-11 grow items-center justify-center px-1 active:opacity-60">
              <Txt kind="label" colour={action === 'Delete' ? 'bad' : 'brand'}>
                {action}
              </Txt>
            </Tap>
          ))}
        </View>
      }>
      <CardLine>
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {name}
        </Txt>
        {shortfall && <Tag label="Below the minimum" tone="bad" />}
      </CardLine>
      <Txt kind="small" colour="muted">
        {`${title}\nAge ${quote.age} · term ${quote.term} · ${formatDay(quote.quotedOn)}`}
      </Txt>
      {[cover, premium].map(([label, amount]) => (
        <CardLine key={label}>
          <Txt kind="small" colour="muted" className="flex-1">
            {label}
          </Txt>
          <Txt kind="strong" isFigure>
            {amount}
          </Txt>
        </CardLine>
      ))}
    </StripeCard>
  );
}
