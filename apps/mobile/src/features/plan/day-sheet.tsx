import type { CalendarDate } from '@coach/core/calendar/date';
import { longDate } from '@coach/core/calendar/format';
import { editsFor, type Edit } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import { useState, type ReactNode } from 'react';
import { VideoThumbnail } from '@/media/video-thumbnail';
import { lookOf, targetsLabel } from '@/planning/day-look';
import { playDay } from '@/planning/routes';
import { useDayWorkout } from '@/planning/use-day-workout';
import { factsLine } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { DayMenu } from './day-menu';
import { MovePicker } from './move-picker';
import { SwapPicker } from './swap-picker';

export type DayStep = 'menu' | 'swap' | 'move';

interface Props {
  schedule: Schedule;
  day: PlanDay;
  today: CalendarDate;
  firstStep: DayStep;
  onEdit: (edit: Edit) => void;
  onClose: () => void;
}

/** The menu and its two pickers share one sheet, because iOS cannot present a second while the first closes. */
export function DaySheet({ schedule, day, today, firstStep, onEdit, onClose }: Props): ReactNode {
  const [step, setStep] = useState(firstStep);
  const { title, video, length, swaps } = useDayWorkout(schedule.plan, day);
  const titles = {
    menu: day.videoId ? title : lookOf(day, today).label,
    swap: day.videoId ? 'Swap workout' : 'Add a workout',
    move: 'Move to',
  };

  function makeUp(): void {
    onClose();
    playDay(day);
  }

  return (
    <Sheet
      title={titles[step]}
      subtitle={factsLine(
        step === 'menu'
          ? [longDate(day.date), length, targetsLabel(day)]
          : [longDate(day.date), video?.title],
      )}
      leading={video && <VideoThumbnail video={video} swaps={swaps} size={56} />}
      onClose={onClose}
    >
      {step === 'menu' && (
        <DayMenu
          day={day}
          edits={editsFor(schedule, day, today)}
          onChoose={(type) => (type === 'swap' || type === 'move' ? setStep(type) : onEdit({ type }))}
          onMakeUp={makeUp}
        />
      )}
      {step === 'swap' && (
        <SwapPicker schedule={schedule} day={day} onPick={(videoId) => onEdit({ type: 'swap', videoId })} />
      )}
      {step === 'move' && (
        <MovePicker
          schedule={schedule}
          day={day}
          today={today}
          onPick={(toDayId) => onEdit({ type: 'move', toDayId })}
        />
      )}
    </Sheet>
  );
}
