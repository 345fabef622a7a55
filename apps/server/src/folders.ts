import { join } from 'node:path';

// The same from src/ and from the bundle in dist/.
const SERVER_DIR = join(import.meta.dirname, '..');

export const MIGRATIONS_DIR = join(SERVER_DIR, 'migrations');
export const DEFAULT_MEDIA_DIR = join(SERVER_DIR, '../../media');
export const DEFAULT_WEB_DIR = join(SERVER_DIR, '../mobile/dist');
