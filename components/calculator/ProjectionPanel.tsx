import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ON_SCREEN } from '@/rules/calculator/quote-wording';
import type { ProjectedYear } from '@/types/quote-types';
import { formatMoney } from '@/utils/format';
import { Panel, Txt } from '../kit';

/** About the width of a character of a figure, so that every row gives its amounts equal room. */
const CHARACTER_WIDTH = { body: 8, small: 6.8 };

export function ProjectionPanel({
  title,
  projection,
}: {
  title: string;
  projection: ProjectedYear[];
}) {
  const { fontScale } = useWindowDimensions();
  const longest = formatMoney(projection.at(-1)?.surrender ?? 0).length;
  const kind = longest > 13 ? 'small' : 'body';
  const width = longest * CHARACTER_WIDTH[kind] * fontScale;
  const rows = [
    ['Year', 'Surrender', 'Loan'],
    ...projection.map((row) => [row.year, formatMoney(row.surrender), formatMoney(row.loan)]),
  ];
  return (
    <Panel title={title}>
      <Txt kind="small" colour="muted">
        {ON_SCREEN.say('projectionNote')}
      </Txt>
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={title} className="grow">
          {rows.map((cells, index) => (
            <View key={index} role="row" className="flex-row border-b border-line py-1.5">
              {cells.map((cell, column) => (
                <Txt
                  key={column}
                  role={index === 0 ? 'columnheader' : 'cell'}
                  kind={index === 0 ? 'label' : kind}
                  colour={index === 0 ? 'muted' : 'ink'}
                  isFigure
                  className={column === 0 ? 'min-w-8' : 'grow text-right'}
                  style={column > 0 && { width }}>
                  {cell}
                </Txt>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Panel>
  );
}
