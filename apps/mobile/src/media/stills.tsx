import { stillPath, type Move } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';
import { thumbnailOf } from '@coach/core/playback/download-order';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useCatalogue } from './catalogue';
import { useFileUri } from './use-file-uri';

interface Framing {
  fit?: 'contain' | 'cover';
  style?: StyleProp<ImageStyle>;
}

/** Fills its parent. The words beside it say what it shows, so screen readers pass it by. */
function Picture({ path, fit = 'contain', style }: Framing & { path: string }): ReactNode {
  const uri = useFileUri(path);
  if (!uri) return null;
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

/** Shows nothing for a video that has been withdrawn. */
export function VideoStill({ video, ...framing }: Framing & { video: Video | undefined }): ReactNode {
  const { moveById } = useCatalogue();
  if (!video) return null;
  if (!isWorkout(video)) return <Picture path={thumbnailOf(video).path} {...framing} fit="cover" />;
  const cover = moveById.get(video.coverMoveId ?? '');
  return cover && <MoveStill move={cover} {...framing} />;
}
