import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { GenerationView } from '@/planning/generation-view';
import { NoPlanCard } from '@/planning/no-plan-card';
import { useGeneration } from '@/planning/use-generation';
import { useSchedule } from '@/planning/use-schedule';
import { useRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { GOAL_LABEL } from '@/ui/labels';
import { Screen } from '@/ui/screen';
import { PlanNotes } from './plan-notes';
import { PlanWeeks } from './plan-weeks';

export function PlanScreen(): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const profile = useRecords((records) => records.profile);
  const schedule = useSchedule();
  const generation = useGeneration();

  if (generation.status !== 'idle') {
    return (
      <Screen title="Plan">
        <GenerationView generation={generation} />
      </Screen>
    );
  }
  if (!schedule || !profile) {
    return (
      <Screen narrow title="Plan">
        <NoPlanCard />
      </Screen>
    );
  }

  const { plan } = schedule;
  const askToRegenerate = (): void => setIsAsking(true);
  const regenerate = (): void => {
    setIsAsking(false);
    generation.renew();
  };
  return (
    <Screen
      title="Plan"
      label={`${GOAL_LABEL[plan.goal]} · ${plan.trainee.daysPerWeek} days a week`}
      action={<Button variant="secondary" label="Regenerate" icon={RefreshCw} onPress={askToRegenerate} />}
    >
      <PlanNotes plan={plan} profile={profile} onRegenerate={askToRegenerate} />
      <PlanWeeks key={`${plan.id} ${plan.paces.length}`} schedule={schedule} />
      {isAsking && (
        <ConfirmSheet
          title="Replace your plan?"
          message={`I’ll make four new weeks from today${plan.manuallyEdited ? ', without your edits' : ''}. Your logs and your progress stay.`}
          confirmLabel="Regenerate"
          cancelLabel="Keep this plan"
          onConfirm={regenerate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
