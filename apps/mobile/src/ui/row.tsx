import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useLayout } from './layout';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  /** The second line: text, or something richer such as a Badge. */
  detail?: ReactNode;
  icon?: Glyph;
  /** A still or an avatar. */
  leading?: ReactNode;
  value?: ReactNode;
  chevron?: boolean;
  /** A control of its own, such as a more button. It stands beside the row's own, never inside it. */
  action?: ReactNode;
  danger?: boolean;
}

/** With less, at normal text size, large text puts the action on a line of its own. */
const LEAST_WORDS_WIDTH = 90;

export function Row({
  title,
  detail,
  icon,
  leading,
  value,
  chevron,
  action,
  danger,
  style,
  ...touch
}: RowProps): ReactNode {
  const ink = danger ? 'danger' : touch.disabled ? 'muted' : 'ink';
  const { cramped, largeText, fontScale } = useLayout();
  const isValueBeneath = cramped && typeof value === 'string';
  const content = (
    <>
      {!largeText && (icon ? <Icon glyph={icon} color={ink} /> : leading)}
      <Stack grow gap={2}>
        <Text variant="strong" color={ink}>
          {title}
        </Text>
        <Aside>{detail}</Aside>
        {isValueBeneath && <Aside>{value}</Aside>}
      </Stack>
      {value !== undefined && !isValueBeneath && (
        <View style={styles.value}>
          <Aside variant="body">{value}</Aside>
        </View>
      )}
      {chevron && <Icon glyph={ChevronRight} size={18} color="muted" />}
    </>
  );
  const rowStyle = [styles.row, largeText && { flexBasis: LEAST_WORDS_WIDTH * fontScale }];
  return (
    <Inline gap={4} wrap={largeText} style={style}>
      {touch.onPress || touch.onLongPress ? (
        <Touchable style={rowStyle} {...touch}>
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </Inline>
  );
}

function Aside({
  children,
  variant = 'small',
}: {
  children: ReactNode;
  variant?: 'small' | 'body';
}): ReactNode {
  if (typeof children !== 'string') return children;
  return (
    <Text variant={variant} color="muted">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 8 },
  value: { maxWidth: '45%' },
});
