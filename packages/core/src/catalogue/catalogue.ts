import type { z } from 'zod';
import type { Move } from './move';
import type { catalogueDataSchema } from './schemas';
import type { Video } from './video';

/** The answer to `GET /v1/catalogue`. */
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
