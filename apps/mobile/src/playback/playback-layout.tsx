import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Surface } from '@/ui/surface';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { usePanelSize } from './panel-size';
import { PlaybackFrame } from './playback-frame';
import { PlaybackPicture } from './playback-picture';
import { SeekBar } from './seek-bar';
import { StopSignsButton } from './stop-signs-button';
import type { Playback } from './use-playback';
import { VoiceButton } from './voice-button';

interface Props {
  playback: Playback;
  onClose: () => void;
  /** Without it, the bar only shows progress. */
  onSeek?: (positionSec: number) => void;
  /** She opened the signs to stop. */
  onStopSigns: () => void;
  /** Above the stage when upright, and at the top of the panel in landscape. */
  header: ReactNode;
  /** Floats in the stage's upper corner. */
  overlay?: ReactNode;
  /** The panel's contents, which scroll if they must. */
  children: ReactNode;
  /** Pinned under them. */
  controls?: ReactNode;
}

function Panel({ children }: { children: ReactNode }): ReactNode {
  const { landscape, padding, width, isShort } = usePanelSize();
  const insets = useSafeAreaInsets();
  const shape: ViewStyle = landscape
    ? {
        width: width + 2 * padding + insets.right,
        paddingTop: insets.top + padding - 20,
        borderBottomLeftRadius: RADIUS.panel,
      }
    : { maxHeight: '62%', paddingTop: isShort ? 12 : padding, borderTopRightRadius: RADIUS.panel };
  const spacing = {
    paddingLeft: padding,
    paddingRight: padding + insets.right,
    paddingBottom: Math.max(insets.bottom, padding - 4),
  };
  return (
    <Surface
      tone="deep"
      radius="none"
      padding={0}
      style={[{ borderTopLeftRadius: RADIUS.panel }, shape, spacing]}
    >
      {children}
    </Surface>
  );
}

/** The coach on her stage, above or beside a deep panel. Turning the phone keeps the video mounted. */
export function PlaybackLayout(props: Props): ReactNode {
  const { playback, onClose, onSeek, onStopSigns, header, overlay, children, controls } = props;
  const { landscape } = usePanelSize();
  const insets = useSafeAreaInsets();
  const { stage } = useColors();
  const seekBar = <SeekBar playback={playback} onSeek={onSeek} />;

  return (
    <PlaybackFrame
      playback={playback}
      onClose={onClose}
      statusBar="dark"
      style={[styles.fill, landscape && styles.split, { backgroundColor: stage }]}
    >
      <Stage video style={[styles.fill, { marginTop: insets.top, marginLeft: insets.left }]}>
        <Stack style={styles.top}>
          <Inline gap={8}>
            <IconButton icon={X} label="End workout" onPress={onClose} />
            <Stack grow align="center">
              {!landscape && header}
            </Stack>
            {playback.timeline && <VoiceButton />}
          </Inline>
          {!landscape && seekBar}
        </Stack>
        <View style={landscape ? [StyleSheet.absoluteFill, styles.wholeStage] : styles.underBar}>
          <PlaybackPicture playback={playback} />
          <Inline align="flex-start" justify="space-between" gap={8} style={styles.corners}>
            <View>{playback.load.status === 'ready' && <StopSignsButton onOpen={onStopSigns} />}</View>
            {overlay}
          </Inline>
        </View>
      </Stage>
      <Panel>
        {landscape && seekBar}
        <ScrollView tabIndex={0} contentContainerStyle={styles.contents}>
          {landscape && header}
          <View style={styles.middle}>{children}</View>
        </ScrollView>
        {controls}
      </Panel>
    </PlaybackFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  top: { zIndex: 1, paddingTop: 12, paddingHorizontal: 20 },
  // The picture reaches into the empty lower half of the bar's touch target.
  underBar: { flex: 1, marginTop: -18, paddingTop: 18 },
  wholeStage: { paddingTop: 64 },
  corners: { paddingHorizontal: 20, pointerEvents: 'box-none' },
  contents: { flexGrow: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', gap: 8 },
});
