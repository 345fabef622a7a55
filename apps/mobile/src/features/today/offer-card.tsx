import type { CalendarDate } from '@coach/core/calendar/date';
import { offerFor, withOfferAccepted, withOfferDeclined } from '@coach/core/plan/offers';
import type { Offer, Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { newStamp } from '@/planning/stamp';
import { useFitting } from '@/planning/use-fitting';
import { useChangeSchedule } from '@/planning/use-schedule';
import { useChangeRecords, useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/stack';
import { Surface } from '@/ui/surface';
import { Text } from '@/ui/text';

const WORDS: Record<Offer, { title: string; message: string; yes: string }> = {
  pick_up: {
    title: 'Welcome back',
    message: 'I can start four weeks from today, beginning with the week where you left off.',
    yes: 'Pick up from today',
  },
  level_up: {
    title: 'Ready for the next level?',
    message:
      'Your workouts have felt comfortable for a while. I’ll bring in harder moves only if you say so.',
    yes: 'Move up a level',
  },
  step_up: {
    title: 'Ready for a little more?',
    message: 'Your plan has stayed the same for two weeks. I can add a few reps.',
    yes: 'Step up',
  },
};

export function OfferCard({ schedule, today }: { schedule: Schedule; today: CalendarDate }): ReactNode {
  const fitting = useFitting();
  const logs = useRecords((records) => records.logs);
  const change = useChangeRecords();
  const changeSchedule = useChangeSchedule();
  const offer = offerFor(schedule, logs, today, fitting.fit);
  if (!offer) return null;

  const accept = (): boolean =>
    change((training) => ({ plans: withOfferAccepted(training, today, fitting, newStamp()) }));
  const decline = (): boolean => changeSchedule((current) => withOfferDeclined(current, offer));
  const { title, message, yes } = WORDS[offer];
  return (
    <Surface gap={8}>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
      <Inline wrap gap={8}>
        <Button variant="secondary" label={yes} onPress={accept} />
        <Button variant="quiet" label="Not now" onPress={decline} />
      </Inline>
    </Surface>
  );
}
