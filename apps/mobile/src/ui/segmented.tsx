import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useLayout } from './layout';
import { Inline } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, TOUCH_TARGET, type TypeName } from './tokens';
import { Touchable } from './touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A second, smaller line. */
  detail?: string;
  /** Shown while the segment is selected. */
  icon?: Glyph;
}

interface Props<Value> {
  /** The question that the segments answer. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  kind?: 'radio' | 'tab';
  /** Lays the segments out as separate tiles, this many to a row. */
  columns?: number;
  variant?: TypeName;
}

const LARGE_TEXT = 1.3;

export function Segmented<Value extends string | number | boolean>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, kind = 'radio', columns, variant = 'strong' } = props;
  const colors = useColors();
  const { fontScale, cramped, largeText } = useLayout();
  const perRow = Math.ceil((columns ?? options.length) / (fontScale > LARGE_TEXT ? 2 : 1));
  // Just too wide for one more on the row; growing then shares out what is left.
  const flexBasis = `${100 / (perRow + 1)}%` as const;
  const share = largeText ? { minWidth: flexBasis } : { flexBasis };
  return (
    <View
      role={kind === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !columns && [styles.track, { backgroundColor: colors.fill }]]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? 'onPrimary' : 'ink';
        return (
          <Touchable
            key={String(option.value)}
            role={kind}
            {...(kind === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.detail !== undefined && styles.twoLines,
              { ...share, backgroundColor: selected ? colors.primary : colors.fill },
            ]}
          >
            <Inline gap={4}>
              {selected && !cramped && option.icon && <Icon glyph={option.icon} size={16} color={ink} />}
              <Text variant={variant} color={ink} centered style={styles.label}>
                {option.label}
              </Text>
            </Inline>
            {option.detail !== undefined && (
              <Text variant="caption" color={selected ? ink : 'muted'} centered>
                {option.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  track: { padding: 4, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET + 4,
    paddingVertical: 6,
    borderRadius: RADIUS.segment,
  },
  // The first lines stay level when a neighbour's second one wraps.
  twoLines: { justifyContent: 'flex-start' },
  label: { flexShrink: 1 },
});
