import type { CatalogueData } from '@coach/core/catalogue/catalogue';
import type { MovesFile } from '@coach/core/catalogue/move';
import { isWorkout, type Video } from '@coach/core/catalogue/video';

/** The workouts as they were when the app was built. An editor's records come only from the server, which checks them. */
export function bundledCatalogue(): CatalogueData {
  // An import would build these at every launch, cached copy or not.
  const moves = require('../../../../media/moves.json') as MovesFile;
  const videos = require('../../../../media/catalogue.json') as Video[];
  return { ...moves, videos: videos.filter(isWorkout) };
}
