import { currentSchedule } from '@coach/core/plan/days';
import { edited, ruleBroken, type Edit } from '@coach/core/plan/edits';
import type { PlanDay, Schedule } from '@coach/core/plan/plan';
import { useRecordStore } from '@/store/use-records';
import type { Action } from '@/ui/note';
import { dismissToast, showToast } from '@/ui/toast';
import { useFitting } from './use-fitting';
import { useChangeSchedule } from './use-schedule';
import { useToday } from './use-today';

/** A gentle word on an edit that broke a hard rule. */
export interface Remark {
  message: string;
  undo: Action;
  /** The plan that it is about. */
  schedule: Schedule;
}

const CONFIRMATIONS: Record<Edit['type'], string> = {
  swap: 'Plan updated',
  move: 'Workout moved',
  rest: 'That’s a rest day now',
  delete: 'Workout deleted',
  put_back: 'Workout put back',
  skip: 'Workout skipped',
  unskip: 'Workout put back',
};

const toastRemark = ({ message, undo }: Remark): void => showToast(message, undo);

/** Applies her edit to a day, and confirms it with a way to undo it. */
export function useEditDay(): (day: PlanDay, edit: Edit, onRemark?: (remark: Remark) => void) => void {
  const { records } = useRecordStore();
  const changeSchedule = useChangeSchedule();
  const fitting = useFitting();
  const today = useToday();

  return (day, edit, onRemark = toastRemark) => {
    const before = currentSchedule(records().plans);
    changeSchedule((current) => edited(current, day.id, edit, today, fitting));
    const after = currentSchedule(records().plans);
    if (!before || !after || after === before) return;

    // An Undo that lingers on screen must not take a newer edit or a settled week with it.
    const restore = (current: Schedule): Schedule => (current === after ? before : current);
    const undo = { label: 'Undo', onPress: () => changeSchedule(restore) };
    dismissToast();
    const fault = ruleBroken(before, after, fitting);
    if (fault)
      onRemark({ message: `${fault.message} It’s your plan, so your change stands.`, undo, schedule: after });
    else showToast(CONFIRMATIONS[edit.type], undo);
  };
}
