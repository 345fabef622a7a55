import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  secondary: { ground: 'fill', ink: 'ink' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  quiet: { ground: undefined, ink: 'brand' },
} satisfies Record<string, { ground?: ColorName; ink: ColorName }>;
const DISABLED = { ground: 'fill', ink: 'muted' } as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  iconFilled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shown beneath the button while it is disabled. */
  reason?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconFilled,
  busy,
  disabled,
  reason,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const { ground, ink } = disabled ? DISABLED : LOOKS[variant];
  const main = variant === 'primary';
  return (
    <Stack gap={4} style={[styles.frame, style]}>
      <Touchable
        disabled={disabled || busy}
        aria-busy={busy}
        style={[styles.button, main && styles.main, { backgroundColor: ground && colors[ground] }]}
        {...rest}
      >
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
        {!busy && icon && <Icon glyph={icon} color={ink} size={main ? 20 : 18} filled={iconFilled} />}
        <Text variant={main ? 'heading' : 'strong'} color={ink} centered style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabled && reason !== undefined && (
        <Text variant="small" color="muted" centered>
          {reason}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.panel,
  },
  main: { minHeight: 56, paddingHorizontal: 20 },
  label: { flexShrink: 1 },
});
