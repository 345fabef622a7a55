import type { MoveFacts } from '../catalogue/move';
import type { Video } from '../catalogue/video';
import { isMain } from '../workout/blocks';

/** Reaches the card above in the widest grid. */
const NEIGHBOURS = 4;

/** A search or a filter can bring cards with one still together. The later card then shows another of its moves. */
export function withStillsApart(videos: readonly Video[], moveById: ReadonlyMap<string, MoveFacts>): Video[] {
  const shown: (string | undefined)[] = [];
  const isNear = (moveId: string): boolean => shown.includes(moveId, -NEIGHBOURS);

  function coverOf({ coverMoveId, category, script = [] }: Video): string | undefined {
    if (!coverMoveId || !isNear(coverMoveId)) return coverMoveId;
    const others = script
      .filter(isMain)
      .flatMap(({ steps }) => steps.map(([id]) => id).filter((id) => !isNear(id)));
    return others.find((id) => moveById.get(id)?.category === category) ?? others[0] ?? coverMoveId;
  }

  return videos.map((video) => {
    const coverMoveId = coverOf(video);
    shown.push(coverMoveId);
    return coverMoveId === video.coverMoveId ? video : { ...video, coverMoveId };
  });
}
