import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import type { Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap, align, justify, grow, style, ...rest }: Props): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...rest}
    />
  );
}

/** Children side by side. */
export function Inline({ align = 'center', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return <Stack align={align} style={[styles.inline, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
