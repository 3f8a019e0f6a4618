import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { CardLine, StripeCard, Tag, Txt, type TextColour } from '../kit';

interface LineProps {
  name: string;
  amount: string;
  isSum?: boolean;
  colour?: TextColour;
}

export function AmountLine({ name, amount, isSum, colour }: LineProps) {
  return (
    <CardLine>
      <Txt colour="muted" isFigure className="shrink">
        {name}
      </Txt>
      <Txt kind={isSum ? 'strong' : 'body'} colour={colour} isFigure>
        {amount}
      </Txt>
    </CardLine>
  );
}

interface CardProps {
  testID: string;
  /** The policy that a tap opens, where the book has it. */
  policyId: string | null;
  name: string;
  tag: string | null;
  tone: Tone;
  details: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A policy's card in any of the lists behind a figure or a bill. */
export function PolicyAmountsCard({
  policyId: id,
  name,
  tag,
  details,
  children,
  ...card
}: CardProps) {
  const navigation = useNavigation();
  return (
    <StripeCard
      {...card}
      onPress={
        id ? () => navigation.dispatch(StackActions.push('PolicyDetail', { id })) : undefined
      }>
      <View className="flex-row items-center gap-1">
        <Txt kind="heading" numberOfLines={1} className="flex-1">
          {name}
        </Txt>
        {tag && <Tag label={tag} tone={card.tone} />}
      </View>
      <Txt kind="small" colour="muted" isFigure>
        {details}
      </Txt>
      {children}
    </StripeCard>
  );
}

/** What a list holds, above its first card. */
export function ListNote({ children }: { children: string }) {
  return (
    <Txt kind="small" colour="muted" className="px-4 pb-2">
      {children}
    </Txt>
  );
}
