import { edited, ruleBroken, type Edit } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import type { Fault } from '@coach/core/plan/rules/fault';
import { showToast } from '@/ui/toast';
import { useFitting } from './use-fitting';
import { useChangeSchedule } from './use-schedule';
import { useToday } from './use-today';

const CONFIRMATIONS: Record<Edit['type'], string> = {
  swap: 'Plan updated',
  move: 'Workout moved',
  rest: 'That’s a rest day now',
  delete: 'Workout deleted',
  put_back: 'Workout put back',
  skip: 'Workout skipped',
  unskip: 'Workout put back',
};

/** Applies her edit to a day and offers to undo it. Gives back the hard rule that it broke, if any. */
export function useEditDay(): (day: PlanDay, edit: Edit) => Fault | undefined {
  const changeSchedule = useChangeSchedule();
  const fitting = useFitting();
  const today = useToday();

  const restore = (before: Schedule): boolean =>
    changeSchedule((current) => (current.plan.id === before.plan.id ? before : current));

  return (day, edit) => {
    let step: { before: Schedule; after: Schedule } | undefined;
    const saved = changeSchedule((before) => {
      step = { before, after: edited(before, day.id, edit, today, fitting) };
      return step.after;
    });
    if (!saved || !step) return undefined;

    const { before, after } = step;
    showToast(CONFIRMATIONS[edit.type], { label: 'Undo', onPress: () => restore(before) });
    return ruleBroken(before, after, fitting);
  };
}
