import { isOutgrown } from '@coach/core/plan/offers';
import { useState, type ReactNode } from 'react';
import { AboutFields } from '@/profile/about-fields';
import { GoalFields } from '@/profile/goal-fields';
import { ScheduleFields } from '@/profile/schedule-fields';
import { useProfileForm } from '@/profile/use-profile-form';
import { useRecords, useRecordStore } from '@/store/use-records';
import { Button } from '@/ui/button';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { NewPlanOffer } from './new-plan-offer';

export function ProfileScreen(): ReactNode {
  const store = useRecordStore();
  const saved = useRecords((records) => records.profile);
  const form = useProfileForm(saved);
  const [offersPlan, setOffersPlan] = useState(false);
  const guard = useLeaveGuard(form.isDirty && !offersPlan);

  function save(): void {
    if (!saved || !form.answers) return;
    const profile = { ...saved, ...form.answers };
    if (!store.change(() => ({ profile }))) return;
    if (store.records().plans.some(({ plan }) => isOutgrown(plan, profile))) setOffersPlan(true);
    else guard.leave();
  }

  if (offersPlan) return <NewPlanOffer />;
  return (
    <Screen
      title="Profile"
      back
      narrow
      gap={24}
      footer={<Button label="Save" disabled={!form.answers} reason={form.problem} onPress={save} />}
    >
      <AboutFields form={form} />
      <Section title="Goal">
        <GoalFields form={form} />
      </Section>
      <ScheduleFields form={form} />
      {guard.question}
    </Screen>
  );
}
