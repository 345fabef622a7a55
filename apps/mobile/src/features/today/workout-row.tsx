import type { Plan, PlanDay } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { openDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { factsLine } from '@/ui/format';
import { Row } from '@/ui/row';

/** Another day's workout, leading to its page. */
export function WorkoutRow({ plan, day, when }: { plan: Plan; day: PlanDay; when: string }): ReactNode {
  const { title, video, length, swaps } = useDayWorkout(plan, day);
  return (
    <Row
      chevron
      title={title}
      detail={factsLine([when, length])}
      leading={<VideoThumbnail video={video} swaps={swaps} size={44} />}
      onPress={() => openDay(day)}
    />
  );
}
