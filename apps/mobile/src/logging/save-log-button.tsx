import type { LogAnswer } from '@coach/core/records/log';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { ErrorNote } from '@/ui/note';
import { Stack } from '@/ui/stack';
import type { LogForm } from './use-log-form';

interface Props {
  form: LogForm;
  label?: string;
  /** What she still has to do outside the form before it can be saved. */
  waitingFor?: string;
  /** Says whether the log was saved. */
  onSave: (answer: LogAnswer) => boolean;
}

export function SaveLogButton({ form, label = 'Save workout', waitingFor, onSave }: Props): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const { answer, draft } = form;
  return (
    <Stack gap={8}>
      {hasFailed && <ErrorNote message="Not saved yet. Your answers are still here." />}
      <Button
        label={label}
        disabled={!answer || waitingFor !== undefined}
        reason={
          waitingFor ?? (draft.effort === undefined ? 'Choose how hard it felt.' : 'Check the marked field.')
        }
        onPress={answer && (() => setHasFailed(!onSave(answer)))}
      />
    </Stack>
  );
}
