import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme';
import { TYPE, type ColorName, type TypeName } from './tokens';

interface Props extends TextProps {
  variant?: TypeName;
  color?: ColorName;
  centered?: boolean;
  /** Takes the free width of its line, and wraps within it. */
  grow?: boolean;
  /** Announces it as a heading of this level. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  grow,
  level,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      allowFontScaling={variant !== 'timer' && variant !== 'count'}
      style={[
        faces[variant],
        { color: colors[color] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}

const faces = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centered: { textAlign: 'center' }, grow: { flex: 1 } });
