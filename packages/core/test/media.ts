import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openCatalogue, type Catalogue } from '../src/catalogue/catalogue';
import { catalogueDataSchema } from '../src/catalogue/schemas';

export const MEDIA_DIR = process.env.MEDIA_DIR ?? join(import.meta.dirname, '../../../media');

const readJson = (name: string): unknown =>
  JSON.parse(new TextDecoder().decode(readFileSync(join(MEDIA_DIR, name))));

/** The animated workouts that the product ships. A content editor's films change no test. */
export function shippedCatalogue(): Catalogue {
  const videos = (readJson('catalogue.json') as object[]).filter((record) => 'script' in record);
  return openCatalogue(catalogueDataSchema.parse({ ...(readJson('moves.json') as object), videos }));
}
