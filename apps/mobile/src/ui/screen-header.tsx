import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from './back-button';
import { Inline, Stack } from './stack';
import { Text } from './text';

export interface HeaderProps {
  title: string;
  /** The small line over the title. */
  label?: string;
  /** True goes back; a function does something else first. */
  back?: true | (() => void);
  action?: ReactNode;
}

export function ScreenHeader({ title, label, back, action }: HeaderProps): ReactNode {
  return (
    <Inline gap={12} wrap justify="space-between">
      <Inline gap={12} style={styles.titles}>
        {back && <BackButton onPress={back === true ? undefined : back} />}
        <Stack style={styles.titles}>
          {label !== undefined && (
            <Text variant="label" color="muted">
              {label}
            </Text>
          )}
          <Text variant={back ? 'title' : 'display'} level={1}>
            {title}
          </Text>
        </Stack>
      </Inline>
      {action}
    </Inline>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
