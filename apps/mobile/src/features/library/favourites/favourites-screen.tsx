import { router } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCatalogue } from '@/media/catalogue';
import { useRecords } from '@/store/use-records';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { useLengths } from '../use-lengths';
import { FavouriteRow } from './favourite-row';

export function FavouritesScreen(): ReactNode {
  const { videoById } = useCatalogue();
  const lengthOf = useLengths();
  const { bottom } = useSafeAreaInsets();
  const favourites = useRecords((records) => records.favourites);
  // A withdrawn video stays among her favourites unseen, in case it comes back.
  const videos = useMemo(
    () => favourites.flatMap(({ videoId }) => videoById.get(videoId) ?? []),
    [favourites, videoById],
  );

  return (
    <Screen title="Favourites" back narrow scroll={videos.length === 0}>
      {videos.length === 0 ? (
        <EmptyState
          icon={Heart}
          title="No favourites yet"
          message="Tap the heart on a workout you like, and I’ll keep it here."
          action={{ label: 'Open the Library', onPress: () => router.dismissTo('/library') }}
        />
      ) : (
        <List
          data={videos}
          extraData={lengthOf}
          keyExtractor={(video) => video.id}
          estimatedItemSize={80}
          // A recycled row would arrive still swiped open.
          recycleItems={false}
          contentContainerStyle={{ paddingBottom: bottom }}
          renderItem={({ item }) => <FavouriteRow video={item} lengthSec={lengthOf(item)} />}
        />
      )}
    </Screen>
  );
}
