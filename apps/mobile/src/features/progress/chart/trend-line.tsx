import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMotionLibraries, type MotionLibraries } from '@/ui/motion';
import { PLOT_HEIGHT, type Plot, type Point } from './plot';

/** LineChart leaves this much of its height empty, for cursor labels. */
const RESERVED_HEIGHT = 40;
const STILL_LINE = { isTransitionEnabled: false, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

interface Props {
  plot: Plot;
  /** At least two. */
  points: Point[];
  ink: string;
  shaded: boolean;
}

/** Joins the dots, which stand alone until the chart library has loaded. */
export function TrendLine({ plot, points, ink, shaded }: Props): ReactNode {
  const motion = useMotionLibraries();
  if (!motion) return null;

  const { LineChart, curveLinear } = motion;
  const data = points.map(({ index, value }) => ({ timestamp: index, value }));
  return (
    <LineChart.Provider data={data} xDomain={plot.xDomain} yRange={plot.yRange}>
      <LineChart
        absolute
        width={plot.width}
        height={PLOT_HEIGHT + RESERVED_HEIGHT}
        yGutter={0}
        shape={curveLinear}
        // In a browser it also lays out an empty drawing 300 points wide.
        style={{ width: plot.width, overflow: 'hidden' }}
      >
        {shaded && <Shade motion={motion} ink={ink} />}
        <LineChart.Path
          color={ink}
          width={2.5}
          showInactivePath={false}
          animationDuration={0}
          pathProps={STILL_LINE}
        />
      </LineChart>
    </LineChart.Provider>
  );
}

/** LineChart.Gradient is cut off at 300 points in a browser. */
function Shade({ motion, ink }: { motion: MotionLibraries; ink: string }): ReactNode {
  const { area, width } = use(motion.LineChartDimensionsContext);
  return (
    <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <Path d={area} fill={ink} opacity={0.1} />
    </Svg>
  );
}
