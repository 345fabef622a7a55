import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GroundContext, useColors } from './theme';
import { RADIUS, type RadiusName, type Space } from './tokens';

interface Props extends ViewProps {
  /** Deep switches the text and controls inside it to the deep colours. */
  tone?: 'card' | 'fill' | 'deep';
  radius?: RadiusName | 'none';
  padding?: Space;
  gap?: Space;
}

export function Surface({
  tone = 'card',
  radius = 'card',
  padding = 16,
  gap,
  style,
  children,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      // Flattened, or in a browser this inline padding would beat a caller's paddingTop from a style sheet.
      style={StyleSheet.flatten([
        { backgroundColor: colors[tone], borderRadius: radius === 'none' ? 0 : RADIUS[radius], padding, gap },
        tone === 'card' && { borderWidth: 1, borderColor: colors.line },
        style,
      ])}
      {...rest}
    >
      {tone === 'deep' ? <GroundContext value="deep">{children}</GroundContext> : children}
    </View>
  );
}
