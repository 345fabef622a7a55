import type { Move } from '../catalogue/move';
import type { Segment } from '../cut/timeline';
import type { Moment } from './moment';

/** What comes next, as seen from the move before it. */
export function nameOfNext(next: Segment | undefined): string {
  if (!next) return 'Finish';
  return next.side === 'second' ? 'Other side' : next.move.name;
}

/** The two lines under the countdown. */
export function captionsOf({ segment, next, formCue }: Moment): { title: string; hint: string } {
  if (segment.kind === 'move') return { title: segment.move.name, hint: formCue };
  if (!next) return { title: 'Rest and breathe', hint: 'That was the last move' };
  if (segment.side === 'second') return { title: 'Switch sides', hint: segment.move.name };
  if (segment.startSec === 0) return { title: 'Get ready', hint: `First: ${next.move.name}` };
  return { title: 'Rest and breathe', hint: `Next: ${next.move.name}` };
}

/** Where she is in the round: "Move 3 of 8" or, between moves, "2 of 8 done". */
export function placeOf({ segment, next, moveNumber, movesInRound }: Moment): string {
  const isBetweenMoves = segment.kind === 'rest' && segment.side !== 'second';
  const movesDone = next ? moveNumber - 1 : moveNumber;
  return isBetweenMoves && movesDone > 0
    ? `${movesDone} of ${movesInRound} done`
    : `Move ${moveNumber} of ${movesInRound}`;
}

export function roundOf({ part, round, rounds }: Segment): string {
  if (part !== 'main') return part === 'warmup' ? 'Warm-up' : 'Cool-down';
  return rounds > 1 ? `Round ${round} of ${rounds}` : 'Main part';
}

const STARTING_POSITION: Record<Move['position'], string> = {
  standing: 'On your feet',
  mixed: 'On your feet',
  chair: 'On a chair',
  plank: 'Down on the mat',
  quadruped: 'On all fours',
  kneeling: 'On your knees',
  seated: 'Sitting',
  supine: 'On your back',
  prone: 'On your front',
  side_lying: 'On your side',
};

const KIT: Partial<Record<Move['equipment'][number], string>> = {
  dumbbells: 'with dumbbells',
  band: 'with your band',
  wall: 'by a wall',
  chair: 'by a chair',
};

/** What to do in the rest before a move: "On your back, with dumbbells". */
export function preparationFor({ position, equipment }: Move): string {
  const kit = equipment.flatMap((item) => (item === position ? [] : (KIT[item] ?? [])));
  return [STARTING_POSITION[position], ...kit].join(', ');
}
