import { CATEGORIES, type Category } from '@coach/core/catalogue/terms';
import { searchVideos } from '@coach/core/library/search';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import { isBarred } from '@coach/core/plan/refit';
import { suggestionsFor } from '@coach/core/plan/suggestions';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState, type ReactNode } from 'react';
import { VideoRow } from '@/media/video-row';
import { useFitting } from '@/planning/use-fitting';
import { CATEGORY_LOOK } from '@/ui/category';
import { Chip } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Divided } from '@/ui/row-group';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';

const MOST_SHOWN = 30;

interface Props {
  schedule: Schedule;
  day: PlanDay;
  onPick: (videoId: string) => void;
}

function captionFor(count: number, isSearching: boolean): string {
  if (count === 0)
    return isSearching ? 'No workouts match. Try fewer words.' : 'Nothing to suggest. Try a search.';
  if (!isSearching) return 'These suit you';
  return count > MOST_SHOWN
    ? `The first ${MOST_SHOWN} of ${count}. Add a word to narrow them.`
    : 'From the library';
}

export function SwapPicker({ schedule, day, onPick }: Props): ReactNode {
  const fitting = useFitting();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Category>();
  const suggested = useMemo(() => suggestionsFor(schedule, day, fitting), [schedule, day, fitting]);

  const isSearching = query.trim() !== '';
  const found = isSearching ? searchVideos(fitting.catalogue, query) : suggested;
  const videos = found.filter(
    (video) => (!category || video.category === category) && !isBarred(video, fitting),
  );

  return (
    <>
      <Field
        labelHidden
        label="Search the whole library"
        placeholder="Search library"
        icon={Search}
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={setQuery}
      />
      <Inline wrap gap={4}>
        {CATEGORIES.map((each) => (
          <Chip
            key={each}
            label={CATEGORY_LOOK[each].label}
            category={each}
            selected={each === category}
            onPress={() => setCategory(each === category ? undefined : each)}
          />
        ))}
      </Inline>
      <Text variant="label" color="muted" role="status">
        {captionFor(videos.length, isSearching)}
      </Text>
      <Divided>
        {videos.slice(0, MOST_SHOWN).map((video) => (
          <VideoRow key={video.id} video={video} onPress={() => onPick(video.id)} />
        ))}
      </Divided>
    </>
  );
}
