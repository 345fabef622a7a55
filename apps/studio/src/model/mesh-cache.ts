/** Meshing the coach takes seconds, and every studio command starts with it. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { writeWhole } from '../write-whole';

const FOLDER = join(import.meta.dirname, '../../node_modules/.cache/meshes');

const md5 = (text: string): string => createHash('md5').update(text).digest('hex');

const SOURCES = [
  '../math.ts',
  '../skeleton.ts',
  ...readdirSync(import.meta.dirname, { encoding: 'utf8', recursive: true }),
]
  .filter((name) => name.endsWith('.ts'))
  .map((name) => readFileSync(join(import.meta.dirname, name), 'utf8'));
const MODEL_VERSION = md5(SOURCES.join());

/** Keeps what `make` returns until the model's source changes. It must hold no functions. */
export function keptOnDisk<Data>(key: unknown, make: () => Data): Data {
  const path = join(FOLDER, md5(JSON.stringify([process.version, key])));
  if (existsSync(path)) {
    const kept = deserialize(readFileSync(path)) as { version: string; data: Data };
    if (kept.version === MODEL_VERSION) return kept.data;
  }
  const data = make();
  writeWhole(path, serialize({ version: MODEL_VERSION, data }));
  return data;
}
