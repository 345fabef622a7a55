/** From easiest to hardest. */
export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const levelRank = (level: Level): number => LEVELS.indexOf(level);

export const CATEGORIES = ['cardio', 'strength', 'yoga', 'stretching'] as const;
export type Category = (typeof CATEGORIES)[number];

export const isDemanding = (category: Category): boolean => category === 'cardio' || category === 'strength';
