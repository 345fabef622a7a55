import type { Move } from '@coach/core/catalogue/move';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlaybackLayout } from '@/playback/playback-layout';
import { Readout } from '@/playback/readout';
import { useShortcuts } from '@/playback/shortcuts';
import type { Playback } from '@/playback/use-playback';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/stack';
import type { Seat } from '../seat';
import { Counters } from './counters';
import { MoveButtons } from './move-buttons';
import { PartnerPill } from './partner-pill';
import { ReactionBubble, ReactionButtons } from './reactions';
import { SessionNotes } from './session-notes';
import type { SharedControls } from './use-shared-playback';

interface Props {
  seat: Seat;
  playback: Playback;
  controls: SharedControls;
  onEase: (move: Move) => void;
  onSolo: (positionSec?: number) => void;
  onClose: () => void;
}

export function LivePlayer({ seat, playback, controls, onEase, onSolo, onClose }: Props): ReactNode {
  const { client } = seat;
  useShortcuts({ Space: controls.toggle });

  return (
    <PlaybackLayout
      playback={playback}
      onClose={onClose}
      onSeek={controls.seek}
      onStopSigns={controls.pause}
      header={<PartnerPill seat={seat} />}
      overlay={
        <Inline gap={8} align="flex-start" style={styles.overlay}>
          <ReactionBubble client={client} />
          {playback.timeline && (
            <MoveButtons
              playback={playback}
              timeline={playback.timeline}
              onSeek={controls.seek}
              onEase={onEase}
            />
          )}
        </Inline>
      }
    >
      <SessionNotes seat={seat} onSolo={onSolo} />
      <View>
        <Readout playback={playback} compact />
        <IconButton
          size={60}
          filled
          icon={controls.paused ? Play : Pause}
          label={controls.label}
          onPress={controls.toggle}
          style={styles.pause}
        />
      </View>
      <Counters client={client} />
      <ReactionButtons client={client} />
    </PlaybackLayout>
  );
}

const styles = StyleSheet.create({
  overlay: { flexShrink: 1 },
  pause: { position: 'absolute', top: 0, right: 0 },
});
