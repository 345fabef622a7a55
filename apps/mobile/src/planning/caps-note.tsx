import type { Video } from '@coach/core/catalogue/video';
import type { Plan } from '@coach/core/plan/plan';
import { capsExplanation, capsWarning } from '@coach/core/plan/reasons';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useRecords } from '@/store/use-records';
import { Note } from '@/ui/note';

export function CapsNote({ plan }: { plan: Plan }): ReactNode {
  const explanation = useRecords(({ fit }) => capsExplanation(plan, fit));
  return explanation && <Note icon={ShieldCheck}>{explanation}</Note>;
}

export function OverCapsNote({ video }: { video: Video }): ReactNode {
  const warning = useRecords(({ fit }) => capsWarning(video, fit));
  return warning && <Note icon={ShieldCheck}>{warning}</Note>;
}
