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
  const { monthWidth, pageStarts, columns } = layout;
  const [page, setPage] = useState(0);
  const pageWidth = pageStarts[1];
  const next = pageStarts[page + 1];
  const isLast = next === undefined;
  const linked = scrolling.link('header');
  return (
    <View testID="table-header" className="flex-row border-y border-line bg-field">
      <Pressable
        role="button"
        aria-label={isLast ? 'First columns' : 'More columns'}
        disabled={!pageWidth}
        onPress={() => scrolling.scrollTo(next ?? 0)}
        className="min-h-11 items-start justify-between py-1.5 pl-3 active:opacity-60"
        style={{ width: monthWidth }}>
        <Txt kind="label">{title}</Txt>
        {pageWidth !== undefined && (
          <View className="flex-row items-center rounded-full bg-card py-0.5 pl-2 pr-1">
            <Txt kind="label" colour="brand">
              {isLast ? 'First' : 'More'}
            </Txt>
            <Glyph name={isLast ? 'chevron-back' : 'chevron-forward'} size={12} colour="brand" />
          </View>
        )}
      </Pressable>
      <ScrollView
        {...linked}
        tabIndex={0}
        snapToOffsets={pageStarts}
        onScroll={(event) => {
          linked.onScroll(event);
          if (pageWidth) setPage(Math.round(event.nativeEvent.contentOffset.x / pageWidth));
        }}>
        {columns.map(({ column, width, unit }) => (
          <View key={column} className="items-end py-1.5 pr-2" style={{ width }}>
            <Txt kind="label" className="text-right" style={{ width }}>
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
