import type { CalendarDate } from '@coach/core/calendar/date';
import type { Video } from '@coach/core/catalogue/video';
import { searchVideos } from '@coach/core/library/search';
import { likelyWorkouts } from '@coach/core/progress/likely-workouts';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { VideoRow } from '@/media/video-row';
import { useRecordStore } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';

const MOST_SHOWN = 8;

interface Props {
  date: CalendarDate;
  value: Video | undefined;
  onChange: (video: Video | undefined) => void;
}

export function WorkoutPicker({ date, value, onChange }: Props): ReactNode {
  const catalogue = useCatalogue();
  const store = useRecordStore();
  const [query, setQuery] = useState('');

  if (value) {
    return (
      <VideoRow
        video={value}
        action={<Button variant="secondary" label="Change" onPress={() => onChange(undefined)} />}
      />
    );
  }
  const isSearching = query.trim() !== '';
  const found = isSearching
    ? searchVideos(catalogue, query)
    : likelyWorkouts(store.records(), date).flatMap((id) => catalogue.videoById.get(id) ?? []);
  return (
    <Stack gap={8}>
      <Field
        label="Which workout did you do?"
        icon={Search}
        placeholder="Search workouts"
        autoCorrect={false}
        value={query}
        hint={isSearching && found.length === 0 ? 'No workouts match. Try fewer words.' : undefined}
        onChangeText={setQuery}
      />
      <Stack>
        {found.slice(0, MOST_SHOWN).map((video) => (
          <VideoRow key={video.id} video={video} chevron onPress={() => onChange(video)} />
        ))}
      </Stack>
    </Stack>
  );
}
