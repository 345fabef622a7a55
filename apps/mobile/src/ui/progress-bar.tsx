import { clamp } from '@coach/core/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';
import { RADIUS } from './tokens';

interface Props {
  /** Without a label the bar is a picture inside some other control. */
  label?: string;
  /** How many segments are full, fractions included. */
  value: number;
  segments?: number;
}

export function ProgressBar({ label, value, segments = 1 }: Props): ReactNode {
  const colors = useColors();
  const percent = Math.round(clamp(value / segments, 0, 1) * 100);
  return (
    <View
      {...(label !== undefined && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      })}
      style={[styles.bar, { gap: segments > 16 ? 2 : 4 }]}
    >
      {Array.from({ length: segments }, (_, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: colors.track }]}>
          <View
            style={{ flex: 1, width: `${clamp(value - index, 0, 1) * 100}%`, backgroundColor: colors.brand }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  segment: { flex: 1, height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
});
