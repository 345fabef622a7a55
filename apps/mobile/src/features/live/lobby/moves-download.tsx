import type { ReactNode } from 'react';
import { retryDownloads, useDownloadProgress } from '@/media/downloads';
import { ErrorNote } from '@/ui/note';
import { ProgressBar } from '@/ui/progress-bar';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';

export function MovesDownload(): ReactNode {
  const { fraction, problem } = useDownloadProgress();
  if (problem)
    return <ErrorNote message="Couldn't load video" action={{ label: 'Retry', onPress: retryDownloads }} />;
  return (
    <Surface gap={8}>
      <Text variant="label">Getting the moves ready. This happens only once.</Text>
      <ProgressBar label="Downloading the moves" value={fraction} />
    </Surface>
  );
}
