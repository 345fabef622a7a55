import { stillPath, type Move } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';
import type { Swap } from '@coach/core/cut/timeline';
import { thumbnailOf } from '@coach/core/downloads/download-order';
import { Image, type ImageStyle } from 'expo-image';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp } from 'react-native';
import { Icon } from '@/ui/icon';
import { useCatalogue } from './catalogue';
import { useFileUri } from './use-file-uri';

interface Framing {
  fit?: 'contain' | 'cover';
  style?: StyleProp<ImageStyle>;
}

/** Fills its parent. The words beside it say what it shows, so screen readers pass it by. */
function Picture({ path, fit = 'contain', style }: Framing & { path: string }): ReactNode {
  const uri = useFileUri(path);
  if (!uri) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.awaited]}>
        <Icon glyph={PersonStanding} size={32} color="outline" />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={path}
      contentFit={fit}
      cachePolicy="memory"
      accessibilityLabel=""
      accessible={false}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}

export function MoveStill({ move, ...framing }: Framing & { move: Move }): ReactNode {
  return <Picture path={stillPath(move.still)} {...framing} />;
}

/** These leave the top and bottom of a square still empty, so they can fill a wide frame. */
const LOW_POSITIONS: Move['position'][] = ['plank', 'quadruped', 'prone', 'supine', 'side_lying'];

/** The widest frame for a VideoStill. Any wider, and a side plank would lose its raised hand. */
export const COVER_RATIO = 1.25;

export interface Cover {
  /** Missing once the video has been withdrawn. */
  video: Video | undefined;
  /** Given her swaps, the picture is of the move that she will do. */
  swaps?: Swap[];
}

export function VideoStill({ video, swaps = [], ...framing }: Framing & Cover): ReactNode {
  const { moveById } = useCatalogue();
  if (!video) return null;
  if (!isWorkout(video)) return <Picture path={thumbnailOf(video).path} {...framing} fit="cover" />;
  const cover = moveById.get(video.coverMoveId ?? '');
  const move = swaps.find((swap) => swap.from === cover)?.to ?? cover;
  return (
    move && (
      <MoveStill move={move} fit={LOW_POSITIONS.includes(move.position) ? 'cover' : 'contain'} {...framing} />
    )
  );
}

const styles = StyleSheet.create({
  awaited: { alignItems: 'center', justifyContent: 'center', opacity: 0.45 },
});
