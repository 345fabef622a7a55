import type { MoveFacts, Part } from '../catalogue/move';
import type { Script, YogaPhase } from '../catalogue/script';

export interface Step {
  move: MoveFacts;
  /** Seconds of work, both sides included. */
  sec: number;
  optional?: boolean;
}

/** A block of a script, with its moves looked up and its defaults filled in. */
export interface Block<S extends Step = Step> {
  part: Part;
  style: Script[number]['style'];
  phase?: YogaPhase;
  rounds: number;
  reps?: number;
  lead: number;
  rest: number;
  steps: S[];
}

export function blocksOf<M extends MoveFacts>(
  script: Script,
  moveById: ReadonlyMap<string, M>,
): Block<Step & { move: M }>[] {
  return script.map(({ part, style, phase, rounds = 1, reps, lead = 0, rest = 0, steps, optional }) => ({
    part,
    style,
    phase,
    rounds,
    reps,
    lead,
    rest,
    steps: steps.map(([id, sec]) => {
      const move = moveById.get(id);
      if (!move) throw new Error(`A script names the unknown move "${id}".`);
      return { move, sec, optional: optional?.includes(id) };
    }),
  }));
}

export const isMain = (block: { part: Part }): boolean => block.part === 'main';

export function movesIn<S extends Step>(blocks: readonly Block<S>[]): S['move'][] {
  return blocks.flatMap(({ steps }) => steps.map(({ move }) => move));
}

export function mainSteps<S extends Step>(blocks: readonly Block<S>[]): S[] {
  return blocks.filter(isMain).flatMap((block) => block.steps);
}

/** The different moves of the main part, in order. */
export function mainMoves(blocks: readonly Block[]): MoveFacts[] {
  return [...new Set(movesIn(blocks.filter(isMain)))];
}
