import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import type { Glyph } from './icon';
import { Medallion } from './medallion';
import type { Action } from './note';
import { Stack } from './stack';
import { Text } from './text';

interface Props {
  icon: Glyph;
  title: string;
  message?: string;
  /** The way on. */
  action?: Action;
  children?: ReactNode;
}

/** For a screen with nothing to show yet, or one that could not load. */
export function EmptyState({ icon, title, message, action, children }: Props): ReactNode {
  return (
    <Stack gap={12} align="center" style={styles.frame}>
      <Medallion of={icon} size={64} />
      <Text variant="title" level={2} centered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" centered>
          {message}
        </Text>
      )}
      <Stack gap={8} style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 360, paddingVertical: 24 },
  actions: { alignSelf: 'stretch', marginTop: 8 },
});
