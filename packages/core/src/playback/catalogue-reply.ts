import { catalogueDataSchema, openCatalogue, type Catalogue } from '../catalogue/catalogue';

/** Opens the server's catalogue, or throws unless all of it can be played. */
export function readCatalogueReply(json: string): Catalogue {
  const catalogue = openCatalogue(catalogueDataSchema.parse(JSON.parse(json)));
  const blocks = catalogue.videos.flatMap((video) => video.script ?? []);
  if (!blocks.every(({ steps }) => steps.every(([moveId]) => catalogue.moveById.has(moveId)))) {
    throw new Error('A workout names a move that the catalogue lacks');
  }
  return catalogue;
}
