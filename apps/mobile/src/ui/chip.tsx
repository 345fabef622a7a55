import type { Category } from '@coach/core/catalogue/terms';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORY_LOOK } from './category';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: Glyph;
  category?: Category;
  /** A button that opens a Sheet, where other chips are checkboxes. */
  opensSheet?: boolean;
}

const PLAIN = { tint: 'fill', ink: 'ink' } as const;
const SELECTED = { tint: 'primary', ink: 'onPrimary' } as const;

export function Chip({
  label,
  selected = false,
  icon,
  category,
  opensSheet,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const { tint, ink } = selected ? SELECTED : category ? CATEGORY_LOOK[category] : PLAIN;
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      {...(!opensSheet && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.chip, category && styles.category, { backgroundColor: colors[tint] }, style]}
      {...rest}
    >
      {glyph && <Icon glyph={glyph} size={16} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
      {opensSheet && <Icon glyph={ChevronDown} size={16} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.panel,
  },
  // The four share out a phone's width, so that a tick takes its room from them and starts no new line.
  category: { flexGrow: 1, paddingHorizontal: 6 },
  label: { flexShrink: 1 },
});
