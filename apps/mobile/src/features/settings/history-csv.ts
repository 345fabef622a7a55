import { minutesOf } from '@coach/core/calendar/minutes';
import type { WorkoutLog } from '@coach/core/records/log';
import { unparse } from 'papaparse';

/** Without this mark Excel reads the file in a legacy code page, and mangles accents. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses a formula that runs over several lines. */
const FORMULA = /^\s*[=+\-@\t\r]/;

const yesOrNo = (answer: boolean): string => (answer ? 'Yes' : 'No');

/** Her history for a spreadsheet. Where decimals take a comma, spreadsheets split columns at semicolons. */
export function historyCsv(logs: readonly WorkoutLog[], usesDecimalComma: boolean): string {
  const decimal = (value: number | undefined): string | undefined =>
    value?.toString().replace('.', usesDecimalComma ? ',' : '.');
  const columns: Record<string, (log: WorkoutLog) => string | number | undefined> = {
    Date: (log) => log.date,
    Workout: (log) => log.title,
    Minutes: minutesOf,
    Completed: (log) => yesOrNo(log.completed),
    Effort: (log) => log.effort,
    Reps: (log) => log.reps,
    'Weight lifted': (log) => decimal(log.weight?.amount),
    Unit: (log) => log.weight?.unit,
    'Weight lifted (kg)': (log) => decimal(log.weightKg),
    'With a friend': (log) => yesOrNo(log.liveSessionId !== undefined),
    Notes: (log) => log.notes,
  };
  const rows = logs.map((log) => Object.values(columns).map((cellOf) => cellOf(log)));
  const options = { delimiter: usesDecimalComma ? ';' : ',', quotes: true, escapeFormulae: FORMULA };
  return BYTE_ORDER_MARK + unparse([Object.keys(columns), ...rows], options);
}
