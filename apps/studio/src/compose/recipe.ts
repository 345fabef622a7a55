import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Category, Level } from '@coach/core/catalogue/terms';
import type { Equipment, Limit } from '@coach/core/profile/fit';
import type { Random } from '@coach/core/random';
import type { Block } from '@coach/core/workout/blocks';
import type { Posture } from '@coach/core/workout/posture';

export const LENGTHS = [10, 15, 20, 25, 30, 40, 50, 60];
export const upTo = (minutes: number): number[] => LENGTHS.filter((length) => length <= minutes);

/** What one try at a workout has to work with. */
export interface Brief {
  level: Level;
  durationSec: number;
  random: Random;
  /** From 0 towards 1 as more tries fail: a draft settles for less as it grows. */
  strain: number;
  /** The moves that the recipe allows, shuffled so that those it favours tend to come first. */
  moves: MoveFacts[];
}

/** Makes one try at a workout. The composer throws away tries that fail or break a rule. */
export type Draft = (brief: Brief) => Block[] | undefined;

export interface Recipe {
  /** The start of its workouts' ids. */
  id: string;
  category: Category;
  /** All three, unless given. */
  levels?: Level[];
  /** In minutes. */
  lengths: number[];
  /** How many workouts of each level and length. One, unless given. */
  copies?: number;
  /** What it is built around. Without this it needs nothing but floor and wall. */
  equipment?: Equipment[];
  /** What it may use besides. */
  mayUse?: Equipment[];
  /** The limits for which none of its moves needs swapping. */
  spares?: readonly Limit[];
  /** Any, unless given. */
  postures?: Posture[];
  favours?: (move: MoveFacts) => boolean;
  avoids?: (move: MoveFacts) => boolean;
  draft: Draft;
  /** Titles that stand alone. */
  titles: string[];
  /** Titles that also read well with a word such as "Quick" before them. */
  subjects: string[];
  blurbs: string[];
  tags: string[];
}
