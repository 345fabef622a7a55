import { bestOf } from '../best-of';
import { audiencesOf, type Audience } from '../catalogue/audience';
import type { Catalogue } from '../catalogue/catalogue';
import { levelRank } from '../catalogue/terms';
import { isWorkout, type Video } from '../catalogue/video';
import { candidateOf } from '../plan/rules/candidate';
import { EQUIPMENT, type Fit } from '../profile/fit';

// Her cut stays on her phone, but hosting tells the server and her friend which workout it is.

export type Hint = Audience | 'knees';

function hintsIn(video: Video): Hint[] {
  const isForKnees = video.tags.some((tag) => /sore.knees/i.test(tag));
  return isForKnees ? [...audiencesOf(video), 'knees'] : audiencesOf(video);
}

/** What hosting this video could give away. She may be pregnant, or a new mother, and not have told the app. */
export function givenAwayBy(video: Video, { limits }: Fit): Hint | undefined {
  return hintsIn(video).find((hint) => hint !== 'knees' || limits.includes('knees'));
}

/** The nearest workout that hints at nothing. Her fit is no argument here, so the choice cannot give it away. */
export function neutralTwinOf(video: Video, catalogue: Catalogue): Video | undefined {
  const { role } = candidateOf(video, catalogue);
  const neutral = catalogue.videos.filter(
    (other) =>
      isWorkout(other) &&
      other.category === video.category &&
      levelRank(other.level) <= levelRank(video.level) &&
      hintsIn(other).length === 0,
  );
  const twin = bestOf(
    neutral.map((other) => candidateOf(other, catalogue)),
    (other) => other.highImpact,
    (other) => EQUIPMENT.some((item) => other.video.equipment.includes(item)),
    (other) => Math.abs(other.video.durationSec - video.durationSec),
    (other) => -levelRank(other.video.level),
    (other) => other.role !== role,
    (other) => other.effort,
  );
  return twin?.video;
}
