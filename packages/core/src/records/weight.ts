import { z } from 'zod';

export const UNITS = ['kg', 'lb'] as const;
export const unitSchema = z.enum(UNITS);
export type Unit = z.infer<typeof unitSchema>;

/** A load as she typed it. Converting there and back would turn 15 lb into 14.99. */
export const weightSchema = z.object({ amount: z.number().nonnegative(), unit: unitSchema });
export type Weight = z.infer<typeof weightSchema>;

const KILOGRAMS_IN: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

export const inKilograms = ({ amount, unit }: Weight): number =>
  Number((amount * KILOGRAMS_IN[unit]).toFixed(3));

/** Her own figure in the unit she typed it in, and to the nearest tenth in the other. */
export function amountIn(weight: Weight, unit: Unit): number {
  if (weight.unit === unit) return weight.amount;
  return Number((inKilograms(weight) / KILOGRAMS_IN[unit]).toFixed(1));
}

export const weightLabel = (weight: Weight, unit: Unit): string => `${amountIn(weight, unit)} ${unit}`;
