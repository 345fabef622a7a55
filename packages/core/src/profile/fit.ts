import { z } from 'zod';

/** What she may lack. Floor and wall are assumed, and a mat is optional. */
export const EQUIPMENT = ['chair', 'dumbbells', 'band'] as const;
export const equipmentSchema = z.enum(EQUIPMENT);
export type Equipment = z.infer<typeof equipmentSchema>;

export const LIMITS = [
  'no_jumping',
  'knees',
  'wrists',
  'lower_back',
  'low_bone_density',
  'pregnant',
  'postpartum',
] as const;
export const limitSchema = z.enum(LIMITS);
export type Limit = z.infer<typeof limitSchema>;

/** Her answers to "Make it fit". They never leave her phone, so they are no part of the Profile. */
export const fitSchema = z.object({ equipment: z.array(equipmentSchema), limits: z.array(limitSchema) });
export type Fit = z.infer<typeof fitSchema>;

/** The fit that changes no workout. */
export const STANDARD_FIT: Fit = { equipment: [...EQUIPMENT], limits: [] };

export function missingEquipment(needed: readonly string[], owned: readonly Equipment[]): Equipment[] {
  return EQUIPMENT.filter((item) => needed.includes(item) && !owned.includes(item));
}
