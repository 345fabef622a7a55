import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/ui/icon-button';
import { Inline, Stack } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { Surface } from '@/ui/surface';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { PANEL_PADDING, usePanelSize } from './panel-size';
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
  onStopSigns?: () => void;
  /** Above the stage when upright, and at the top of the panel in landscape. */
  header: ReactNode;
  /** Floats in the stage's upper corner. */
  overlay?: ReactNode;
  /** The panel's contents, which scroll if they must. */
  children: ReactNode;
  /** Pinned under them. */
  controls?: ReactNode;
}

/** The coach on her stage, above or beside a deep panel. Turning the phone keeps the video mounted. */
export function PlaybackLayout(props: Props): ReactNode {
  const { playback, onClose, onSeek, onStopSigns, header, overlay, children, controls } = props;
  const { landscape, isShort } = usePanelSize();
  const insets = useSafeAreaInsets();
  const seekBar = <SeekBar playback={playback} onSeek={onSeek} />;
  const top = insets.top + 12;
  const panelInsets = {
    paddingTop: landscape ? insets.top : isShort ? 12 : PANEL_PADDING,
    paddingRight: insets.right + PANEL_PADDING,
    paddingBottom: Math.max(insets.bottom, 16),
  };

  return (
    <PlaybackFrame
      playback={playback}
      onClose={onClose}
      statusBar="dark"
      style={[styles.fill, landscape && styles.split, { backgroundColor: useColors().stage }]}
    >
      <Stage video style={[styles.fill, { paddingTop: top, paddingLeft: insets.left }]}>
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
        <View style={landscape ? [StyleSheet.absoluteFill, { left: insets.left }] : styles.picture}>
          <PlaybackPicture playback={playback} />
          <View style={[styles.overlay, landscape && { top: top + 56 }]}>{overlay}</View>
          <View style={[styles.stopSigns, landscape && { bottom: panelInsets.paddingBottom }]}>
            <StopSignsButton onOpen={onStopSigns} />
          </View>
        </View>
      </Stage>
      <Surface
        tone="deep"
        radius="none"
        padding={PANEL_PADDING}
        style={[landscape ? styles.sidePanel : styles.lowPanel, panelInsets]}
      >
        {landscape && seekBar}
        <ScrollView tabIndex={0} contentContainerStyle={styles.contents}>
          {landscape && header}
          <View style={styles.middle}>{children}</View>
        </ScrollView>
        {controls}
      </Surface>
    </PlaybackFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  top: { zIndex: 1, paddingHorizontal: PANEL_PADDING },
  picture: { flex: 1, marginTop: -24 },
  overlay: { position: 'absolute', top: 8, right: PANEL_PADDING },
  stopSigns: { position: 'absolute', bottom: 12, left: PANEL_PADDING },
  lowPanel: { maxHeight: '62%', borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  sidePanel: { width: '50%', borderTopLeftRadius: RADIUS.panel, borderBottomLeftRadius: RADIUS.panel },
  contents: { flexGrow: 1 },
  middle: { flexGrow: 1, justifyContent: 'center', gap: 8 },
});
