import { z } from 'zod';

/** From easiest to hardest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const levelRank = (level: Level): number => LEVELS.indexOf(level);

export const CATEGORIES = ['cardio', 'strength', 'yoga', 'stretching'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const isDemanding = (category: Category): boolean => category === 'cardio' || category === 'strength';
