import type { CatalogueData } from '@coach/core/catalogue/catalogue';
import type { MovesFile } from '@coach/core/catalogue/move';
import type { Video } from '@coach/core/catalogue/video';

/* eslint-disable @typescript-eslint/no-require-imports -- An import would build it at every launch, cached copy or not. */

/** The catalogue as it was when the app was built. */
export function bundledCatalogue(): CatalogueData {
  const moves = require('../../../../media/moves.json') as MovesFile;
  return { ...moves, videos: require('../../../../media/catalogue.json') as Video[] };
}
