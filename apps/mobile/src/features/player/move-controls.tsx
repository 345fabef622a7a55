import type { Move } from '@coach/core/catalogue/move';
import type { Timeline } from '@coach/core/cut/timeline';
import { nextMoveSec, previousMoveSec } from '@coach/core/playback/moment';
import Feather from 'lucide-react-native/icons/feather';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePanelSize } from '@/playback/panel-size';
import { PlayPauseButton } from '@/playback/play-pause-button';
import { useShortcuts } from '@/playback/shortcuts';
import { useEasableMove } from '@/playback/use-easable-move';
import type { Playback } from '@/playback/use-playback';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface Props {
  playback: Playback;
  timeline: Timeline;
  onEase: (move: Move) => void;
}

function EasierButton({ playback, onEase }: Omit<Props, 'timeline'>): ReactNode {
  const { fill } = useColors();
  const { isNarrow } = usePanelSize();
  const move = useEasableMove(playback);
  const disabled = !move;
  const onPress = move && (() => onEase(move));

  if (isNarrow)
    return <IconButton icon={Feather} label="Easier" size={60} disabled={disabled} onPress={onPress} />;
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[styles.easier, disabled && styles.disabled, { backgroundColor: fill }]}
    >
      <Icon glyph={Feather} />
      <Text variant="heading">Easier</Text>
    </Touchable>
  );
}

export function MoveControls({ playback, timeline, onEase }: Props): ReactNode {
  const { position, seek, toggle } = playback.controller;
  const { isNarrow } = usePanelSize();
  const previous = (): void => seek(previousMoveSec(timeline, position()));
  const next = (): void => seek(nextMoveSec(timeline, position()));
  useShortcuts({ Space: toggle, ArrowLeft: previous, ArrowRight: next });

  return (
    <Inline gap={isNarrow ? 4 : 12} justify="space-between" style={styles.row}>
      <IconButton icon={SkipBack} label="Previous move" size={60} filled onPress={previous} />
      <PlayPauseButton playback={playback} />
      <IconButton icon={SkipForward} label="Next move" size={60} filled onPress={next} />
      <EasierButton playback={playback} onEase={onEase} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: 420, marginTop: 12 },
  easier: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: 60,
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
