import type { Move } from '@coach/core/catalogue/move';
import type { Video } from '@coach/core/catalogue/video';
import type { Swap } from '@coach/core/cut/timeline';
import type { ReactNode } from 'react';
import { useCatalogue } from '@/media/catalogue';
import { MoveStill, VideoStill } from '@/media/stills';

/** These leave the top and bottom of a square still empty, so they can fill a wide frame. */
const LOW_POSITIONS: Move['position'][] = ['plank', 'quadruped', 'prone', 'supine', 'side_lying'];

/** Any wider, and a side plank would lose its raised hand. */
export const COVER_RATIO = 1.25;

/** A video's picture, for a frame wider than it is tall. Given her swaps, it shows the move that she will do. */
export function CoverStill({ video, swaps = [] }: { video: Video; swaps?: Swap[] }): ReactNode {
  const cover = useCatalogue().moveById.get(video.coverMoveId ?? '');
  if (!video.script || !cover) return <VideoStill video={video} />;
  const move = swaps.find((swap) => swap.from === cover)?.to ?? cover;
  return <MoveStill move={move} fit={LOW_POSITIONS.includes(move.position) ? 'cover' : 'contain'} />;
}
