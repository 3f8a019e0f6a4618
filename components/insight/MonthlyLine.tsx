import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { usePalette } from '@/hooks/usePalette';
import { axisStep, type PlotPoint } from '@/rules/insight/plot';
import { formatInUnit, unitFor } from '@/rules/insight/wording';
import type { Month } from '@/types/policy-types';
import { formatMonth } from '@/utils/format';
import { Txt } from '../kit';

const SECTIONS = 5;
const HEIGHT = 220;
/** The padding of the page and of the panel, on both sides. */
const MARGINS = 64;
const AXIS_WIDTH = 56;
const LABEL_WIDTH = 36;
const MOST_DOTS = 24;

interface Props {
  name: string;
  points: PlotPoint[];
  /** The index of the point to mark. */
  chosen: number;
  onChoose(index: number): void;
}

/**
 * The whole range in the screen's width. Months are named from the last, as many as have room, and
 * one that is not whole is a dot off the line.
 */
export function MonthlyLine({ name, points, chosen, onChoose }: Props) {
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
      <View>
        <LineChart
          data={points.map(({ month, value }, index) => ({
            value: value / step,
            labelComponent: () =>
              (points.length - 1 - index) % namedEvery === 0 && monthLabel(month),
          }))}
          startIndex={Math.max(
            0,
            points.findIndex(({ isWhole }) => isWhole)
          )}
          endIndex={Math.max(
            0,
            points.findLastIndex(({ isWhole }) => isWhole)
          )}
          data2={points.map(({ value, isWhole }, index) => ({
            value: value / step,
            hideDataPoint: isWhole && index !== chosen,
            dataPointColor: isWhole ? palette.brand : palette.warn,
            dataPointRadius: index === chosen ? 6 : 3,
          }))}
          color1={palette.accent}
          color2="transparent"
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
          dataPointsColor={palette.brand}
          hideDataPoints1={points.length > MOST_DOTS}
        />
        <View
          testID="plot-area"
          className="absolute inset-y-0 right-0"
          style={{ left: AXIS_WIDTH }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) => {
            const index = Math.round((nativeEvent.locationX - LABEL_WIDTH / 2) / spacing);
            onChoose(Math.min(Math.max(index, 0), points.length - 1));
          }}
        />
      </View>
    </View>
  );
}
