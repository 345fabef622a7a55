import { lastWeight } from '@coach/core/records/log';
import { weightLabel } from '@coach/core/records/weight';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Columns } from '@/ui/columns';
import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { EffortPicker } from './effort-picker';
import type { LogForm } from './use-log-form';

const QUESTION = 'Did you complete it?';
const ANSWERS = [
  { value: true, label: 'Yes, completed', icon: Check },
  { value: false, label: 'Stopped early', icon: Check },
];

export function LogFields({ form }: { form: LogForm }): ReactNode {
  const { draft, problems, unit, set } = form;
  const lastUsed = useRecords(({ logs }) => lastWeight(logs));
  return (
    <Stack gap={20}>
      <Section title={QUESTION}>
        <Segmented
          label={QUESTION}
          options={ANSWERS}
          value={draft.completed}
          onChange={(completed) => set({ completed })}
        />
        {form.playedUnderHalf && (
          <Text variant="small" color="muted">
            You played less than half, so it counts as completed only if you say so.
          </Text>
        )}
      </Section>
      <EffortPicker value={draft.effort} onChange={(effort) => set({ effort })} />
      <Stack gap={12}>
        <Columns gap={12} min={152}>
          <Field
            label="Reps"
            optional
            unit="reps"
            inputMode="numeric"
            value={draft.reps}
            error={problems.reps}
            onChangeText={(reps) => set({ reps })}
          />
          <Field
            label="Weight lifted"
            optional
            unit={unit}
            inputMode="decimal"
            value={draft.weight}
            hint={lastUsed && `Last used: ${weightLabel(lastUsed, unit)}`}
            error={problems.weight}
            onChangeText={(weight) => set({ weight })}
          />
        </Columns>
        <Field
          label="Notes"
          optional
          multiline
          value={draft.notes}
          error={problems.notes}
          onChangeText={(notes) => set({ notes })}
        />
      </Stack>
    </Stack>
  );
}
