import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';

import {spacing, useTheme} from '../theme';
import {Row, Stack} from './Layout';
import {Text} from './Text';
import {listAxisTicks} from '../utils/chartAxis';

const AXIS_LABEL_WIDTH = 56;
// A shorter negative bar fits in the gap above the labels, and needs no axis below zero.
const MIN_NEGATIVE_AXIS_RATIO = 0.03;
const PALETTES = {
  surface: {current: 'chartBar', previous: 'chartComparison', text: 'textMuted'},
  fill: {current: 'onFill', previous: 'onFillFaint', text: 'onFill'},
};

function calculateExtent(points) {
  const values = points.flatMap(point => [Number(point.value), Number(point.previousValue)]);
  const [min, max] = [Math.min(0, ...values), Math.max(1, ...values)];
  return {min: -min / max < MIN_NEGATIVE_AXIS_RATIO ? 0 : min, max};
}

/** A negative `value` extends downward from the zero line. */
function Bar({value, axis: {min, max}, color}) {
  const {colors} = useTheme();
  const toPercent = length => `${(100 * Math.abs(length)) / (max - min)}%`;
  const anchor = Number(value) < 0 ? {top: toPercent(max)} : {bottom: toPercent(min)};
  return <View style={[styles.bar, anchor, {height: toPercent(value), backgroundColor: colors[color]}]} />;
}

function LegendEntry({text, swatchColor, textColor}) {
  const {colors} = useTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, {backgroundColor: colors[swatchColor]}]} />
      <Text variant="axis" color={textColor}>
        {text}
      </Text>
    </Row>
  );
}

/**
 * Bars of a period in front of those of the period before. Pressing a bar shows its values in the legend.
 * Without `previousSeriesName` there is one series.
 * @param {object} props
 * @param {{name: string, axisLabel: string, value: string, previousValue: string}[]} props.points
 * @param {'surface' | 'fill'} props.background On 'fill', the chart is compact and has no value axis.
 */
export function ComparisonChart({
  points,
  seriesName,
  previousSeriesName,
  summary,
  formatValue,
  formatAxisValue,
  background = 'surface',
  maxAxisLabels = background === 'surface' ? 12 : 4,
  height,
}) {
  const {colors} = useTheme();
  const [selectedName, setSelectedName] = useState(null);
  const palette = PALETTES[background];
  const hasValueAxis = background === 'surface';
  const extent = calculateExtent(points);
  const ticks = listAxisTicks(extent);
  const axis = hasValueAxis ? {min: ticks.at(-1), max: ticks[0]} : extent;
  const gridLineTops = ticks.slice(1).map((_, index) => (index * height) / (ticks.length - 1));
  const labelInterval = points.length <= 7 && !hasValueAxis ? 1 : Math.ceil(points.length / maxAxisLabels);
  const selectedPoint = points.find(point => point.name === selectedName);
  const series = [
    {name: seriesName, key: 'value', color: palette.current},
    {name: previousSeriesName, key: 'previousValue', color: palette.previous},
  ].filter(({name}) => name);
  const describeSeries = (name, value) => (value === undefined ? name : `${name} ${formatValue(value)}`);

  return (
    <Stack gap={hasValueAxis ? 'md' : 'sm'} role="group" aria-label={summary}>
      <Row gap="sm" align="flex-start">
        {hasValueAxis && (
          <Stack
            aria-hidden
            align="flex-end"
            justify="space-between"
            style={[styles.valueAxis, {height: height + 16}]}>
            {ticks.map(tick => (
              <Text key={tick} variant="axis" allowFontScaling={false}>
                {formatAxisValue(tick)}
              </Text>
            ))}
          </Stack>
        )}
        <Row flex={1} align="flex-start">
          {hasValueAxis &&
            gridLineTops.map(top => (
              <View key={top} style={[styles.gridLine, {top, backgroundColor: colors.border}]} />
            ))}
          {points.map((point, index) => (
            <Pressable
              key={point.name}
              role="button"
              tabIndex={-1}
              aria-label={`${point.name}: ${series.map(({name, key}) => describeSeries(name, point[key])).join(', ')}`}
              onPress={() => setSelectedName(point.name)}
              onHoverIn={() => setSelectedName(point.name)}
              onHoverOut={() => setSelectedName(null)}
              style={styles.column}>
              <View
                style={[styles.bars, {height}, selectedPoint && point !== selectedPoint && styles.dimmed]}>
                <Bar value={point.previousValue} axis={axis} color={palette.previous} />
                {Number(point.value) !== 0 && <Bar value={point.value} axis={axis} color={palette.current} />}
              </View>
              <Text
                variant="axis"
                color={palette.text}
                align="center"
                allowFontScaling={false}
                style={styles.axisLabel}>
                {index % labelInterval === 0 ? point.axisLabel : ' '}
              </Text>
            </Pressable>
          ))}
        </Row>
      </Row>
      <Row canWrap justify={hasValueAxis ? 'center' : 'flex-start'} style={styles.legend}>
        {selectedPoint && (
          <Text variant="badge" color={palette.text}>
            {selectedPoint.name}
          </Text>
        )}
        {series.map(({name, key, color}) => (
          <LegendEntry
            key={key}
            text={describeSeries(name, selectedPoint?.[key])}
            swatchColor={color}
            textColor={palette.text}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  valueAxis: {marginTop: -8},
  gridLine: {position: 'absolute', left: 0, right: 0, height: 1},
  column: {flex: 1, minWidth: 0, alignItems: 'center', gap: 6},
  bars: {width: '76%', maxWidth: 64},
  bar: {position: 'absolute', left: 0, right: 0, minHeight: 3, borderRadius: 6},
  dimmed: {opacity: 0.55},
  axisLabel: {width: AXIS_LABEL_WIDTH, pointerEvents: 'none'},
  legend: {columnGap: spacing.md},
  swatch: {width: 8, height: 8, borderRadius: 2},
});
