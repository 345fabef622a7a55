import { clipPath, type Move } from '@coach/core/catalogue/move';
import type { VideoPlayer } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MoveStill } from './stills';
import { useFileUri } from './use-file-uri';
import { VideoPicture } from './video-picture';

interface ClipProps {
  uri: string;
  /** Without it, the clip loops. */
  onEnd?: () => void;
}

function PlayingClip({ uri, onEnd }: ClipProps): ReactNode {
  function drive(player: VideoPlayer, play: () => void): () => void {
    player.loop = !onEnd;
    play();
    const ending = player.addListener('playToEnd', () => onEnd?.());
    return () => ending.remove();
  }
  return <VideoPicture uri={uri} drive={drive} />;
}

function Take({ move }: { move: Move }): ReactNode {
  const { enter, loop } = move.take;
  const [hasEntered, setHasEntered] = useState(!enter);
  const enterUri = useFileUri(clipPath(enter ?? loop));
  const loopUri = useFileUri(clipPath(loop));
  if (!enterUri || !loopUri) return null;
  return (
    <>
      {/* The way in stays beneath on its last frame, so that nothing flashes while the loop loads. */}
      {enter && <PlayingClip uri={enterUri} onEnd={() => setHasEntered(true)} />}
      {hasEntered && <PlayingClip uri={loopUri} />}
    </>
  );
}

/** The coach doing one move over and over, or its still until the clips are on the device. */
export function MovePreview({ move }: { move: Move }): ReactNode {
  return (
    <View accessible role="img" aria-label={`The coach shows ${move.name}`} style={styles.square}>
      <MoveStill move={move} />
      <Take key={move.id} move={move} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { width: '100%', aspectRatio: 1 } });
