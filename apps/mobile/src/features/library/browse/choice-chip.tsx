import { useState, type ReactNode } from 'react';
import { Chip } from '@/ui/chip';
import { Choice } from '@/ui/choice';
import type { Glyph } from '@/ui/icon';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

interface Props<T extends string> {
  /** Such as "Level". With nothing chosen the chip reads "Any level". */
  name: string;
  icon?: Glyph;
  options: readonly T[];
  labels: Record<T, string>;
  value: T | undefined;
  onChange: (value: T | undefined) => void;
}

/** A filter with one value or none, chosen in a sheet. */
export function ChoiceChip<T extends string>({
  name,
  icon,
  options,
  labels,
  value,
  onChange,
}: Props<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const labelOf = (option: T | undefined): string => (option ? labels[option] : `Any ${name.toLowerCase()}`);

  function choose(option: T | undefined): void {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Chip
        opensSheet
        icon={icon}
        label={labelOf(value)}
        selected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Stack gap={8} role="radiogroup" aria-label={name}>
            {[undefined, ...options].map((option) => (
              <Choice
                key={labelOf(option)}
                title={labelOf(option)}
                selected={option === value}
                onPress={() => choose(option)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
