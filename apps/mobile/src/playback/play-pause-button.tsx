import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/icon-button';
import { usePlaybackState, type Playback } from './use-playback';

interface Props {
  playback: Playback;
  /** Smaller and quieter, where pausing is not the screen's main action. */
  compact?: boolean;
  onPress?: () => void;
}

export function PlayPauseButton({
  playback,
  compact,
  onPress = playback.controller.toggle,
}: Props): ReactNode {
  const isPlaying = usePlaybackState(playback, ({ playing }) => playing);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      size={compact ? 60 : 80}
      variant={compact ? 'fill' : 'primary'}
      filled
      onPress={onPress}
    />
  );
}
