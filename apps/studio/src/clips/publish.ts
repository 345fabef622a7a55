/** Turns the ledger, the table and each move's words into `moves.json`. */
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { clipPath, type MovesFile } from '@coach/core/catalogue/move';
import { movesFileSchema } from '@coach/core/catalogue/schemas';
import { loadMove, REST_IDS } from '../moves/load';
import { readMoveTable } from '../moves/table';
import { inspectClip } from './inspect';
import { filesOf, type Ledger } from './ledger';
import { writeWhole } from '../write-whole';

export async function movesFileOf(ledger: Ledger): Promise<MovesFile> {
  const rendered = readMoveTable().filter(({ id }) => ledger.has(id));
  const moves = rendered.map(async (facts) => {
    const { cues, instructions } = await loadMove(facts.id);
    return { ...facts, cues, instructions, ...ledger.get(facts.id) };
  });
  const rests = Object.entries(REST_IDS).map(([place, id]) => [place, ledger.get(id)?.take.loop] as const);
  return movesFileSchema.parse({ moves: await Promise.all(moves), rests: Object.fromEntries(rests) });
}

/** Another build of ffmpeg may write other decoder settings, and its clips would not join the rest. */
async function requireJoinable(mediaDir: string, ledger: Ledger): Promise<void> {
  const examples = new Map<string, string>();
  for (const [id, { take }] of ledger) {
    const { parameterSets } = await inspectClip(readFileSync(join(mediaDir, clipPath(take.loop))));
    examples.set(parameterSets, id);
  }
  if (examples.size <= 1) return;
  const ids = [...examples.values()].join(' and ');
  throw new Error(
    `${ids} were encoded differently and cannot be joined. Raise LOOK_VERSION and render every move.`,
  );
}

function removeOrphans(mediaDir: string, ledger: Ledger): void {
  const wanted = new Set([...ledger.values()].flatMap(filesOf));
  for (const folder of ['clips', 'stills'].filter((name) => existsSync(join(mediaDir, name)))) {
    const orphans = readdirSync(join(mediaDir, folder)).filter((name) => !wanted.has(`${folder}/${name}`));
    for (const name of orphans) rmSync(join(mediaDir, folder, name));
  }
}

export async function publish(mediaDir: string, ledger: Ledger): Promise<void> {
  await requireJoinable(mediaDir, ledger);
  const { moves, rests } = await movesFileOf(ledger);
  const lines = moves.map((move) => JSON.stringify(move)).join(',\n');
  writeWhole(join(mediaDir, 'moves.json'), `{"moves": [\n${lines}\n],\n"rests": ${JSON.stringify(rests)}}\n`);
  removeOrphans(mediaDir, ledger);
}
