import { displayNameSchema } from '@coach/core/account/display-name';
import type { Level } from '@coach/core/catalogue/terms';
import { parseAge } from '@coach/core/profile/age';
import { AGE, type Goal, type Profile, type Trainee } from '@coach/core/profile/profile';
import { traineeSchema } from '@coach/core/profile/schemas';
import { useState } from 'react';

interface Draft {
  name: string;
  age: string;
  fitnessLevel?: Level;
  goal?: Goal;
  daysPerWeek: number;
  minutesPerSession: number;
  weekdays?: number[];
}

export interface ProfileForm {
  draft: Draft;
  change: (fields: Partial<Draft>) => void;
  senior: boolean;
  /** What each group of fields still needs. */
  problems: { about?: string; goal?: string; schedule?: string };
  problem: string | undefined;
  /** Null while there is a problem. */
  answers: (Trainee & Pick<Profile, 'displayName'>) | null;
  isDirty: boolean;
}

function draftOf(profile: Profile | null): Draft {
  if (!profile) return { name: '', age: '', daysPerWeek: 3, minutesPerSession: 20 };
  return { ...traineeSchema.parse(profile), name: profile.displayName ?? '', age: String(profile.age) };
}

export function useProfileForm(profile: Profile | null): ProfileForm {
  const [typed, setTyped] = useState(() => draftOf(profile));
  const { age, problem: ageProblem } = parseAge(typed.age);
  const senior = age !== undefined && age >= AGE.senior;
  const draft: Draft = { ...typed, fitnessLevel: typed.fitnessLevel ?? (senior ? 'beginner' : undefined) };

  const { weekdays, daysPerWeek } = draft;
  const problems = {
    about: ageProblem ?? (draft.fitnessLevel ? undefined : 'Choose your fitness level'),
    goal: draft.goal ? undefined : 'Choose a goal',
    schedule: weekdays && weekdays.length !== daysPerWeek ? `Choose ${daysPerWeek} weekdays` : undefined,
  };
  const problem = problems.about ?? problems.goal ?? problems.schedule;
  const displayName = displayNameSchema.safeParse(draft.name).data;

  return {
    draft,
    change: (fields) => setTyped((before) => ({ ...before, ...fields })),
    senior,
    problems,
    problem,
    answers: problem ? null : { ...traineeSchema.parse({ ...draft, age }), weekdays, displayName },
    isDirty: JSON.stringify(typed) !== JSON.stringify(draftOf(profile)),
  };
}
