/** Finds a move's file by its id and joins it to its row of the move table. */
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { MoveFacts } from '@coach/core/catalogue/move';
import type { Move } from '../motion/types';
import type { MoveSource } from './define';
import { readMoveTable } from './table';

export const REST_IDS = { standing: 'rest_standing', floor: 'rest_floor', chair: 'rest_chair' } as const;

export interface LoadedMove extends Pick<MoveSource, 'cues' | 'instructions'> {
  id: string;
  /** A rest has no row in the table. */
  facts?: MoveFacts;
  animation: Move;
  stillPose: string;
}

const TABLE = new Map(readMoveTable().map((facts) => [facts.id, facts]));
const ALL_IDS = [...TABLE.keys(), ...Object.values(REST_IDS)];

/** The ids as the table spells them, or every id when none is given. A file's name serves as its id. */
export function selectIds(names: string[]): string[] {
  if (names.length === 0) return ALL_IDS;
  const ids = names.map((name) => name.toLowerCase().replaceAll('-', '_'));
  const unknown = ids.filter((id) => !ALL_IDS.includes(id));
  if (unknown.length > 0) throw new Error(`moves.csv has no move called ${unknown.join(' or ')}.`);
  return [...new Set(ids)];
}

async function readSource(id: string, facts?: MoveFacts): Promise<MoveSource> {
  const name = facts ? `${facts.category}/${id.replaceAll('_', '-')}` : id.replace('rest_', 'rests/');
  const path = join(import.meta.dirname, `${name}.ts`);
  if (!existsSync(path)) throw new Error(`${id} has no animation. Write ${relative('.', path)}.`);
  const { move } = (await import(pathToFileURL(path).href)) as { move?: MoveSource };
  if (!move) throw new Error(`${relative('.', path)} must export "move".`);
  return move;
}

function tellingPose({ steps, held }: Move): string {
  const stop = held ? steps.at(-1) : steps.find((step) => !step.pass);
  return (stop ?? steps[0]).to;
}

export async function loadMove(id: string): Promise<LoadedMove> {
  const facts = TABLE.get(id);
  const { cues, instructions, still, keysBothSides, ...authored } = await readSource(id, facts);
  const animation: Move = {
    barefoot: facts?.category === 'yoga',
    ...authored,
    name: facts?.name ?? 'Rest',
    alternates: facts?.sides === 'alternating' && !keysBothSides,
    seconds: facts?.repSec,
    held: facts?.mode === 'hold',
  };
  return { id, facts, cues, instructions, animation, stillPose: still ?? tellingPose(animation) };
}
