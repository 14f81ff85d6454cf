import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { radii, typography } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { getChartAxis } from '../../utils/getChartAxis';
import { Text } from './Text';

const PLOT_HEIGHT = 96;
const CHART_HEIGHT = 132;
const Y_AXIS_WIDTH = 40;
const EDGE_SPACING = 16;
const MARKER_SIZE = 10;
const LABEL_WIDTH = 56;
const MAX_MARKER_COUNT = 16;
const LABEL_CHARACTER_WIDTH = 8;

export interface TrendPoint {
  label: string;
  value: number;
  /** Draws the point's marker in the error colour. */
  isFlagged?: boolean;
}

interface TrendChartProps {
  /** At least two, drawn at equal intervals. */
  points: TrendPoint[];
  /** What the chart shows, for screen readers. */
  summary: string;
  formatValue: (value: number) => string;
  startsAtZero?: boolean;
}

export function TrendChart({ points, summary, formatValue, startsAtZero = false }: TrendChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const values = points.map((point) => point.value);
  const axis = getChartAxis(startsAtZero ? [0, ...values] : values);
  const plotWidth = width - Y_AXIS_WIDTH;
  const pointSpacing = (plotWidth - 2 * EDGE_SPACING) / Math.max(1, points.length - 1);
  const longestLabelLength = Math.max(...points.map((point) => point.label.length));
  const labelInterval = Math.ceil(((longestLabelLength + 1) * LABEL_CHARACTER_WIDTH) / pointSpacing);

  function renderMarker({ isFlagged }: TrendPoint) {
    const markerColors = isFlagged
      ? { borderColor: colors.error, backgroundColor: colors.error }
      : { borderColor: colors.primary, backgroundColor: colors.card };
    return <View style={[styles.marker, markerColors]} />;
  }

  // The library clips a label to the spacing between two points, so the labels are positioned here.
  function renderLabel(point: TrendPoint, index: number) {
    if ((points.length - 1 - index) % labelInterval !== 0) return null;
    const left = Y_AXIS_WIDTH + EDGE_SPACING + index * pointSpacing - LABEL_WIDTH / 2;
    return (
      <Text
        key={index}
        variant="caption"
        color="textMuted"
        allowFontScaling={false}
        style={[styles.label, { left }]}
      >
        {point.label}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <LineChart
            data={points.map((point) => ({
              value: point.value - axis.minimum,
              customDataPoint: () => renderMarker(point),
            }))}
            width={plotWidth}
            height={PLOT_HEIGHT}
            spacing={pointSpacing}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            disableScroll
            maxValue={axis.step * axis.sectionCount}
            noOfSections={axis.sectionCount}
            yAxisLabelTexts={Array.from({ length: axis.sectionCount + 1 }, (_, index) =>
              formatValue(axis.minimum + index * axis.step),
            )}
            yAxisLabelWidth={Y_AXIS_WIDTH}
            yAxisTextStyle={{ fontSize: typography.caption.fontSize, color: colors.textMuted }}
            yAxisLabelContainerStyle={styles.axisLabel}
            yAxisThickness={0}
            xAxisColor={colors.divider}
            rulesType="solid"
            rulesColor={colors.divider}
            color={colors.primary}
            thickness={2.5}
            areaChart
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.28}
            endOpacity={0}
            hideDataPoints={points.length > MAX_MARKER_COUNT}
            dataPointsWidth={MARKER_SIZE}
            dataPointsHeight={MARKER_SIZE}
            overflowBottom={MARKER_SIZE}
          />
          {points.map(renderLabel)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
  axisLabel: { justifyContent: 'flex-start' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: radii.round },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH, textAlign: 'center' },
});
