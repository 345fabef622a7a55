import type { Video } from '@coach/core/catalogue/video';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { VideoRow } from '@/media/video-row';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Inline } from '@/ui/stack';
import { Swipeable } from '@/ui/swipeable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { RADIUS } from '@/ui/tokens';
import { openVideo } from '../open-video';
import { useFavourite } from './use-favourite';

function RemoveHint(): ReactNode {
  const colors = useColors();
  return (
    <Inline gap={8} aria-hidden style={[styles.hint, { backgroundColor: colors.dangerSoft }]}>
      <Icon glyph={HeartOff} color="danger" />
      <Text variant="label" color="danger">
        Remove
      </Text>
    </Inline>
  );
}

export function FavouriteRow({ video, lengthSec }: { video: Video; lengthSec: number }): ReactNode {
  const colors = useColors();
  const { favourite, add, remove } = useFavourite(video.id);
  // A swipe with a mouse ends in a click, which must not open the video.
  const isSwiping = useRef(false);

  function removeWithUndo(): void {
    if (remove())
      showToast('Removed from favourites', { label: 'Undo', onPress: () => add(favourite?.addedAt) });
  }

  return (
    <Swipeable
      renderRightActions={() => <RemoveHint />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={removeWithUndo}
    >
      <VideoRow
        role="link"
        video={video}
        lengthSec={lengthSec}
        leading={<VideoThumbnail video={video} size={64} />}
        action={
          <IconButton
            icon={Heart}
            filled
            color="brand"
            variant="bare"
            label={`Remove ${video.title} from favourites`}
            onPress={removeWithUndo}
          />
        }
        onPress={() => isSwiping.current || openVideo(video)}
        style={{ backgroundColor: colors.canvas }}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: { marginVertical: 8, paddingHorizontal: 20, borderRadius: RADIUS.field },
});
