import { UNITS, type Unit } from '@coach/core/records/weight';
import type { ReactNode } from 'react';
import { useChangeRecords } from '@/store/use-records';
import { useUnits } from '@/store/use-units';
import { Choice } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

const UNIT_NAME: Record<Unit, string> = { kg: 'Kilograms (kg)', lb: 'Pounds (lb)' };

export function UnitsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const current = useUnits();
  const change = useChangeRecords();

  function choose(units: Unit): void {
    change(({ preferences }) => ({ preferences: { ...preferences, units } }));
    onClose();
  }

  return (
    <Sheet title="Units" subtitle="For the weight you lift" onClose={onClose}>
      <Stack gap={8} role="radiogroup" aria-label="Units">
        {UNITS.map((unit) => (
          <Choice
            key={unit}
            title={UNIT_NAME[unit]}
            selected={unit === current}
            onPress={() => choose(unit)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
