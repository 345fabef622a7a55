import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from './announcement';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { TextZoomContext, zoomed } from './text-zoom';
import { useColors } from './theme';
import { RADIUS, TYPE } from './tokens';

interface Props extends TextInputProps {
  label: string;
  /** Leaves the label to screen readers, where a placeholder and an icon say it all. */
  labelHidden?: boolean;
  optional?: boolean;
  icon?: Glyph;
  unit?: string;
  /** A control at the end of the box, such as a clear button. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field(props: Props): ReactNode {
  const {
    label,
    labelHidden,
    optional,
    icon,
    unit,
    trailing,
    hint,
    error,
    onFocus,
    onBlur,
    style,
    ...input
  } = props;
  const colors = useColors();
  const zoom = use(TextZoomContext);
  const [focused, setFocused] = useState(false);
  useAnnouncement(error);
  const edge = error ? colors.danger : focused ? colors.brand : colors.outline;
  return (
    <Stack gap={4}>
      {!labelHidden && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="small" color="muted">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      <Inline
        gap={8}
        style={[
          styles.box,
          { backgroundColor: colors.card, borderColor: edge, outlineColor: edge },
          focused && styles.focused,
          !trailing && styles.closed,
        ]}
      >
        {icon && <Icon glyph={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          // iOS lifts a multiline field above the keyboard only if it does not scroll by itself.
          scrollEnabled={!input.multiline}
          placeholderTextColor={colors.muted}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={zoomed([styles.input, { color: colors.ink }, style], zoom)}
          {...input}
        />
        {unit !== undefined && <Text color="muted">{unit}</Text>}
        {trailing}
      </Inline>
      {Boolean(error ?? hint) && (
        <Text variant="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 14, borderWidth: 1, borderRadius: RADIUS.field },
  closed: { paddingRight: 14 },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    // No line height: with one, iOS sets a single line of text low in its box.
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    outlineWidth: 0,
  },
});
