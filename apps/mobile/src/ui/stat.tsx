import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Surface } from './surface';
import { Text } from './text';

interface Props {
  label: string;
  value: string | number;
  unit?: string;
}

export function Stat({ label, value, unit = '' }: Props): ReactNode {
  return (
    <Surface
      tone="deep"
      padding={12}
      accessible
      role="group"
      aria-label={`${label}: ${value}${unit}`}
      style={styles.tile}
    >
      <Text variant="stat">
        {value}
        <Text variant="strong">{unit}</Text>
      </Text>
      <Text variant="small" color="muted">
        {label}
      </Text>
    </Surface>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
