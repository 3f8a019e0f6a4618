import { useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import type { useLinkedScroll } from '@/hooks/useLinkedScroll';
import { Glyph, Txt } from '../kit';
import type { TableLayout } from './table-layout';

interface Props {
  title: string;
  layout: TableLayout;
  scrolling: ReturnType<typeof useLinkedScroll>;
}

/** The headings. Its corner shows that there are more columns, and turns to them. */
export function TableHeader({ title, layout, scrolling }: Props) {
  const { monthWidth, moreAt, columns } = layout;
  const [isTurned, setTurned] = useState(false);
  const linked = scrolling.link('header');
  return (
    <View testID="table-header" className="flex-row border-y border-line bg-field">
      <Pressable
        role="button"
        aria-label={isTurned ? 'First columns' : 'More columns'}
        disabled={moreAt === null}
        onPress={() => scrolling.scrollTo(isTurned ? 0 : moreAt!)}
        className="min-h-11 items-start justify-between py-1.5 pl-3 active:opacity-60"
        style={{ width: monthWidth }}>
        <Txt kind="label">{title}</Txt>
        {moreAt !== null && (
          <View className="flex-row items-center rounded-full bg-card py-0.5 pl-2 pr-1">
            <Txt kind="label" colour="brand">
              {isTurned ? 'First' : 'More'}
            </Txt>
            <Glyph name={isTurned ? 'chevron-back' : 'chevron-forward'} size={12} colour="brand" />
          </View>
        )}
      </Pressable>
      <ScrollView
        {...linked}
        tabIndex={0}
        onScroll={(event) => {
          linked.onScroll(event);
          const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
          setTurned(contentOffset.x > (contentSize.width - layoutMeasurement.width) / 2);
        }}>
        {columns.map(({ column, width, unit }) => (
          <View key={column} className="items-end py-1.5 pr-2" style={{ width }}>
            <Txt kind="label" className="text-right">
              {MEASURE_LABELS[column].replace(' ', '\n')}
            </Txt>
            <Txt kind="small" colour="muted" className="mt-auto">
              {unit}
            </Txt>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
