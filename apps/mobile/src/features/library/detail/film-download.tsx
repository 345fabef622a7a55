import type { Video } from '@coach/core/catalogue/video';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { OnlineButton } from '@/account/online-button';
import { useFilmDownload } from '@/media/films';
import { Button } from '@/ui/button';
import { ErrorNote, Note } from '@/ui/note';
import { Inline, Stack } from '@/ui/stack';
import { DOWNLOAD_PROBLEM, DownloadBar } from '../download-bar';

export function FilmDownload({ video }: { video: Video }): ReactNode {
  const { state, fraction, problem, download, remove } = useFilmDownload(video);
  if (problem)
    return <ErrorNote message={DOWNLOAD_PROBLEM[problem]} action={{ label: 'Retry', onPress: download }} />;
  if (state === 'saved') {
    return (
      <Note icon={CircleCheck} action={{ label: 'Remove download', onPress: remove }}>
        Saved to play offline.
      </Note>
    );
  }
  if (state === 'downloading') {
    return (
      <Inline gap={8}>
        <Stack grow>
          <DownloadBar label="Downloading" fraction={fraction} />
        </Stack>
        <Button variant="quiet" label="Cancel" onPress={remove} />
      </Inline>
    );
  }
  return <OnlineButton variant="secondary" icon={Download} label="Download" onPress={download} />;
}
