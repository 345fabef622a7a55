import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlayPauseButton } from '@/playback/play-pause-button';
import { PlaybackFrame } from '@/playback/playback-frame';
import { PlaybackPicture } from '@/playback/playback-picture';
import { SeekBar } from '@/playback/seek-bar';
import { useShortcuts } from '@/playback/shortcuts';
import { StopSignsButton } from '@/playback/stop-signs-button';
import { usePlaybackState, useWholeSeconds, type Playback } from '@/playback/use-playback';
import { formatCountdown } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { GroundContext } from '@/ui/theme';
import { FadingControls } from './fading-controls';

const SKIP_SEC = 15;
/** Any larger, and the title would hide the film. */
const MOST_GROWTH = 1.5;

function TimeLeft({ playback }: { playback: Playback }): ReactNode {
  const leftSec = playback.durationSec - useWholeSeconds(playback);
  return (
    <Text role="timer" variant="small" centered maxFontSizeMultiplier={MOST_GROWTH} style={styles.ticking}>
      {formatCountdown(leftSec)} left
    </Text>
  );
}

/** A filmed video fills the screen, since it brings its own coaching. */
export function FilmPlayer({ playback, onClose }: { playback: Playback; onClose: () => void }): ReactNode {
  const { pause, position, seek, toggle } = playback.controller;
  const insets = useSafeAreaInsets();
  const hasFailed = usePlaybackState(playback, ({ failed }) => failed);
  const isRolling = usePlaybackState(playback, ({ playing, buffering }) => playing && !buffering);
  const back = (): void => seek(position() - SKIP_SEC);
  const forward = (): void => seek(position() + SKIP_SEC);
  useShortcuts({ Space: toggle, ArrowLeft: back, ArrowRight: forward });
  const band = [styles.band, { paddingLeft: insets.left + 20, paddingRight: insets.right + 20 }];

  return (
    <PlaybackFrame playback={playback} onClose={onClose} statusBar="light" style={styles.screen}>
      <GroundContext value="deep">
        <PlaybackPicture playback={playback} />
        <FadingControls canFade={isRolling && !hasFailed}>
          <Inline gap={8} style={[band, { paddingTop: insets.top + 12, paddingBottom: 12 }]}>
            <IconButton icon={X} label="End workout" onPress={onClose} />
            <Stack grow>
              <Text variant="strong" level={1} centered maxFontSizeMultiplier={MOST_GROWTH}>
                {playback.video.title}
              </Text>
              <TimeLeft playback={playback} />
            </Stack>
            <StopSignsButton onOpen={pause} />
          </Inline>
          {!hasFailed && (
            <Stack style={[band, { paddingBottom: Math.max(insets.bottom, 16) }]}>
              <SeekBar playback={playback} onSeek={seek} />
              <Inline gap={16} justify="center">
                <IconButton icon={RotateCcw} label={`Back ${SKIP_SEC} seconds`} size={60} onPress={back} />
                <PlayPauseButton playback={playback} />
                <IconButton
                  icon={RotateCw}
                  label={`Forward ${SKIP_SEC} seconds`}
                  size={60}
                  onPress={forward}
                />
              </Inline>
            </Stack>
          )}
        </FadingControls>
      </GroundContext>
    </PlaybackFrame>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  // Dark enough for white text over the brightest picture.
  band: { backgroundColor: 'rgba(0,0,0,0.65)' },
  ticking: { fontVariant: ['tabular-nums'] },
});
