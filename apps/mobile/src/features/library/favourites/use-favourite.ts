import type { Favourite } from '@coach/core/records/favourite';
import { useChangeRecords, useRecords } from '@/store/use-records';

interface FavouriteControls {
  favourite: Favourite | undefined;
  /** Both say whether the change was saved. Adding it with its old date puts it back where it was. */
  add: (addedAt?: string) => boolean;
  remove: () => boolean;
}

export function useFavourite(videoId: string): FavouriteControls {
  const change = useChangeRecords();
  const favourite = useRecords(({ favourites }) => favourites.find((each) => each.videoId === videoId));
  const replaceWith = (...added: Favourite[]): boolean =>
    change(({ favourites }) => ({
      favourites: [...added, ...favourites.filter((each) => each.videoId !== videoId)],
    }));
  return {
    favourite,
    add: (addedAt = new Date().toISOString()) => replaceWith({ videoId, addedAt }),
    remove: () => replaceWith(),
  };
}
