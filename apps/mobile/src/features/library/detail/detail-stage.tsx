import type { Video } from '@coach/core/catalogue/video';
import type { Swap } from '@coach/core/cut/timeline';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_RATIO, VideoStill } from '@/media/stills';
import { BackButton } from '@/ui/back-button';
import { CategoryBadge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { useLayout } from '@/ui/layout';
import { Inline } from '@/ui/stack';
import { Stage } from '@/ui/stage';
import { GroundContext } from '@/ui/theme';
import { useFavourite } from '../favourites/use-favourite';

export function HeartButton({ video }: { video: Video }): ReactNode {
  const { favourite, add, remove } = useFavourite(video.id);
  if (!favourite) return <IconButton icon={Heart} label="Add to favourites" onPress={add} />;
  return <IconButton icon={Heart} filled color="brand" label="Remove from favourites" onPress={remove} />;
}

/** The coach takes about a third of the window, so that the words start in view. */
const WIDTH_PER_WINDOW_HEIGHT = 0.35;

/** The top of Video Detail: the picture, under the way back and the heart. */
export function DetailStage({ video, swaps }: { video: Video; swaps?: Swap[] }): ReactNode {
  const { top } = useSafeAreaInsets();
  const maxWidth = WIDTH_PER_WINDOW_HEIGHT * useLayout().height;
  return (
    <View>
      <Stage style={{ paddingTop: top }}>
        <View style={[styles.picture, video.script && [styles.coach, { maxWidth }]]}>
          <VideoStill video={video} swaps={swaps} />
        </View>
      </Stage>
      <GroundContext value="stage">
        <Inline justify="space-between" style={[styles.controls, { top: top + 12 }]}>
          <BackButton />
          <CategoryBadge category={video.category} />
          <HeartButton video={video} />
        </Inline>
      </GroundContext>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 16 / 9 },
  // She stands clear of the badge.
  coach: { alignSelf: 'center', aspectRatio: COVER_RATIO, marginTop: 48 },
  controls: { position: 'absolute', left: 20, right: 20 },
});
