import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';
import { TOUCH_TARGET } from './tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: big enough for a thumb, visibly pressed, and worked by a keyboard too. */
export function Touchable({ role = 'button', style, onPress, ...rest }: TouchableProps): ReactNode {
  const { brand } = useColors();

  // react-native-web leaves out Enter on a link with no address, and Space on checkboxes, radios and tabs.
  const missingKey = role === 'link' ? 'Enter' : ' ';
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== missingKey || rest.disabled) return;
    event.preventDefault();
    onPress?.();
  };

  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      style={({ pressed }) => [styles.target, { outlineColor: brand }, style, pressed && styles.pressed]}
      {...(role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
