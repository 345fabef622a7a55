import type { MoveFacts } from '../catalogue/move';
import { traitsOf } from '../catalogue/traits';
import type { Video } from '../catalogue/video';
import { missingEquipment, type Equipment, type Fit, type Limit } from '../profile/fit';

const MAX_LOST_SHARE = 1 / 3;

interface Loss {
  /** The share of the main moves that her limits exclude. A film cannot be cut, so it loses all or none. */
  lostShare: number;
  /** Those of her limits that cause the loss. */
  limits: Limit[];
}

interface Suitability extends Loss {
  /** Whether the video may go in her plan. */
  suits: boolean;
  missingEquipment: Equipment[];
}

function lossOf(video: Video, moveById: ReadonlyMap<string, MoveFacts>, hers: Limit[]): Loss {
  if (hers.length === 0) return { lostShare: 0, limits: [] };
  if (!video.script) {
    const limits = hers.filter((limit) => !video.suits?.includes(limit));
    return { lostShare: limits.length > 0 ? 1 : 0, limits };
  }
  const exclusions = traitsOf(video, moveById).mainMoveIds.map((id) => moveById.get(id)?.excludedBy ?? []);
  const lost = exclusions.filter((limits) => limits.some((limit) => hers.includes(limit)));
  return {
    lostShare: lost.length / exclusions.length,
    limits: hers.filter((limit) => lost.some((limits) => limits.includes(limit))),
  };
}

export function suitabilityOf(video: Video, moveById: ReadonlyMap<string, MoveFacts>, fit: Fit): Suitability {
  const { lostShare, limits } = lossOf(video, moveById, fit.limits);
  const missing = missingEquipment(video.equipment, fit.equipment);
  const suits = lostShare <= MAX_LOST_SHARE && missing.length === 0;
  return { suits, lostShare, limits, missingEquipment: missing };
}
