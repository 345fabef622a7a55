import { levelEarned, stoppedAt } from '@coach/core/plan/offers';
import type { Schedule } from '@coach/core/plan/plan';
import { recapOf } from '@coach/core/plan/recap';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import type { Generation } from '@/planning/use-generation';
import { useToday } from '@/planning/use-today';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Columns } from '@/ui/columns';
import { Medallion } from '@/ui/medallion';
import { Stat } from '@/ui/stat';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';

const WORDS = {
  finished: { title: 'That was your four weeks', next: 'Start my next plan' },
  back: { title: 'Welcome back', next: 'Pick up from today' },
};

/** The end of a plan, and the way into the next. */
export function RecapCard({
  schedule,
  generation,
}: {
  schedule: Schedule;
  generation: Generation;
}): ReactNode {
  const ownLevel = useRecords(({ profile }) => profile?.fitnessLevel);
  const fit = useRecords((records) => records.fit);
  const logs = useRecords((records) => records.logs);
  const today = useToday();

  const { done, planned, minutes, summary } = recapOf(schedule, logs, fit);
  const words = stoppedAt(schedule, logs, today) ? WORDS.back : WORDS.finished;
  const hasChangedLevel = ownLevel !== schedule.plan.trainee.fitnessLevel;
  const nextLevel = hasChangedLevel ? undefined : levelEarned(schedule.plan, fit);

  return (
    <Surface radius="panel" padding={20} gap={12}>
      <Medallion of={Flag} />
      <Text variant="title" level={2}>
        {words.title}
      </Text>
      <Text color="muted">{summary}</Text>
      <Columns min={112}>
        <Stat label="Workouts done" value={done} unit={` of ${planned}`} />
        <Stat label="Minutes moved" value={minutes} />
      </Columns>
      {nextLevel && (
        <Button
          label={`Move up to ${nextLevel}`}
          onPress={() => generation.renew({ fitnessLevel: nextLevel })}
        />
      )}
      <Button
        variant={nextLevel ? 'secondary' : 'primary'}
        label={nextLevel ? 'Carry on as I am' : words.next}
        onPress={() => generation.renew()}
      />
    </Surface>
  );
}
