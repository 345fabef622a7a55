import type { ReactNode } from 'react';
import { Inline, Stack } from './stack';
import { Text } from './text';

interface Props {
  title: string;
  /** A few words at the end of the heading's line. */
  aside?: string;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  return (
    <Stack gap={8}>
      <Inline gap={8}>
        <Text variant="heading" level={2} grow>
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="small" color="muted">
            {aside}
          </Text>
        )}
      </Inline>
      {children}
    </Stack>
  );
}
