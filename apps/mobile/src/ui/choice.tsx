import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { useLayout } from './layout';
import { Stack } from './stack';
import { Text } from './text';
import { GroundContext, useColors } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './touchable';

interface Props {
  title: string;
  /** With a description the card is large and its title is set in the display face. */
  description?: string;
  kind?: 'radio' | 'checkbox';
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
}

export function Choice({ title, description, kind = 'radio', leading, selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const { largeText } = useLayout();
  const large = description !== undefined;
  const card = selected
    ? { backgroundColor: colors.deep, borderColor: colors.deep }
    : { backgroundColor: colors.card, borderColor: colors.line };
  const mark = selected
    ? { backgroundColor: colors.accent }
    : { borderWidth: 1, borderColor: colors.outline };
  return (
    <Touchable
      role={kind}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, large && styles.large, card]}
    >
      <GroundContext value={selected ? 'deep' : 'page'}>
        {!largeText && leading}
        <Stack grow>
          <Text variant={large ? 'title' : 'strong'}>{title}</Text>
          {large && (
            <Text variant="small" color="muted">
              {description}
            </Text>
          )}
        </Stack>
        <View style={[styles.mark, { borderRadius: kind === 'radio' ? RADIUS.pill : RADIUS.badge }, mark]}>
          {selected && <Icon glyph={Check} size={16} color="onAccent" />}
        </View>
      </GroundContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  large: { minHeight: 88, paddingVertical: 16 },
  mark: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center' },
});
