import { isWorkout } from '@coach/core/catalogue/video';
import { SHORTEST_SEC } from '@coach/core/cut/length';
import type { Plan, PlanDay } from '@coach/core/plan/plan';
import Feather from 'lucide-react-native/icons/feather';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useStitchAhead } from '@/media/use-stitch-ahead';
import { Hero } from '@/planning/hero';
import { openDay, playDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Columns } from '@/ui/columns';
import { LEVEL_LABEL } from '@/ui/labels';

export function WorkoutHero({ plan, day }: { plan: Plan; day: PlanDay }): ReactNode {
  const [easier, setEasier] = useState(false);
  const [shorter, setShorter] = useState(false);
  const { title, video, length, timeline, swaps } = useDayWorkout(plan, day, { easier, shorter });
  const stitchNow = useStitchAhead(timeline);

  function start(): void {
    stitchNow();
    playDay(day, { easier, shorter });
  }

  return (
    <Hero
      label="Today’s workout"
      title={title}
      facts={[length, video && LEVEL_LABEL[video.level]]}
      video={video}
      swaps={swaps}
      link={{ label: `About ${title}`, onPress: () => openDay(day, { easier, shorter }) }}
      action={<Button label="Start" icon={Play} iconFilled disabled={!video} onPress={start} />}
    >
      {video && isWorkout(video) && (
        <Columns min={140}>
          <Chip label="Easier today" icon={Feather} selected={easier} onPress={() => setEasier(!easier)} />
          {video.durationSec > SHORTEST_SEC && (
            <Chip
              label="Shorter today"
              icon={Timer}
              selected={shorter}
              onPress={() => setShorter(!shorter)}
            />
          )}
        </Columns>
      )}
    </Hero>
  );
}
