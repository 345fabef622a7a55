import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from './announcement';
import { Icon, type Glyph } from './icon';
import { useLayout } from './layout';
import { Inline } from './stack';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS } from './tokens';
import { Touchable } from './touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  icon: Glyph;
  children: ReactNode;
  action?: Action;
  /** Bare is brand text with no ground. */
  tone?: 'soft' | 'bare' | 'danger';
}

/** With less, at normal text size, the action takes a line of its own. */
const LEAST_MESSAGE_WIDTH = 190;

export function Note({ icon, children, action, tone = 'soft' }: Props): ReactNode {
  const colors = useColors();
  const flexBasis = LEAST_MESSAGE_WIDTH * useLayout().fontScale;
  const accent = tone === 'danger' ? 'danger' : 'brand';
  return (
    <Inline
      wrap
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.note,
        tone !== 'bare' && [styles.grounded, { backgroundColor: colors[`${accent}Soft`] }],
      ]}
    >
      <Inline gap={8} style={[styles.message, { flexBasis }, tone !== 'bare' && styles.padded]}>
        <Icon glyph={icon} size={18} color={accent} />
        <Text variant={tone === 'bare' ? 'body' : 'label'} color={tone === 'soft' ? 'ink' : accent} grow>
          {children}
        </Text>
      </Inline>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={accent}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

/** Says what went wrong, and is nothing while nothing has. */
export function ErrorNote({
  message,
  action,
}: {
  message: string | null | undefined;
  action?: Action;
}): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Note icon={CircleAlert} tone="danger" action={action}>
      {message}
    </Note>
  );
}

const styles = StyleSheet.create({
  note: { columnGap: 12, justifyContent: 'flex-end' },
  grounded: { paddingHorizontal: 12, borderRadius: RADIUS.field },
  message: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingVertical: 12 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
