import type { ReactNode } from 'react';
import { Spinner } from '@/ui/spinner';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function Waiting({ label }: { label: string }): ReactNode {
  return (
    <Stack grow gap={16} align="center" justify="center">
      <Spinner label={label} />
      <Text color="muted" centered aria-hidden>
        {label}
      </Text>
    </Stack>
  );
}
