import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { typography } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { getChartAxis } from '../../utils/getChartAxis';

const PLOT_HEIGHT = 132;
const CHART_HEIGHT = 168;
const Y_AXIS_WIDTH = 44;
const MAX_COLUMN_WIDTH = 40;
const COLUMN_WIDTH_FRACTION = 0.62;
const COLUMN_RADIUS = 4;

export interface ChartColumn {
  /** Short enough to fit under its column. */
  label: string;
  value: number;
}

interface ColumnChartProps {
  columns: ChartColumn[];
  /** What the chart shows, for screen readers. */
  summary: string;
  formatValue: (value: number) => string;
}

export function ColumnChart({ columns, summary, formatValue }: ColumnChartProps) {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);

  const { step, sectionCount } = getChartAxis([0, ...columns.map((column) => column.value)]);
  const slotWidth = plotWidth / columns.length;
  const columnWidth = Math.min(slotWidth * COLUMN_WIDTH_FRACTION, MAX_COLUMN_WIDTH);
  const labelStyle = { fontSize: typography.caption.fontSize, color: colors.textMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width - Y_AXIS_WIDTH)}
      style={styles.chart}
    >
      {plotWidth > 0 && (
        <BarChart
          data={columns}
          width={plotWidth}
          height={PLOT_HEIGHT}
          barWidth={columnWidth}
          spacing={slotWidth - columnWidth}
          initialSpacing={(slotWidth - columnWidth) / 2}
          endSpacing={0}
          barBorderTopLeftRadius={COLUMN_RADIUS}
          barBorderTopRightRadius={COLUMN_RADIUS}
          frontColor={colors.primary}
          disableScroll
          disablePress
          maxValue={step * sectionCount}
          noOfSections={sectionCount}
          yAxisLabelTexts={Array.from({ length: sectionCount + 1 }, (_, index) => formatValue(index * step))}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisTextStyle={labelStyle}
          xAxisLabelTextStyle={labelStyle}
          yAxisLabelContainerStyle={styles.axisLabel}
          yAxisThickness={0}
          xAxisColor={colors.divider}
          rulesType="solid"
          rulesColor={colors.divider}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
  axisLabel: { justifyContent: 'flex-start' },
});
