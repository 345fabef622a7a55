import type { Level } from '@coach/core/catalogue/terms';
import type { Equipment, Limit } from '@coach/core/profile/fit';
import type { Goal } from '@coach/core/profile/profile';

export const APP_NAME = 'AI Women Fitness Coach';

export const LEVEL_LABEL: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const GOAL_LABEL: Record<Goal, string> = {
  toning: 'Toning',
  endurance: 'Endurance',
  weight_loss: 'Weight loss',
};

export const EQUIPMENT_LABEL: Record<Equipment, string> = {
  chair: 'Chair',
  dumbbells: 'Dumbbells',
  band: 'Band',
};

export const LIMIT_LABEL: Record<Limit, string> = {
  no_jumping: 'No jumping',
  knees: 'Sensitive knees',
  wrists: 'Sensitive wrists',
  lower_back: 'Sensitive lower back',
  low_bone_density: 'Low bone density',
  pregnant: 'Pregnant',
  postpartum: 'Recently gave birth',
};
