import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { PLOT_HEIGHT, type Plot, type Point } from './plot';

/** The drawing reaches this far past the plot, so that a dot on its edge is whole. */
const BLEED = 6;

interface Props {
  plot: Plot;
  points: Point[];
  /** The index of this week, whose dot is hollow. */
  now: number;
  ink: string;
  /** Stands this week's dot on a dashed line. */
  stemmed: boolean;
}

/** LineChart.Dot finds its place on the line, so it cannot mark a lone point or one that stands apart. */
export function Dots({ plot, points, now, ink, stemmed }: Props): ReactNode {
  const { card } = useColors();
  const { x, y } = plot;
  const current = points.find(({ index }) => index === now);
  const radius = Math.min(3.5, (x(1) - x(0)) / 3);
  return (
    <Svg width={plot.width + BLEED} height={PLOT_HEIGHT + BLEED} style={styles.drawing}>
      {points
        .filter((point) => point !== current)
        .map(({ index, value }) => (
          <Circle key={index} cx={x(index)} cy={y(value)} r={radius} fill={ink} />
        ))}
      {current && stemmed && (
        <Line
          x1={x(now)}
          x2={x(now)}
          y1={PLOT_HEIGHT}
          y2={y(current.value)}
          stroke={ink}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      )}
      {current && (
        <Circle cx={x(now)} cy={y(current.value)} r={4.5} fill={card} stroke={ink} strokeWidth={2} />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
