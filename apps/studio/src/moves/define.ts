import { HELD_BREATH_SECONDS } from '../motion/keys';
import type { Move, Pose } from '../motion/types';

/** What the move table says, so that a move's file cannot disagree with it. */
type FromTable = 'name' | 'alternates' | 'seconds' | 'held';

/** The contents of a move's file. */
export interface MoveSource<Name extends string = string> extends Omit<Move<Name>, FromTable> {
  /** Two or three form cues, each one line of the Player. */
  cues: string[];
  /** Three to five steps. They name no side, because the other side is the same picture flipped. */
  instructions: string[];
  /** The pose that stands for the move. By default the held pose, or the first that she stops in. */
  still?: NoInfer<Name>;
  /** The steps of this alternating move show both sides, so they are not repeated mirrored. */
  keysBothSides?: boolean;
}

/** Makes a misspelt pose name a compile error. */
export const defineMove = <Name extends string>(move: MoveSource<Name>): MoveSource => move;

type RestSource = Omit<Move, FromTable | 'poses' | 'steps' | 'inhale'> & { pose: Pose };

/** A rest is one pose and one breath. */
export function defineRest({ pose, ...staging }: RestSource): MoveSource {
  const steps = [{ to: 'rest', seconds: HELD_BREATH_SECONDS }];
  return { ...staging, cues: [], instructions: [], poses: { rest: pose }, steps };
}
