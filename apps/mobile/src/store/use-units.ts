import type { Unit } from '@coach/core/records/weight';
import { useServices } from '@/services/services';
import { useRecords } from './use-records';

export function useUnits(): Unit {
  const { region } = useServices();
  return useRecords(({ preferences }) => preferences.units) ?? region.units;
}
