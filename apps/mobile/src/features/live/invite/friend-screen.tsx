import { router } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { OnlineButton } from '@/account/online-button';
import { useVideo } from '@/media/catalogue';
import { useVideoRoute, videoRoute } from '@/media/video-routes';
import { VideoRow } from '@/media/video-row';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';
import { OpenInvite } from './invite-banner';
import { PartnerList } from './partner-list';

/** Host a session, or join one. */
export function FriendScreen(): ReactNode {
  return (
    <Screen narrow back gap={16} title="Train with a friend">
      <Text color="muted">
        The same workout at the same time, wherever you both are. Each of you sees the moves that suit her,
        and your health answers stay private.
      </Text>
      <OpenInvite />
      <HostCard />
      <OnlineButton
        variant="secondary"
        icon={Ticket}
        label="I have a code"
        onPress={() => router.push('/join')}
      />
      <PartnerList />
    </Screen>
  );
}

function HostCard(): ReactNode {
  const video = useVideo(useVideoRoute().videoId);
  const browse = (): void => router.dismissTo('/library');
  return (
    <Surface tone="deep" radius="panel" padding={20} gap={8}>
      <Text variant="heading" level={2}>
        Host a workout
      </Text>
      {video ? (
        <>
          <VideoRow video={video} />
          <OnlineButton
            icon={Send}
            label="Invite a friend"
            onPress={() => router.push(videoRoute('/live/host', video.id))}
          />
          <Button variant="quiet" label="Choose another workout" onPress={browse} />
        </>
      ) : (
        <>
          <Text color="muted">Open any workout in the Library and tap “Do live with a friend”.</Text>
          <Button label="Choose a workout" onPress={browse} />
        </>
      )}
    </Surface>
  );
}
