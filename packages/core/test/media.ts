import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { catalogueDataSchema, openCatalogue, type Catalogue } from '../src/catalogue/catalogue';

export const MEDIA_DIR = process.env.MEDIA_DIR ?? join(import.meta.dirname, '../../../media');

const readJson = (name: string): object => JSON.parse(readFileSync(join(MEDIA_DIR, name), 'utf8')) as object;

/** The catalogue that the product ships. */
export function shippedCatalogue(): Catalogue {
  return openCatalogue(
    catalogueDataSchema.parse({ ...readJson('moves.json'), videos: readJson('catalogue.json') }),
  );
}
