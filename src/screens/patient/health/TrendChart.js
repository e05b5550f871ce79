import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { spacing } from '../../../styles/metrics';
import { typography } from '../../../styles/typography';
import useTheme from '../../../styles/useTheme';
import { buildAxisTicks } from '../../../utils/chartAxis';
import { formatDay } from '../../../utils/dates';
import { describeRecord } from '../../../utils/healthRecords';
import {
  ENTRY_KINDS,
  formatDecimal,
  parseMeasurement,
} from '../../../utils/measurements';

const HEIGHT = 132;
const AXIS_WIDTH = 34;
// Keeps the outermost points and tick labels inside the canvas.
const INSET = 8;
const SERIES_COLORS = ['primaryText', 'info'];

/** Plots at least two `entries` of a numeric `kind`, oldest first, on a time axis. */
const TrendChart = ({ kind, entries }) => {
  const { t } = useTranslation('health');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { components } = ENTRY_KINDS[kind];
  const [firstEntry, lastEntry] = [entries[0], entries.at(-1)];
  const ticks = buildAxisTicks(
    entries.flatMap(entry => parseMeasurement(entry.value)),
  );

  const getElapsedMs = entry =>
    Date.parse(entry.recordedAt) - Date.parse(firstEntry.recordedAt);
  const getX = entry =>
    AXIS_WIDTH +
    INSET +
    (getElapsedMs(entry) / Math.max(1, getElapsedMs(lastEntry))) *
      (width - AXIS_WIDTH - 2 * INSET);
  const getY = value =>
    INSET +
    ((ticks[0] - value) / (ticks[0] - ticks.at(-1))) * (HEIGHT - 2 * INSET);
  const series = components.map(({ name }, index) => ({
    name,
    color: SERIES_COLORS[index],
    points: entries.map(entry => [
      getX(entry),
      getY(parseMeasurement(entry.value)[index]),
    ]),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.summary', {
        firstValue: describeRecord(firstEntry).title,
        firstDay: formatDay(firstEntry.recordedAt),
        lastValue: describeRecord(lastEntry).title,
        lastDay: formatDay(lastEntry.recordedAt),
      })}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map(tick => (
          <G key={tick} transform={`translate(0 ${getY(tick)})`}>
            <Line x1={AXIS_WIDTH} x2={width} stroke={colors.border} />
            <Text
              dy={4}
              fill={colors.textMuted}
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
            >
              {formatDecimal(tick)}
            </Text>
          </G>
        ))}
        {series.map(({ name, color, points }) => (
          <G key={name} stroke={colors[color]} strokeWidth={2}>
            <Polyline
              points={points.join(' ')}
              fill="none"
              strokeLinejoin="round"
            />
            {points.map(([x, y], index) => (
              <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.surface} />
            ))}
          </G>
        ))}
      </Svg>
      <View style={styles.dates}>
        {[firstEntry, lastEntry].map(({ id, recordedAt }) => (
          <AppText key={id} variant="caption" color="textMuted">
            {formatDay(recordedAt)}
          </AppText>
        ))}
      </View>
      {series.length > 1 && (
        <View style={styles.legend}>
          {series.map(({ name, color }) => (
            <View key={name} style={styles.legendItem}>
              <Icon name="circle" size={8} color={color} />
              <AppText variant="caption" color="textMuted">
                {t(`kinds.${name}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: AXIS_WIDTH,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

export default TrendChart;
