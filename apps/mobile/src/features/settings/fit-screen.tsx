import { refittedAfresh } from '@coach/core/plan/refit';
import type { Fit } from '@coach/core/profile/fit';
import { useState, type ReactNode } from 'react';
import { useFitting } from '@/planning/use-fitting';
import { FitFields } from '@/profile/fit-fields';
import { useChangeRecords } from '@/store/use-records';
import { Button } from '@/ui/button';
import { useLeaveGuard } from '@/ui/leave-guard';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';

const answersOf = ({ equipment, limits }: Fit): string => [...equipment, ...limits].sort().join();

export function FitScreen(): ReactNode {
  const { fit: saved, ...library } = useFitting();
  const change = useChangeRecords();
  const [fit, setFit] = useState(saved);
  const isDirty = answersOf(fit) !== answersOf(saved);
  const guard = useLeaveGuard(isDirty);

  function save(): void {
    if (!isDirty) return guard.leave();
    const isSaved = change(({ plans }) => ({
      fit,
      plans: plans.map((schedule) => refittedAfresh(schedule, { ...library, fit })),
    }));
    if (!isSaved) return;
    showToast('Saved. Your workouts follow these answers from now on.');
    guard.leave();
  }

  return (
    <Screen title="Make it fit" back narrow gap={24} footer={<Button label="Save" onPress={save} />}>
      <FitFields fit={fit} onChange={setFit} />
      {guard.question}
    </Screen>
  );
}
