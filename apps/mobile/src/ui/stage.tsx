import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GroundContext, useColors } from './theme';
import { RADIUS, type RadiusName } from './tokens';

interface Props extends ViewProps {
  /** Makes it a square thumbnail. */
  size?: 44 | 56 | 64;
  radius?: RadiusName;
  /** Stills are shaded on a dark page; video is shown as it is. */
  video?: boolean;
}

/** The pale ground behind the coach. Whatever stands on it takes the light colours. */
export function Stage({ size, radius = size && 'field', video, style, children, ...rest }: Props): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.stage,
        { backgroundColor: colors.stage, borderRadius: radius && RADIUS[radius], width: size, height: size },
        style,
      ]}
      {...rest}
    >
      <GroundContext value="stage">{children}</GroundContext>
      {!video && (
        <View style={[StyleSheet.absoluteFill, styles.shade, { backgroundColor: colors.stageShade }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stage: { overflow: 'hidden' }, shade: { pointerEvents: 'none' } });
