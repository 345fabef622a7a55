import type { ReactNode } from 'react';
import type { DownloadProblem } from '@/media/downloads';
import { ProgressBar } from '@/ui/progress-bar';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export const DOWNLOAD_PROBLEM: Record<DownloadProblem, string> = {
  network: 'The download stopped. Check your connection.',
  storage: 'The download stopped because this device is full. Free some space first.',
};

export function DownloadBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <Stack gap={4}>
      <Inline gap={8} aria-hidden>
        <Text variant="small" color="muted" grow>
          {label}
        </Text>
        <Text variant="label" color="muted">
          {Math.round(100 * fraction)}%
        </Text>
      </Inline>
      <ProgressBar label={label} value={fraction} />
    </Stack>
  );
}
