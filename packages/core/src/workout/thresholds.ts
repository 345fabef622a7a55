import type { MoveFacts, Pattern } from '../catalogue/move';
import type { Level } from '../catalogue/terms';
import { clamp } from '../numbers';

export const HOLD_SEC = { min: 15, usual: 30, max: 60 } as const;
export const STRETCH_OPENING_SEC = 60;
export const FINAL_REST_SEC = 60;
export const SET_RECOVERY_SEC = 60;
export const ONE_MOVE_SHARE = 0.35;
export const BASELINE_REPS = { min: 10, max: 12 } as const;
export const OPTIONAL_SHARE = { fromSec: 20 * 60, min: 0.25, max: 0.42 } as const;

export const BIG_PATTERNS: readonly Pattern[] = ['knee', 'push', 'hinge', 'pull'];
export const isBig = ({ pattern }: MoveFacts): boolean => BIG_PATTERNS.includes(pattern);

/** Lying or breathing quietly takes no effort, so it may last longer than a hold. */
export const isStillness = ({ pattern }: MoveFacts): boolean => pattern === 'rest' || pattern === 'centre';

interface LevelLimits {
  intervalSec: number;
  workToRest: number;
  setsInBlock: number;
  setsInAll: number;
  highImpactShare: number;
}

export const MOST: Record<Level, LevelLimits> = {
  beginner: { intervalSec: 30, workToRest: 1.5, setsInBlock: 2, setsInAll: 4, highImpactShare: 0 },
  intermediate: { intervalSec: 45, workToRest: 2, setsInBlock: 3, setsInAll: 5, highImpactShare: 0.4 },
  advanced: { intervalSec: 60, workToRest: 3, setsInBlock: 4, setsInAll: 6, highImpactShare: 0.6 },
};

export const warmUpSec = (durationSec: number): number => clamp(Math.round(0.15 * durationSec), 120, 300);

export const coolDownSec = (durationSec: number): number => clamp(Math.round(0.1 * durationSec), 90, 300);

export function mostFloorChanges(level: Level, durationSec: number): number {
  return level === 'beginner' ? 2 : 2 + Math.floor(durationSec / (15 * 60));
}
