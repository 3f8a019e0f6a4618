import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { RENEWAL_NOTE } from '@/constants/insight-labels';
import { missingSumNote } from '@/rules/insight/wording';
import type { InsightTable } from '@/types/insight-types';
import { Txt } from '../kit';
import { MonthTable } from './MonthTable';
import type { OpenFigure } from './TableRows';
import { TotalTiles } from './TotalTiles';

/** On a screen shorter than this, the footnote scrolls away with the tiles to leave room for rows. */
const ROOMY_HEIGHT = 640;

function Footnote({ table, onOpen }: { table: InsightTable; onOpen: OpenFigure }) {
  const canList = table.totals.withoutSumAssured > 0;
  const words = (
    <Txt kind="small" colour="muted" className="px-4 py-2">
      {`${RENEWAL_NOTE} `}
      <Txt kind={canList ? 'label' : 'small'} colour={canList ? 'brand' : 'muted'}>
        {missingSumNote(table)}
      </Txt>
    </Txt>
  );
  if (!canList) return words;
  return (
    <Pressable
      role="button"
      onPress={() => onOpen('withoutSumAssured', table.range)}
      className="min-h-11 active:opacity-60">
      {words}
    </Pressable>
  );
}

export const InsightBody = memo(function InsightBody({ table }: { table: InsightTable }) {
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const { filter } = table;
  const open = useCallback<OpenFigure>(
    (measure, range) => navigation.navigate('InsightFigure', { measure, range, filter }),
    [navigation, filter]
  );
  const isRoomy = height / fontScale >= ROOMY_HEIGHT;
  const footnote = <Footnote table={table} onOpen={open} />;
  return (
    <View className="flex-1">
      <MonthTable table={table} onOpen={open}>
        <TotalTiles table={table} onOpen={open} />
        {!isRoomy && footnote}
      </MonthTable>
      {isRoomy && footnote}
    </View>
  );
});
