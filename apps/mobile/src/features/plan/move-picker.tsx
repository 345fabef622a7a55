import type { CalendarDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import { moveTargets } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { lookOf } from '@/planning/day-look';
import { Row } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

interface Props {
  schedule: Schedule;
  day: PlanDay;
  today: CalendarDate;
  onPick: (dayId: string) => void;
}

export function MovePicker({ schedule, day, today, onPick }: Props): ReactNode {
  const { videoById } = useCatalogue();
  const targets = moveTargets(schedule, day, today);
  const weeks = [...new Set(targets.map(({ week }) => week))];

  function rowFor(target: PlanDay): ReactNode {
    const video = videoById.get(target.videoId ?? '');
    return (
      <Row
        key={target.id}
        title={longDate(target.date)}
        detail={video ? `Changes places with ${video.title}` : lookOf(target, today).label}
        value={target.date === today ? 'Today' : undefined}
        onPress={() => onPick(target.id)}
      />
    );
  }

  return weeks.map((week) => (
    <RowGroup key={week} title={`Week ${week}`}>
      {targets.filter((target) => target.week === week).map(rowFor)}
    </RowGroup>
  ));
}
