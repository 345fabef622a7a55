import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

interface Props {
  /** What she is waiting for. */
  label: string;
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ label, size = 'large', color = 'brand' }: Props): ReactNode {
  return <ActivityIndicator aria-label={label} size={size} color={useColors()[color]} />;
}
