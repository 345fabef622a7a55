import type { Video } from '@coach/core/catalogue/video';
import { filterVideos, isFiltering, NO_FILTERS, type Filters } from '@coach/core/library/filters';
import type { LengthOf } from '@coach/core/library/lengths';
import type { LegendListRef } from '@legendapp/list/react-native';
import { router, useScrollToTop } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { usePlaysOffline } from '@/media/use-plays-offline';
import { useOnline } from '@/services/use-online';
import { useRecords } from '@/store/use-records';
import { EmptyState } from '@/ui/empty-state';
import { plural } from '@/ui/format';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { useLengths } from '../use-lengths';
import { DownloadNote } from './download-note';
import { FilterChips } from './filter-chips';
import { SearchField } from './search-field';
import { WorkoutGrid } from './workout-grid';

/** The videos that pass her filters and, while she is offline, will play. */
function useVideos(filters: Filters, lengthOf: LengthOf): Video[] {
  const catalogue = useCatalogue();
  const fit = useRecords((records) => records.fit);
  const isOnline = useOnline();
  const playsOffline = usePlaysOffline(fit);
  const saved = useMemo(
    () => (isOnline ? null : new Set(catalogue.videos.filter(playsOffline))),
    [isOnline, catalogue, playsOffline],
  );
  return useMemo(
    () => filterVideos(catalogue, filters, fit, lengthOf).filter((video) => saved?.has(video) ?? true),
    [catalogue, filters, fit, lengthOf, saved],
  );
}

export function LibraryScreen(): ReactNode {
  const [filters, setFilters] = useState(NO_FILTERS);
  const lengthOf = useLengths();
  const videos = useVideos(filters, lengthOf);
  const grid = useRef<LegendListRef>(null);
  useScrollToTop(grid);

  // The chips are at the top of the list already, but the search box stays in view wherever she has scrolled.
  function search(query: string): void {
    setFilters({ ...filters, query });
    void grid.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const clear = isFiltering(filters) ? () => setFilters(NO_FILTERS) : undefined;

  const empty = clear ? (
    <EmptyState
      icon={SearchX}
      title="No workouts match"
      message="Try fewer words or fewer filters."
      action={{ label: 'Clear filters', onPress: clear }}
    />
  ) : (
    <EmptyState
      icon={CloudOff}
      title="Nothing is saved yet"
      message="Connect once, and I’ll save the workouts for next time."
    />
  );

  return (
    <Screen
      title="Library"
      label={plural(videos.length, 'workout')}
      action={<IconButton icon={Heart} label="Favourites" onPress={() => router.push('/favourites')} />}
      scroll={false}
    >
      <SearchField query={filters.query} onChange={search} />
      <WorkoutGrid
        ref={grid}
        videos={videos}
        lengthOf={lengthOf}
        empty={empty}
        header={
          <Stack gap={12}>
            <FilterChips
              filters={filters}
              onChange={setFilters}
              onClear={videos.length > 0 ? clear : undefined}
            />
            <DownloadNote />
          </Stack>
        }
      />
    </Screen>
  );
}
