import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { Choice } from '@/ui/choice';
import { GOAL_LABEL } from '@/ui/labels';
import { Medallion } from '@/ui/medallion';
import { Stack } from '@/ui/stack';
import type { ProfileForm } from './use-profile-form';

const GOALS = [
  { goal: 'toning', icon: Dumbbell, tone: 'strength', description: 'Strength to lift, carry, stand tall' },
  { goal: 'endurance', icon: Mountain, tone: 'stretching', description: 'More breath for stairs and hills' },
  { goal: 'weight_loss', icon: HeartPulse, tone: 'cardio', description: 'Cardio with full-body moves' },
] as const;

export function GoalFields({ form }: { form: ProfileForm }): ReactNode {
  return (
    <Stack gap={8} role="radiogroup" aria-label="Goal">
      {GOALS.map(({ goal, icon, tone, description }) => (
        <Choice
          key={goal}
          title={GOAL_LABEL[goal]}
          description={description}
          leading={<Medallion of={icon} tone={tone} />}
          selected={form.draft.goal === goal}
          onPress={() => form.change({ goal })}
        />
      ))}
    </Stack>
  );
}
