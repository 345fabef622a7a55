import type { LogAnswer } from '@coach/core/records/log';
import { draftOf, readDraft, type LogDraft, type ReadDraft } from '@coach/core/records/log-draft';
import type { Unit } from '@coach/core/records/weight';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { useUnits } from '@/store/use-units';

interface Start extends Partial<LogAnswer> {
  /** Such a workout counts only if she says so herself. */
  playedUnderHalf?: boolean;
}

export interface LogForm extends ReadDraft {
  draft: LogDraft;
  unit: Unit;
  playedUnderHalf: boolean;
  isDirty: boolean;
  set: (changes: Partial<LogDraft>) => void;
}

export function useLogForm({ playedUnderHalf = false, ...answer }: Start): LogForm {
  // Held for the life of the form, or a change in another tab would give her figure a new meaning.
  const [unit] = useState(useUnits());
  const [changes, setChanges] = useState<Partial<LogDraft>>({});
  const start = draftOf(answer, unit);
  const draft = { ...start, ...changes };
  return {
    ...readDraft(draft, unit, answer.weight),
    draft,
    unit,
    playedUnderHalf,
    isDirty: !shallow(draft, start),
    set: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
  };
}
