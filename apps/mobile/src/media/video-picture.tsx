import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { startPlaying } from './start-playing';

interface Props {
  uri: string;
  hasSound?: boolean;
  /** Takes charge of the player until the function that it returns is called. `play` stands for `player.play`. */
  drive: (player: VideoPlayer, play: () => void) => () => void;
}

function Picture({ uri, hasSound, drive }: Props): ReactNode {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (created) => {
    // iOS would otherwise stop her music, even for a silent video.
    created.audioMixingMode = 'mixWithOthers';
    created.preservesPitch = true;
    // A browser starts only a muted video without a tap. iOS needs an unmuted one to keep the voice audible.
    created.muted = !hasSound && Platform.OS === 'web';
  });

  const takeCharge = useEffectEvent(drive);
  useEffect(() => takeCharge(player, () => startPlaying({ player, view: view.current })), [player]);

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface is black until the first frame, and cannot overlap another.
      surfaceType="textureView"
      useExoShutter={false}
      style={styles.video}
    />
  );
}

/** A video, whole and centred in its parent, with none of the platform's controls. */
export function VideoPicture(props: Props): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      {/* Each file gets a new player: in a browser, replacing the source starts playing and loads it twice. */}
      <Picture key={props.uri} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
