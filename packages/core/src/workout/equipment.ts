import type { MoveFacts } from '../catalogue/move';
import { EQUIPMENT } from '../profile/fit';

/** Everything that these moves use, in the order in which screens list it. */
export function equipmentFor(moves: readonly MoveFacts[]): MoveFacts['equipment'] {
  return (['mat', 'wall', ...EQUIPMENT] as const).filter((item) =>
    moves.some((move) => move.equipment.includes(item)),
  );
}
