import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useLayout } from './layout';
import { useColors } from './theme';

const SIZE = 76;
const STROKE = 7;
const CENTRE = SIZE / 2;
const RADIUS = CENTRE - STROKE / 2;
const GAP = STROKE + 4;
const AROUND = 2 * Math.PI * RADIUS;

interface Props {
  label: string;
  value: number;
  segments: number;
  /** Shown in the middle. */
  children?: ReactNode;
}

export function ProgressRing({ label, value, segments, children }: Props): ReactNode {
  const colors = useColors();
  const size = SIZE * Math.max(1, useLayout().fontScale);
  const count = Math.max(1, segments);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={value}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg viewBox={`0 0 ${SIZE} ${SIZE}`} width={size} height={size} style={StyleSheet.absoluteFill}>
        {Array.from({ length: count }, (_, index) => (
          <Circle
            key={index}
            cx={CENTRE}
            cy={CENTRE}
            r={RADIUS}
            fill="none"
            stroke={index < value ? colors.brand : colors.track}
            strokeWidth={STROKE}
            strokeLinecap="round"
            strokeDasharray={[AROUND / count - GAP, AROUND]}
            transform={`rotate(${(index / count + GAP / 2 / AROUND) * 360 - 90} ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
