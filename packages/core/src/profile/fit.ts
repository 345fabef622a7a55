import type { z } from 'zod';
import type { fitSchema } from './schemas';

/** What she may lack. Floor and wall are assumed, and a mat is optional. */
export const EQUIPMENT = ['chair', 'dumbbells', 'band'] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const LIMITS = [
  'no_jumping',
  'knees',
  'wrists',
  'lower_back',
  'low_bone_density',
  'pregnant',
  'postpartum',
] as const;
export type Limit = (typeof LIMITS)[number];

/** Her answers to "Make it fit". They never leave her phone, so they are no part of the Profile. */
export type Fit = z.infer<typeof fitSchema>;

/** The fit that changes no workout. */
export const STANDARD_FIT: Fit = { equipment: [...EQUIPMENT], limits: [] };

export function missingEquipment(needed: readonly string[], owned: readonly Equipment[]): Equipment[] {
  return EQUIPMENT.filter((item) => needed.includes(item) && !owned.includes(item));
}
