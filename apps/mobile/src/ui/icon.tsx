import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from './theme';
import type { ColorName } from './tokens';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  filled?: boolean;
}

/** Always decoration: the control or text beside it carries the name. */
export function Icon({ glyph: Shape, size = 20, color = 'ink', filled }: Props): ReactNode {
  const ink = useColors()[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
}
