import type { ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { MEASURE_LABELS } from '@/constants/insight-labels';
import type { Tone } from '@/constants/theme';
import { collectedPercent } from '@/rules/insight/comparison';
import { isOfUnpaid } from '@/rules/insight/measures';
import { formatChange, formatFigure, formatRange } from '@/rules/insight/wording';
import { COLUMNS, type Column, type InsightTable } from '@/types/insight-types';
import { formatMoney } from '@/utils/format';
import { CARD_SHADOW, CardLine, Tag, Txt } from '../kit';
import type { OpenFigure } from './TableRows';

interface TileProps {
  label: string;
  value: string;
  tag?: ReactNode;
  facts: [name: string, value: string][];
  onPress(): void;
}

function Tile({ label, value, tag, facts, onPress }: TileProps) {
  return (
    <Pressable
      testID="insight-tile"
      role="button"
      onPress={onPress}
      style={CARD_SHADOW}
      className="min-w-32 rounded-2xl bg-card px-3 py-2 active:opacity-70">
      <Txt kind="label" colour="muted">
        {label}
      </Txt>
      <CardLine>
        <Txt kind="title" isFigure>
          {value}
        </Txt>
        {tag}
      </CardLine>
      {facts.map(([name, fact]) => (
        <CardLine key={name}>
          <Txt kind="small" colour="muted">
            {name}
          </Txt>
          <Txt kind="small" isFigure>
            {fact}
          </Txt>
        </CardLine>
      ))}
    </Pressable>
  );
}

interface Props {
  table: InsightTable;
  onOpen: OpenFigure;
}

function ColumnTile({ table, onOpen, column }: Props & { column: Column }) {
  const { totals, range, comparison } = table;
  const figure = (value: number) => formatFigure(column, value);
  const tile = {
    label: MEASURE_LABELS[column],
    value: figure(totals[column]),
    onPress: () => onOpen(column, range),
  };
  if (!comparison) return <Tile {...tile} facts={[]} />;
  const [now, before] = [comparison.soFar.figures[column], comparison.yearEarlier.figures[column]];
  const change = formatChange(now, before);
  const tone: Tone =
    now === before ? 'muted' : now > before === isOfUnpaid(column) ? 'bad' : 'good';
  const facts: TileProps['facts'] = [['Year earlier', figure(before)]];
  if (comparison.soFar.range.to < range.to) facts.unshift(['So far', figure(now)]);
  return <Tile {...tile} tag={change && <Tag label={change} tone={tone} />} facts={facts} />;
}

function CollectedTile({ table: { comparison }, onOpen }: Props) {
  if (!comparison) return null;
  const { soFar, yearEarlier } = comparison;
  const [now, before] = [soFar, yearEarlier].map(({ figures }) => collectedPercent(figures));
  return (
    <Tile
      label="Renewal premium collected"
      value={now === null ? 'None due' : `${now}%`}
      facts={[
        ['Not in yet', formatMoney(soFar.figures.unpaidRenewalPremium)],
        ['Year earlier', before === null ? 'None due' : `${before}%`],
      ]}
      onPress={() => onOpen('unpaidRenewalPremium', soFar.range)}
    />
  );
}

/** Every total, on one line that scrolls sideways so that the table keeps the screen. */
export function TotalTiles(props: Props) {
  const { comparison } = props.table;
  return (
    <View className="pb-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-1.5 pt-1">
        <CollectedTile {...props} />
        {COLUMNS.map((column) => (
          <ColumnTile key={column} column={column} {...props} />
        ))}
      </ScrollView>
      <Txt kind="small" colour="muted" className="px-4">
        {comparison
          ? `Year earlier: ${formatRange(comparison.yearEarlier.range)}`
          : 'These dates have not begun, so there is nothing to compare.'}
      </Txt>
    </View>
  );
}
