import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { View } from 'react-native';
import { PALETTE, type Colour } from '@/constants/theme';
import type { DueNoticePaper } from '@/rules/messages/due-notice-paper';
import { CardLine, Txt } from '../kit';

// The client gets the same picture whatever the theme and the text size of the agent's phone.
const colours = PALETTE.light;

function Ink({ ink = 'ink', ...text }: Parameters<typeof Txt>[0] & { ink?: Colour }) {
  return <Txt allowFontScaling={false} style={{ color: colours[ink] }} {...text} />;
}

export function DueNoticeCard({ paper, ref }: { paper: DueNoticePaper; ref: Ref<View> }) {
  const { words, items } = paper;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: colours.card }}>
      <LinearGradient
        colors={[colours['hero-from'], colours['hero-to']]}
        style={{ padding: 16, gap: 2 }}>
        <Ink kind="label" ink="on-hero-soft">{`${words.dueTitle} · ${paper.asOf}`}</Ink>
        <Ink kind="heading" ink="on-hero">
          {paper.holderName}
        </Ink>
        <Ink kind={paper.total.length > 14 ? 'title' : 'hero'} ink="on-hero">
          {paper.total}
        </Ink>
      </LinearGradient>
      <View className="gap-4 p-4">
        {paper.sample && (
          <Ink kind="strong" ink="bad">
            {paper.sample}
          </Ink>
        )}
        {items.map((item) => (
          <View key={item.policyNo} className="gap-1">
            {items.length > 1 && <Ink kind="heading">{item.holderName}</Ink>}
            <Ink kind="strong">{`${words.policy} ${item.policyNo}`}</Ink>
            <Ink kind="small" ink="muted">
              {item.plan}
            </Ink>
            {item.dates.map((date) => (
              <CardLine key={date}>
                <Ink>{date}</Ink>
                <Ink kind="strong">{item.premium}</Ink>
              </CardLine>
            ))}
            <View
              className="mt-1 rounded-xl p-3"
              style={{ backgroundColor: colours['brand-tint'] }}>
              <Ink ink="brand">{item.sentence}</Ink>
            </View>
          </View>
        ))}
        <View className="gap-1 border-t pt-3" style={{ borderColor: colours.line }}>
          <Ink kind="small" ink="muted">
            {words.agent}
          </Ink>
          <Ink kind="strong">{paper.signature}</Ink>
          <Ink kind="small" ink="muted">
            {words.footnote}
          </Ink>
        </View>
      </View>
    </View>
  );
}
