import type { Video } from '@coach/core/catalogue/video';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { LiveButton } from '@/account/live-button';
import { usePlaysOffline } from '@/media/use-plays-offline';
import { useVideoRoute, videoRoute } from '@/media/video-routes';
import { useOnline } from '@/services/use-online';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Stack } from '@/ui/stack';

export function StartButtons({ video, onStart }: { video: Video; onStart: () => void }): ReactNode {
  const { day, easier, shorter } = useVideoRoute();
  const playsOffline = usePlaysOffline(useRecords((records) => records.fit));
  const isOnline = useOnline();

  function start(): void {
    onStart();
    router.push(videoRoute('/player', video.id, { day, easier, shorter }));
  }

  return (
    <Columns min={230}>
      <Button
        label="Start"
        icon={Play}
        iconFilled
        disabled={!isOnline && !playsOffline(video)}
        reason="Not saved on this device yet"
        onPress={start}
      />
      <Stack justify="center" style={{ flexGrow: 1 }}>
        <LiveButton label="Do live with a friend" videoId={video.id} host />
      </Stack>
    </Columns>
  );
}
