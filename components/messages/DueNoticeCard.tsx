import { LinearGradient } from 'expo-linear-gradient';
import type { Ref } from 'react';
import { View } from 'react-native';
import { PALETTE, type Colour } from '@/constants/theme';
import type { DueItem } from '@/rules/messages/due-lines';
import type { DueNoticePaper } from '@/rules/messages/due-notice-paper';
import { CardLine, Txt } from '../kit';

// The client gets the same picture whatever the theme and the text size of the agent's phone.
const colours = PALETTE.light;

function Ink({ ink = 'ink', ...text }: Parameters<typeof Txt>[0] & { ink?: Colour }) {
  return <Txt allowFontScaling={false} style={{ color: colours[ink] }} {...text} />;
}

function PolicyBlock({ item, paper }: { item: DueItem; paper: DueNoticePaper }) {
  const isFamily = paper.items.length + paper.apart.length > 1;
  return (
    <View className="gap-1">
      {isFamily && <Ink kind="heading">{item.assured}</Ink>}
      <Ink kind="strong">{`${paper.say('policy')} ${item.policyNo}`}</Ink>
      {!isFamily && paper.name !== item.assured && (
        <Ink>{`${paper.say('holder')}: ${item.assured}`}</Ink>
      )}
      <Ink kind="small" ink="muted">
        {item.plan}
      </Ink>
      {item.dates.map((date) => (
        <CardLine key={date}>
          <Ink>{date}</Ink>
          <Ink kind="strong">{item.premium}</Ink>
        </CardLine>
      ))}
      <View className="mt-1 rounded-xl p-3" style={{ backgroundColor: colours['brand-tint'] }}>
        <Ink ink="brand">{item.sentence}</Ink>
      </View>
    </View>
  );
}

export function DueNoticeCard({ paper, ref }: { paper: DueNoticePaper; ref: Ref<View> }) {
  const { say, items, apart, howToPay } = paper;
  const block = (item: DueItem) => <PolicyBlock key={item.policyNo} item={item} paper={paper} />;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: colours.card }}>
      <LinearGradient
        colors={[colours['hero-from'], colours['hero-to']]}
        style={{ padding: 16, gap: 2 }}>
        <Ink kind="label" ink="on-hero-soft">{`${say('dueTitle')} · ${paper.asOf}`}</Ink>
        <Ink kind="heading" ink="on-hero">
          {paper.name}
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
        {items.map(block)}
        {howToPay !== '' && (
          <View>
            <Ink kind="small" ink="muted">
              {say('howToPay')}
            </Ink>
            <Ink kind="strong">{howToPay}</Ink>
          </View>
        )}
        {apart.length > 0 && <Ink ink="muted">{say('collectedApart')}</Ink>}
        {apart.map(block)}
        <View className="gap-1 border-t pt-3" style={{ borderColor: colours.line }}>
          <Ink kind="small" ink="muted">
            {say('agent')}
          </Ink>
          <Ink kind="strong">{paper.signature}</Ink>
          <Ink kind="small" ink="muted">
            {say('footnote')}
          </Ink>
        </View>
      </View>
    </View>
  );
}
