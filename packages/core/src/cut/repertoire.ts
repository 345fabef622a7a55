import type { Catalogue } from '../catalogue/catalogue';
import type { Move, MoveFacts } from '../catalogue/move';
import { missingEquipment, type Equipment, type Fit, type Limit } from '../profile/fit';
import { remembered } from '../remembered';

/** The limit or the missing equipment that rules a move out for her, if any does. */
export function obstacleTo(move: MoveFacts, fit: Fit): Limit | Equipment | undefined {
  const limit = move.excludedBy.find((candidate) => fit.limits.includes(candidate));
  return limit ?? missingEquipment(move.equipment, fit.equipment)[0];
}

/** A catalogue's moves, as they stand for one woman. */
export interface Repertoire {
  /** The moves that she can do. */
  moves: Move[];
  /** Why she cannot do each of the others. */
  obstacles: ReadonlyMap<Move, Limit | Equipment | undefined>;
  /** For any move: its easier version, the easier version of that and so on, as far as she can do them. */
  easier: ReadonlyMap<Move, Move[]>;
}

function easierVersions(move: Move, { moveById }: Catalogue): Move[] {
  const versions: Move[] = [];
  let next = moveById.get(move.easierId ?? '');
  while (next && !versions.includes(next)) {
    versions.push(next);
    next = moveById.get(next.easierId ?? '');
  }
  return versions;
}

function build(catalogue: Catalogue, fit: Fit): Repertoire {
  const obstacles = new Map(catalogue.moves.map((move) => [move, obstacleTo(move, fit)]));
  const canDo = (move: Move): boolean => !obstacles.get(move);
  const easier = new Map(
    catalogue.moves.map((move) => [move, easierVersions(move, catalogue).filter(canDo)]),
  );
  return { moves: catalogue.moves.filter(canDo), obstacles, easier };
}

const known = new WeakMap<Catalogue, Map<string, Repertoire>>();

/** Her repertoire within one workout, for which she has fetched only the equipment that its own moves use. */
export function repertoireOf(
  catalogue: Catalogue,
  { limits, equipment: owned }: Fit,
  moves: Move[],
): Repertoire {
  const equipment = owned.filter((item) => moves.some((move) => move.equipment.includes(item)));
  const byAnswers = remembered(known, catalogue, () => new Map<string, Repertoire>());
  return remembered(byAnswers, [...limits, ...equipment].join(), () =>
    build(catalogue, { limits, equipment }),
  );
}
