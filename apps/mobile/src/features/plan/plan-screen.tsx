import { router, useLocalSearchParams } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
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

/** The question lives in the address, so that other screens can lead straight to it. */
const askToRegenerate = (): void => router.setParams({ regenerate: '1' });
const stopAsking = (): void => router.setParams({ regenerate: undefined });

export function PlanScreen(): ReactNode {
  const { regenerate: isAsking } = useLocalSearchParams<{ regenerate?: string }>();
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
  const regenerate = (): void => {
    stopAsking();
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
      {isAsking === '1' && (
        <ConfirmSheet
          title="Replace your plan?"
          message={`I’ll make four new weeks from today${plan.manuallyEdited ? ', without your edits' : ''}. Your logs and your progress stay.`}
          confirmLabel="Regenerate"
          cancelLabel="Keep this plan"
          onConfirm={regenerate}
          onClose={stopAsking}
        />
      )}
    </Screen>
  );
}
