import type { Level } from '../catalogue/terms';
import type { Fit } from '../profile/fit';
import { MINUTES_PER_SESSION } from '../profile/profile';
import { TENTHS } from './plan';

/** The most that her plan may ask of her. */
interface Caps {
  level: Level;
  minutes: number;
  tenths: number;
  /** The answer that brings the caps, and pelvic-floor work every week with them. */
  cause?: 'pregnant' | 'postpartum';
}

export function capsOf({ limits }: Fit): Caps {
  if (limits.includes('postpartum')) {
    return { level: 'beginner', minutes: 30, tenths: TENTHS.standard, cause: 'postpartum' };
  }
  if (limits.includes('pregnant')) {
    return { level: 'intermediate', minutes: 45, tenths: TENTHS.standard, cause: 'pregnant' };
  }
  return { level: 'advanced', minutes: MINUTES_PER_SESSION.max, tenths: TENTHS.max };
}
