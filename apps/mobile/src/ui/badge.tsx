import type { Category } from '@coach/core/catalogue/terms';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOK } from './category';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { TONES, type Tone } from './tones';

interface Props {
  label: string;
  icon: Glyph;
  tone: Tone;
}

export function Badge({ label, icon, tone }: Props): ReactNode {
  const colors = useColors();
  const { tint, ink } = TONES[tone];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[tint], borderColor: colors[tone === 'line' ? 'track' : tint] },
      ]}
    >
      <Icon glyph={icon} size={14} color={ink} />
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function CategoryBadge({ category }: { category: Category }): ReactNode {
  const { label, icon } = CATEGORY_LOOK[category];
  return <Badge label={label} icon={icon} tone={category} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
});
