import { DISPLAY_NAME_LENGTH } from '@coach/core/account/display-name';
import { LEVELS, type Level } from '@coach/core/catalogue/terms';
import { parseAge } from '@coach/core/profile/age';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { Columns } from '@/ui/columns';
import { Field } from '@/ui/field';
import { LEVEL_LABEL } from '@/ui/labels';
import { Note } from '@/ui/note';
import { Section } from '@/ui/section';
import { Segmented } from '@/ui/segmented';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import type { ProfileForm } from './use-profile-form';

const LEVEL_OPTIONS = LEVELS.map((level) => ({ value: level, label: LEVEL_LABEL[level] }));

const LEVEL_MEANING: Record<Level, string> = {
  beginner: 'You’re new to exercise, or coming back after a break.',
  intermediate: 'You work out most weeks and know the basic moves.',
  advanced: 'You train hard and often, and want a challenge.',
};

export function AboutFields({ form: { draft, change, senior } }: { form: ProfileForm }): ReactNode {
  const [leftAge, setLeftAge] = useState(false);
  // The first digit of 30 is not yet a mistake.
  const ageFinished = leftAge || draft.age.trim().length > 1;

  return (
    <Stack gap={24}>
      <Stack gap={12}>
        <Columns gap={12}>
          <Field
            label="Age"
            unit="years"
            inputMode="numeric"
            value={draft.age}
            onChangeText={(age) => change({ age })}
            onBlur={() => setLeftAge(draft.age !== '')}
            error={ageFinished ? parseAge(draft.age).problem : undefined}
          />
          <Field
            label="Name"
            optional
            autoComplete="given-name"
            autoCapitalize="words"
            maxLength={DISPLAY_NAME_LENGTH}
            value={draft.name}
            onChangeText={(name) => change({ name })}
          />
        </Columns>
        {senior && (
          <Note icon={Stethoscope}>
            Please consult a professional, such as your doctor, before you start a new exercise routine.
          </Note>
        )}
      </Stack>
      <Section title="Fitness level">
        <Segmented
          label="Fitness level"
          variant="label"
          columns={3}
          options={LEVEL_OPTIONS}
          value={draft.fitnessLevel}
          onChange={(fitnessLevel) => change({ fitnessLevel })}
        />
        <Text variant="small" color="muted">
          {draft.fitnessLevel
            ? LEVEL_MEANING[draft.fitnessLevel]
            : 'Not sure? Start lower, and I’ll adjust as you go.'}
        </Text>
      </Section>
    </Stack>
  );
}
