import { z } from 'zod';
import { movesFileSchema, type Move } from './move';
import { videoSchema, type Video } from './video';

/** The answer to `GET /v1/catalogue`. */
export const catalogueDataSchema = movesFileSchema.extend({ videos: z.array(videoSchema).min(1) });
export type CatalogueData = z.infer<typeof catalogueDataSchema>;

export interface Catalogue extends CatalogueData {
  videoById: ReadonlyMap<string, Video>;
  moveById: ReadonlyMap<string, Move>;
}

export function openCatalogue(data: CatalogueData): Catalogue {
  return {
    ...data,
    videoById: new Map(data.videos.map((video) => [video.id, video])),
    moveById: new Map(data.moves.map((move) => [move.id, move])),
  };
}
