import { lengthsOn, type LengthOf } from '@coach/core/library/lengths';
import { useMemo } from 'react';
import { useFitting } from '@/planning/use-fitting';
import { useToday } from '@/planning/use-today';
import { useRecords } from '@/store/use-records';

export function useLengths(): LengthOf {
  const today = useToday();
  const plans = useRecords((records) => records.plans);
  const { catalogue, fit } = useFitting();
  return useMemo(() => lengthsOn(today, plans, catalogue, fit), [today, plans, catalogue, fit]);
}
