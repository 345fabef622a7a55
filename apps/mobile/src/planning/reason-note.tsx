import type { Plan } from '@coach/core/plan/plan';
import { explanationOf } from '@coach/core/plan/reasons';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Note } from '@/ui/note';

const ICONS = { up: TrendingUp, down: TrendingDown, level: MoveRight };

/** Why a week is as hard as it is. */
export function ReasonNote({ plan, week }: { plan: Plan; week: number }): ReactNode {
  const fit = useRecords((records) => records.fit);
  const explanation = explanationOf(plan, week, fit);
  if (!explanation) return null;
  return (
    <Note tone="bare" icon={ICONS[explanation.trend]}>
      {explanation.text}
    </Note>
  );
}
