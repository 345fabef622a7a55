import type { Move } from '@coach/core/catalogue/move';
import type { Timeline } from '@coach/core/cut/timeline';
import { nextMoveSec, previousMoveSec } from '@coach/core/playback/moment';
import Feather from 'lucide-react-native/icons/feather';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useShortcuts } from '@/playback/shortcuts';
import { useEasableMove } from '@/playback/use-easable-move';
import type { Playback } from '@/playback/use-playback';
import { IconButton } from '@/ui/icon-button';
import { Stack } from '@/ui/stack';

interface Props {
  playback: Playback;
  timeline: Timeline;
  onSeek?: (positionSec: number) => void;
  onEase: (move: Move) => void;
}

/** Easier changes her own picture only, in the same time slot, so her partner never knows. */
export function MoveButtons({ playback, timeline, onSeek, onEase }: Props): ReactNode {
  const { position } = playback.controller;
  const easable = useEasableMove(playback);
  const next = (): void => onSeek?.(nextMoveSec(timeline, position()));
  useShortcuts({ ArrowRight: next, ArrowLeft: () => onSeek?.(previousMoveSec(timeline, position())) });

  return (
    <Stack gap={8}>
      {onSeek && <IconButton icon={SkipForward} label="Next move" onPress={next} />}
      <IconButton
        icon={Feather}
        label="Easier"
        disabled={!easable}
        onPress={() => easable && onEase(easable)}
      />
    </Stack>
  );
}
