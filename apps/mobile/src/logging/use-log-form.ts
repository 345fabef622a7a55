import type { LogAnswer } from '@coach/core/records/log';
import { draftOf, readDraft, type LogDraft, type ReadDraft } from '@coach/core/records/log-draft';
import type { Unit } from '@coach/core/records/weight';
import { useState } from 'react';
import { useUnits } from '@/store/use-units';
import { useDraft, type Draft } from './use-draft';

interface Start extends Partial<LogAnswer> {
  /** Such a workout counts only if she says so herself. */
  playedUnderHalf?: boolean;
}

export interface LogForm extends Draft<LogDraft>, ReadDraft {
  unit: Unit;
  playedUnderHalf: boolean;
}

export function useLogForm({ playedUnderHalf = false, ...answer }: Start): LogForm {
  // Held for the life of the form, or a change in another tab would give her figure a new meaning.
  const [unit] = useState(useUnits());
  const form = useDraft(draftOf(answer, unit));
  return { ...form, ...readDraft(form.draft, unit, answer.weight), unit, playedUnderHalf };
}
