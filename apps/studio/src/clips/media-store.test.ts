import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { clipPath, clipsOfMove, FPS, stillPath } from '@coach/core/catalogue/move';
import { movesFileSchema } from '@coach/core/catalogue/schemas';
import { MEDIA_DIR } from '@coach/core/test/media';
import { describe, expect, it } from 'vitest';
import { selectIds } from '../moves/load';
import { assetOf } from './asset';
import { inspectClip } from './inspect';
import { filesOf, readLedger } from './ledger';
import { movesFileOf } from './publish';
import { staleIds } from './render-moves';

/** Every phone downloads all of it. */
const MOST_BYTES = 35_000_000;
const REMEDY = 'run `npm run studio -- render`';

const read = (path: string) => readFileSync(join(MEDIA_DIR, path));
const ledger = readLedger(MEDIA_DIR);
const published = movesFileSchema.parse(JSON.parse(read('moves.json').toString()));
const stored = ['clips', 'stills'].flatMap((folder) =>
  readdirSync(join(MEDIA_DIR, folder)).map((name) => `${folder}/${name}`),
);

describe('the committed media', () => {
  it('is up to date with every animation', async () => {
    expect(await staleIds(selectIds([]), ledger), REMEDY).toEqual([]);
  });

  it('is listed with the current words and table', async () => {
    expect(published, REMEDY).toEqual(await movesFileOf(ledger));
  });

  it('gives each move the clips that its row calls for', () => {
    for (const { id, mode, sides, repSec, take, otherSide } of published.moves) {
      expect(take.enter !== undefined, id).toBe(mode === 'hold');
      expect(otherSide?.loop.frames, id).toBe(sides === 'each_side' ? take.loop.frames : undefined);
      if (repSec) expect(take.loop.frames, id).toBe(repSec * FPS);
    }
  });

  it('holds clips that match the list and can all be joined', async () => {
    const decoderSettings = new Set<string>();
    for (const clip of [...ledger.values()].flatMap(clipsOfMove)) {
      const file = read(clipPath(clip));
      const { frames, parameterSets } = await inspectClip(file);
      expect({ ...assetOf(file), frames }).toEqual(clip);
      decoderSettings.add(parameterSets);
    }
    expect(decoderSettings.size).toBe(1);
  });

  it('shows each move by a still and a loop of its own', () => {
    const { moves } = published;
    for (const { still } of moves) expect(assetOf(read(stillPath(still)))).toEqual(still);
    expect(new Set(moves.flatMap(({ still, take }) => [still.md5, take.loop.md5])).size).toBe(
      2 * moves.length,
    );
  });

  it('has no stray files and fits its download budget', () => {
    expect(new Set(stored)).toEqual(new Set([...ledger.values()].flatMap(filesOf)));
    expect(stored.reduce((bytes, path) => bytes + read(path).length, 0)).toBeLessThan(MOST_BYTES);
  });
});
