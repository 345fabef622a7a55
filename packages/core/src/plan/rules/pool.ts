import { audiencesOf } from '../../catalogue/audience';
import type { Catalogue } from '../../catalogue/catalogue';
import { levelRank, type Level } from '../../catalogue/terms';
import type { Video } from '../../catalogue/video';
import { suitabilityOf } from '../../cut/suitability';
import { missingEquipment, type Fit } from '../../profile/fit';
import { capsOf } from '../caps';
import { candidateOf, type Candidate } from './candidate';

export interface Needs {
  catalogue: Catalogue;
  fit: Fit;
  minutes: number;
}

type Misfit = 'too_short' | 'too_long' | 'too_hard' | 'equipment' | 'made_for_others' | 'unsuited';

/** With this many to choose from, a week need not repeat one. */
const AMPLE_CHOICE = 3;

function isMadeForOthers(video: Video, { limits }: Fit): boolean {
  const audiences = audiencesOf(video);
  return audiences.length > 0 && !audiences.some((limit) => limits.includes(limit));
}

/** Why the video cannot be planned for her in a week at that level, if it cannot. */
export function misfitOf(video: Video, level: Level, { catalogue, fit, minutes }: Needs): Misfit | undefined {
  if (levelRank(video.level) > levelRank(level)) return 'too_hard';
  if (missingEquipment(video.equipment, fit.equipment).length > 0) return 'equipment';
  if (video.durationSec < 0.75 * minutes * 60) return 'too_short';
  if (video.durationSec > (minutes + 2) * 60) return 'too_long';
  if (isMadeForOthers(video, fit)) return 'made_for_others';
  return suitabilityOf(video, catalogue.moveById, fit).suits ? undefined : 'unsuited';
}

/** Cardio and strength drop below her level only where the levels above leave her too little without jumps. */
export function poolFor(videos: readonly Video[], level: Level, needs: Needs): Candidate[] {
  const fitting = videos
    .filter((video) => !misfitOf(video, level, needs))
    .map((video) => candidateOf(video, needs.catalogue));
  const needsPelvicFloor = capsOf(needs.fit).cause !== undefined;

  return fitting.filter(({ video, role, highImpact, pelvicFloor }) => {
    const levelsBelow = levelRank(level) - levelRank(video.level);
    if (role === 'recovery' || levelsBelow === 0) return true;
    if (highImpact) return false;

    const harder = fitting.filter(
      (other) =>
        other.role === role && !other.highImpact && levelRank(other.video.level) > levelRank(video.level),
    );
    if (needsPelvicFloor && pelvicFloor && !harder.some((other) => other.pelvicFloor)) return true;
    if (needs.fit.limits.length > 0)
      return harder.length < (role === 'cardio' || role === 'full_body' ? AMPLE_CHOICE : 1);
    return role === 'cardio' && levelsBelow === 1 && harder.length < AMPLE_CHOICE;
  });
}
