import { weekLabels } from '@coach/core/progress/axes';
import type { Week } from '@coach/core/progress/weeks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import type { Plot } from './plot';

/** At normal text size. */
const LABEL = { height: 16, valueWidth: 28, weekWidth: 44 };

interface TickProps {
  plot: Plot;
  ticks: number[];
}

export function Grid({ plot, ticks }: TickProps): ReactNode {
  const { line, outline } = useColors();
  return ticks.map((tick, index) => (
    <View
      key={tick}
      style={[styles.rule, { top: plot.y(tick) - 0.5, backgroundColor: index === 0 ? outline : line }]}
    />
  ));
}

export function ValueAxis({ plot, ticks }: TickProps): ReactNode {
  const { fontScale } = useLayout();
  return (
    <View style={{ width: LABEL.valueWidth * fontScale }}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="axis"
          color="muted"
          style={[styles.value, { top: plot.y(tick) - (LABEL.height * fontScale) / 2 }]}
        >
          {tick}
        </Text>
      ))}
    </View>
  );
}

export function WeekAxis({ plot, weeks }: { plot: Plot; weeks: Week[] }): ReactNode {
  const { fontScale } = useLayout();
  const width = LABEL.weekWidth * fontScale;
  const starts = weeks.map(({ start }) => start);
  return (
    <View style={{ height: LABEL.height * fontScale }}>
      {weekLabels(starts, Math.floor(plot.width / width)).map(({ index, text }) => (
        <Text
          key={index}
          variant="axis"
          color="muted"
          centered
          style={[styles.week, { width, left: plot.x(index) - width / 2 }]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  value: { position: 'absolute', left: -8, right: 0, textAlign: 'right' },
  week: { position: 'absolute' },
});
