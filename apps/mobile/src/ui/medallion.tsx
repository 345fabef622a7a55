import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { TONES, type Tone } from './tones';

interface Props {
  /** An icon, or a name whose initial is shown. */
  of: Glyph | string;
  tone?: Tone;
  size?: number;
}

/** A tinted circle: an avatar, or the picture of a choice or an empty state. */
export function Medallion({ of, tone = 'brand', size = 48 }: Props): ReactNode {
  const { tint, ink } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.medallion, { width: size, height: size, backgroundColor: useColors()[tint] }]}
    >
      {typeof of === 'string' ? (
        <Text variant="strong" color={ink} maxFontSizeMultiplier={1}>
          {[...of][0]?.toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={of} size={size / 2} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  medallion: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
