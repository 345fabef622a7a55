import { parseInviteCode } from '@coach/core/live/invite-code';
import type { Fit } from '@coach/core/profile/fit';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { GenerationView } from '@/planning/generation-view';
import { useGeneration } from '@/planning/use-generation';
import { AboutFields } from '@/profile/about-fields';
import { FitFields } from '@/profile/fit-fields';
import { GoalFields } from '@/profile/goal-fields';
import { ScheduleFields } from '@/profile/schedule-fields';
import { useProfileForm } from '@/profile/use-profile-form';
import { newId } from '@/store/new-id';
import { useRecords } from '@/store/use-records';
import { goBack } from '@/ui/back-button';
import { Button } from '@/ui/button';
import { useHardwareBack } from '@/ui/hardware-back';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Note } from '@/ui/note';
import { Screen } from '@/ui/screen';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { StepHero } from './step-hero';
import { STEPS } from './steps';

export function OnboardingScreen(): ReactNode {
  const invite = parseInviteCode(String(useLocalSearchParams().join ?? ''));
  const profile = useRecords((records) => records.profile);
  const storedFit = useRecords((records) => records.fit);
  const form = useProfileForm(profile);
  const [chosenFit, setFit] = useState<Fit>();
  const [index, setIndex] = useState(0);
  const [firstProfile] = useState(profile);
  // A profile that a restore brings supersedes her answers here.
  const guard = useLeaveGuard(profile === firstProfile && (form.isDirty || chosenFit !== undefined));
  const generation = useGeneration(() =>
    guard.leave(() => (invite ? router.replace(`/join/${invite}`) : router.dismissTo('/plan'))),
  );

  const step = STEPS[index] ?? STEPS[0];
  const firstFit: Fit = profile ? storedFit : { equipment: [], limits: form.senior ? ['no_jumping'] : [] };
  const fit = chosenFit ?? firstFit;
  const generating = generation.status !== 'idle';
  const stepBack = index > 0 ? () => setIndex(index - 1) : undefined;
  useHardwareBack(generating ? generation.cancel : stepBack);

  function generate(): void {
    if (!form.answers) return;
    const identity = profile ?? { id: newId(), createdAt: new Date().toISOString() };
    generation.start({ profile: { ...identity, ...form.answers }, fit });
  }

  if (generating) {
    return (
      <Screen narrow title="Your plan" back={generation.cancel}>
        <GenerationView generation={generation} />
        {guard.question}
      </Screen>
    );
  }

  const last = step.name === 'fit';
  const problem = step.name === 'fit' ? form.problem : form.problems[step.name];
  return (
    <Screen
      key={step.name}
      narrow
      gap={20}
      title={step.title}
      hero={
        <StepHero
          step={index + 1}
          steps={STEPS.length}
          picture={step.picture}
          onBack={stepBack ?? (profile ? goBack : undefined)}
        />
      }
      footer={
        <Button
          label={last ? 'Generate my plan' : 'Continue'}
          disabled={problem !== undefined}
          reason={problem}
          onPress={last ? generate : () => setIndex(index + 1)}
        />
      }
    >
      <Stack gap={4}>
        <Text variant="display" level={1}>
          {step.title}
        </Text>
        <Text color="muted">{step.lead}</Text>
      </Stack>
      {invite && index === 0 && (
        <Note icon={Users}>
          Your invite is waiting. Four quick steps first, so that the workout fits you.
        </Note>
      )}
      {step.name === 'about' && <AboutFields form={form} />}
      {step.name === 'goal' && <GoalFields form={form} />}
      {step.name === 'schedule' && <ScheduleFields form={form} />}
      {step.name === 'fit' && <FitFields fit={fit} onChange={setFit} />}
      {index === 0 && !profile && !invite && (
        <Inline wrap justify="center">
          <Button variant="quiet" label="Restore from a backup" onPress={() => router.push('/restore')} />
          <Button variant="quiet" label="Privacy" onPress={() => router.push('/privacy')} />
        </Inline>
      )}
      {guard.question}
    </Screen>
  );
}
