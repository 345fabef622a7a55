import { z } from 'zod';
import { openCatalogue, type Catalogue } from '../catalogue/catalogue';
import { catalogueDataSchema, videoSchema } from '../catalogue/schemas';
import type { Video } from '../catalogue/video';

const outlineSchema = catalogueDataSchema.extend({ videos: z.array(z.unknown()).min(1) });

/** Checking them all at once would freeze the screen that she has just opened. */
const VIDEOS_AT_ONCE = 30;

/** Opens the server's catalogue, or rejects unless all of it can be played. `pause` lets other work in. */
export async function readCatalogueReply(json: string, pause: () => Promise<void>): Promise<Catalogue> {
  const outline = outlineSchema.parse(JSON.parse(json));
  const moveIds = new Set(outline.moves.map(({ id }) => id));
  const videos: Video[] = [];
  for (const unchecked of outline.videos) {
    if (videos.length % VIDEOS_AT_ONCE === 0) await pause();
    const video = videoSchema.parse(unchecked);
    if (video.script?.some(({ steps }) => steps.some(([moveId]) => !moveIds.has(moveId)))) {
      throw new Error('A workout names a move that the catalogue lacks');
    }
    videos.push(video);
  }
  return openCatalogue({ ...outline, videos });
}
