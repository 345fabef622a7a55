/** Each way to break a hard rule. Where her calendar or her limits force a choice, the lighter one gives. */
const FAULTS = {
  unknown_video: { rule: 1, weight: 9, says: 'is not in the library' },
  wrong_calendar: { rule: 1, weight: 9, says: 'is not on the days that you chose' },
  too_few_workouts: { rule: 1, weight: 9, says: 'has fewer workouts than you asked for' },
  too_many_workouts: { rule: 1, weight: 9, says: 'has more workouts than you asked for' },
  too_short: { rule: 2, weight: 9, says: 'is shorter than your usual workout' },
  too_long: { rule: 2, weight: 9, says: 'is longer than your usual workout' },
  equipment: { rule: 3, weight: 9, says: 'uses equipment that you don’t have' },
  too_hard: { rule: 3, weight: 9, says: 'is above your level' },
  too_easy: { rule: 3, weight: 9, says: 'is below your level' },
  too_little_strength: { rule: 4, weight: 2, says: 'has fewer strength days than I’d plan' },
  too_much_strength: { rule: 4, weight: 5, says: 'has more strength days than I’d plan' },
  no_recovery: { rule: 5, weight: 5, says: 'works the same muscles two days running' },
  no_upper_body: { rule: 5, weight: 1, says: 'has no strength work for your upper body' },
  no_lower_body: { rule: 5, weight: 1, says: 'has no strength work for your lower body' },
  off_goal: { rule: 6, weight: 1, says: 'mixes strength and cardio differently from what your goal needs' },
  too_demanding: { rule: 7, weight: 5, says: 'has more hard days than I’d plan' },
  too_much_jumping: { rule: 7, weight: 5, says: 'has more jumping than I’d plan' },
  jumping_two_days: { rule: 7, weight: 5, says: 'has jumping two days running' },
  made_for_others: { rule: 8, weight: 9, says: 'is made for pregnancy or after birth' },
  unsuited: { rule: 8, weight: 9, says: 'has a lot in it that may not suit you' },
  no_pelvic_floor: { rule: 8, weight: 4, says: 'has no pelvic-floor work' },
} as const;

export type FaultKind = keyof typeof FAULTS;

export interface Fault {
  kind: FaultKind;
  rule: number;
  weight: number;
  week: number;
  videoId?: string;
  /** A sentence that can be shown to her, or sent back to the planner that erred. */
  message: string;
}

/** A fault of the video if one is given, and otherwise of the week. */
export function faultOf(kind: FaultKind, week: number, video?: { id: string; title: string }): Fault {
  const { rule, weight, says } = FAULTS[kind];
  return {
    kind,
    rule,
    weight,
    week,
    videoId: video?.id,
    message: `${video?.title ?? `Week ${week}`} ${says}.`,
  };
}
