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
  const href = videoId ? videoRoute(host ? '/live/host' : '/live', videoId) : '/live';
  return <OnlineButton variant="secondary" icon={Users} label={label} onPress={() => router.push(href)} />;
}
