import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '@/components/common';
import { Circle, G, Line, Polyline, Svg, SvgText } from '@/components/common/shapes';
import { space, typeScale, useAppTheme } from '@/theme';
import { axisTicks } from './axis';

interface Props {
  title: string;
  /** What the values are. */
  measure: string;
  /** From left to right; at least one. */
  points: { label: string; value: number }[];
  formatValue: (value: number) => string;
}

const HEIGHT = 170;
const INSET = { top: 20, bottom: 26, left: 40 };
const LABEL_WIDTH = 52;
const MOST_DOTS = 30;

/** A line chart. A screen reader hears its figures in place of the drawing. */
export function Chart({ title, measure, points, formatValue }: Props): ReactElement {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const ticks = axisTicks(points.map(({ value }) => value));
  const [low, high] = [ticks[0], ticks[ticks.length - 1]];
  const plotWidth = width - INSET.left - LABEL_WIDTH;
  const last = points.length - 1;
  const xOf = (i: number): number => INSET.left + LABEL_WIDTH / 2 + plotWidth * (last ? i / last : 0.5);
  const yOf = (value: number): number =>
    INSET.top + ((high - value) / (high - low)) * (HEIGHT - INSET.top - INSET.bottom);
  const labelEvery = Math.max(1, Math.ceil((last * LABEL_WIDTH) / plotWidth));
  const { fontFamily, fontSize } = typeScale.caption;
  const quiet = { fontFamily, fontSize, fill: colors.onSurfaceVariant };
  const figures = points.map(({ label, value }) => `${label}: ${formatValue(value)}`).join(', ');

  return (
    <Card>
      <Text variant="strong" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="detail">{measure}</Text>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${figures}`}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        style={styles.plot}
      >
        {plotWidth > 0 && (
          <Svg aria-hidden width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line
                  x1={INSET.left}
                  x2={width}
                  y1={yOf(tick)}
                  y2={yOf(tick)}
                  stroke={tick === 0 ? colors.outline : colors.divider}
                />
                <SvgText {...quiet} x={INSET.left - space.sm} y={yOf(tick) + 4} textAnchor="end">
                  {formatValue(tick)}
                </SvgText>
              </G>
            ))}
            <Polyline
              points={points.map(({ value }, i) => `${xOf(i)},${yOf(value)}`).join(' ')}
              fill="none"
              stroke={colors.fairway}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map(({ label, value }, i) => {
              const labelled = (last - i) % labelEvery === 0;
              if (!labelled && points.length > MOST_DOTS) return null;
              return (
                <G key={i}>
                  <Circle cx={xOf(i)} cy={yOf(value)} r={4} fill={colors.fairway} />
                  {labelled && (
                    <SvgText {...quiet} x={xOf(i)} y={HEIGHT - 4} textAnchor="middle">
                      {label}
                    </SvgText>
                  )}
                </G>
              );
            })}
            <SvgText
              {...quiet}
              fill={colors.onSurface}
              fontWeight="700"
              x={xOf(last)}
              y={yOf(points[last].value) - 9}
              textAnchor="middle"
            >
              {formatValue(points[last].value)}
            </SvgText>
          </Svg>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
