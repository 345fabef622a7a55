import { isOutgrown } from '@coach/core/plan/offers';
import { openWeek } from '@coach/core/plan/pace';
import type { Plan } from '@coach/core/plan/plan';
import type { Profile } from '@coach/core/profile/profile';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { CapsNote } from '@/planning/caps-note';
import { Note } from '@/ui/note';

interface Props {
  plan: Plan;
  profile: Profile;
  onRegenerate: () => void;
}

/** What she should know about the plan as a whole. */
export function PlanNotes({ plan, profile, onRegenerate }: Props): ReactNode {
  if (plan.status === 'completed') {
    return (
      <Note icon={Flag} action={{ label: 'What’s next', onPress: () => router.navigate('/') }}>
        These four weeks are over.
      </Note>
    );
  }
  return (
    <>
      {isOutgrown(plan, profile) && (
        <Note icon={UserPen} action={{ label: 'Make a new one', onPress: onRegenerate }}>
          Your profile has changed since I made this plan.
        </Note>
      )}
      {plan.source === 'template' && openWeek(plan) === 1 && (
        <Note icon={Info}>
          This is a standard plan for your level and goal. It still adapts to you every week.
        </Note>
      )}
      <CapsNote plan={plan} />
    </>
  );
}
