import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { usePalette } from '@/hooks/usePalette';
import { axisStep } from '@/rules/insight/plot';
import { formatInUnit, unitFor } from '@/rules/insight/wording';
import type { Month, Paise } from '@/types/policy-types';
import { formatMonth } from '@/utils/format';
import { Txt } from '../kit';

const SECTIONS = 5;
const HEIGHT = 220;
/** The padding of the page and of the panel, on both sides. */
const MARGINS = 64;
const AXIS_WIDTH = 56;
const LABEL_WIDTH = 36;
const MOST_DOTS = 24;

/** The whole range in the screen's width, with as many months named as have room. */
export function MonthlyLine({
  name,
  points,
}: {
  name: string;
  points: { month: Month; value: Paise }[];
}) {
  const palette = usePalette();
  const width = useWindowDimensions().width - MARGINS - AXIS_WIDTH;
  const spacing = (width - LABEL_WIDTH) / (points.length - 1);
  const needed = Math.ceil(LABEL_WIDTH / spacing);
  const namedEvery = needed > 6 ? Math.ceil(needed / 12) * 12 : needed;
  const largest = Math.max(...points.map(({ value }) => value));
  const step = axisStep(largest, SECTIONS);
  const sections = Math.ceil(largest / step);
  const unit = unitFor(step * sections);
  const axisText = {
    color: palette.muted,
    fontSize: 12,
    width: AXIS_WIDTH - 4,
    textAlign: 'right' as const,
  };
  const monthLabel = (month: Month) => (
    <Txt
      kind="small"
      colour="muted"
      allowFontScaling={false}
      className="text-center"
      style={{ width: LABEL_WIDTH, marginLeft: (spacing - LABEL_WIDTH) / 2 }}>
      {formatMonth(month).replace(' ', '\n')}
    </Txt>
  );
  return (
    <View role="img" accessible aria-label={`Line chart of ${name} by month`}>
      <Txt kind="label" colour="muted">
        {unit.name}
      </Txt>
      <LineChart
        data={points.map(({ month, value }, index) => ({
          value: value / step,
          labelComponent: () => index % namedEvery === 0 && monthLabel(month),
        }))}
        width={width}
        height={HEIGHT}
        spacing={spacing}
        initialSpacing={LABEL_WIDTH / 2}
        endSpacing={0}
        disableScroll
        maxValue={sections}
        noOfSections={sections}
        yAxisLabelTexts={Array.from({ length: sections + 1 }, (_, index) =>
          formatInUnit(index * step, unit).replace(/\.00$/, '')
        )}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={axisText}
        yAxisThickness={0}
        xAxisTextNumberOfLines={2}
        xAxisColor={palette.muted}
        rulesType="solid"
        rulesColor={palette.line}
        color={palette.accent}
        dataPointsColor={palette.brand}
        hideDataPoints={points.length > MOST_DOTS}
      />
    </View>
  );
}
