import { longDate } from '@coach/core/calendar/format';
import { isWorkout } from '@coach/core/catalogue/video';
import { descriptionOf } from '@coach/core/cut/description';
import type { Plan, PlanDay } from '@coach/core/plan/plan';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { targetsLabel } from '@/planning/day-look';
import { Hero } from '@/planning/hero';
import { openDay, playDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { usePlannedDay } from '@/planning/use-planned-day';
import { Button } from '@/ui/button';
import { LEVEL_LABEL } from '@/ui/labels';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** The second pane, on wide windows. */
export function DayPreview({ plan, day }: { plan: Plan; day: PlanDay }): ReactNode {
  const catalogue = useCatalogue();
  const { title, video, length, timeline, swaps, log } = useDayWorkout(plan, day);
  // A done day has no cut to hold the description against, so it shows none.
  const description =
    video && isWorkout(video) ? timeline && descriptionOf(video, catalogue, timeline) : video?.description;
  const countsNow = usePlannedDay(day.videoId ?? '', day.id)?.id === day.id;
  const startLabel = day.status === 'missed' ? 'Make it up' : 'Start';
  return (
    <Stack grow>
      <Hero
        label={longDate(day.date)}
        title={title}
        facts={[length, video && LEVEL_LABEL[video.level], log ? `Effort ${log.effort}` : targetsLabel(day)]}
        video={video}
        swaps={swaps}
        action={
          countsNow ? (
            <Button label={startLabel} icon={Play} iconFilled onPress={() => playDay(day)} />
          ) : undefined
        }
      >
        {Boolean(description) && <Text>{description}</Text>}
        <Button
          variant="secondary"
          label={log ? 'See your log' : 'See what’s inside'}
          onPress={() => openDay(day, { log })}
        />
      </Hero>
    </Stack>
  );
}
