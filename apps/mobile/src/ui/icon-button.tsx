import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { GroundContext, useColors } from './theme';
import { RADIUS, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const ICON_SIZES = { 44: 20, 60: 24, 80: 32 };

interface Props extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  size?: keyof typeof ICON_SIZES;
  variant?: 'fill' | 'primary' | 'bare';
  color?: ColorName;
  filled?: boolean;
}

export function IconButton({
  icon,
  label,
  size = 44,
  variant = 'fill',
  color,
  filled,
  style,
  ...rest
}: Props): ReactNode {
  const colors = useColors();
  const quietGround = use(GroundContext) === 'stage' ? colors.card : colors.fill;
  const backgroundColor = { fill: quietGround, primary: colors.primary, bare: undefined }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <Icon
        glyph={icon}
        size={ICON_SIZES[size]}
        color={color ?? (variant === 'primary' ? 'onPrimary' : 'ink')}
        filled={filled}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
