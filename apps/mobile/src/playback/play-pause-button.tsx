import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/icon-button';
import { usePlaybackState, type Playback } from './use-playback';

export function PlayPauseButton({ playback }: { playback: Playback }): ReactNode {
  const isPlaying = usePlaybackState(playback, ({ playing }) => playing);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      size={80}
      variant="primary"
      filled
      onPress={playback.controller.toggle}
    />
  );
}
