import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { retryDownloads, useDownloadProgress } from '@/media/downloads';
import { useOnline } from '@/services/use-online';
import { ErrorNote, Note } from '@/ui/note';
import { DOWNLOAD_PROBLEM, DownloadBar } from '../download-bar';

/** How far the library is from playing without a connection. Nothing, once it all does. */
export function DownloadNote(): ReactNode {
  const isOnline = useOnline();
  const { fraction, done, problem } = useDownloadProgress();
  if (!isOnline)
    return <Note icon={WifiOff}>You’re offline, so I’m showing only what is saved on this device.</Note>;
  if (problem)
    return (
      <ErrorNote message={DOWNLOAD_PROBLEM[problem]} action={{ label: 'Retry', onPress: retryDownloads }} />
    );
  return !done && <DownloadBar label="Saving workouts to play offline" fraction={fraction} />;
}
