import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { videoRoute } from '@/media/video-routes';
import { OnlineButton } from './online-button';

interface Props {
  label: string;
  videoId?: string;
  /** Goes straight to the lobby, without offering "I have a code". */
  host?: boolean;
}

export function LiveButton({ label, videoId, host }: Props): ReactNode {
  function open(): void {
    if (host && videoId) router.push({ pathname: '/live/host/[videoId]', params: { videoId } });
    else router.push(videoId ? videoRoute('/live', videoId) : '/live');
  }
  return <OnlineButton variant="secondary" icon={Users} label={label} onPress={open} />;
}
