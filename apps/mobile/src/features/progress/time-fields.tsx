import type { ReactNode } from 'react';
import { Columns } from '@/ui/columns';
import { Field } from '@/ui/field';
import { MomentPicker } from '@/ui/moment-picker';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { TimeForm } from './use-time-form';

export function TimeFields({ form }: { form: TimeForm }): ReactNode {
  const { draft, problems, today, set } = form;
  return (
    <Columns gap={12} min={160}>
      <Stack gap={4}>
        <Text variant="label">Date</Text>
        <MomentPicker
          label="Date"
          mode="date"
          value={draft.date}
          latest={today}
          onChange={(date) => set({ date })}
        />
        {problems.date !== undefined && (
          <Text variant="small" color="danger" role="alert">
            {problems.date}
          </Text>
        )}
      </Stack>
      <Field
        label="Length"
        unit="min"
        inputMode="decimal"
        value={draft.minutes}
        error={problems.minutes}
        onChangeText={(minutes) => set({ minutes })}
      />
    </Columns>
  );
}
