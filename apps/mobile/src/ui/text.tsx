import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TextZoomContext, zoomed } from './text-zoom';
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

/** Large faces grow less than small ones, as the phones' own titles do, so that a word still fits its line. */
const MOST_GROWTH: Partial<Record<TypeName, number>> = {
  timer: 1,
  count: 1,
  move: 1.25,
  display: 1.4,
  title: 1.5,
  stat: 1.5,
  cue: 1.5,
};

export function Text({
  variant = 'body',
  color = 'ink',
  centered,
  grow,
  level,
  maxFontSizeMultiplier = MOST_GROWTH[variant],
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const zoom = Math.min(use(TextZoomContext), maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={zoomed(
        [faces[variant], { color: colors[color] }, centered && styles.centered, grow && styles.grow, style],
        zoom,
      )}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}

const faces = StyleSheet.create(TYPE);
const styles = StyleSheet.create({ centered: { textAlign: 'center' }, grow: { flex: 1 } });
