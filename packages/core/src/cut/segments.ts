import { FPS, type Move } from '../catalogue/move';
import { sumOf } from '../numbers';
import { changeSec, postureOf } from '../workout/posture';
import { hasTwoSides, perSide, withBothSides } from '../workout/sides';
import { slotSec, slotsOf, type Slot } from '../workout/slots';
import { HOLD_SEC, isStillness } from '../workout/thresholds';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import type { Repertoire } from './repertoire';
import { looped, moveShots, restShots, type Rests } from './shots';
import { holdBaseline } from './targets';
import type { Segment } from './timeline';

/** A shorter rest would be gone before she could read it. */
const SHORTEST_PAUSE_SEC = 3;

/** What each side of her move gets of the time at hand: whole reps, and no more work than the slot asks for. */
function doseIn({ block, step }: Slot<CutStep>, availableSec: number): { sec: number; reps?: number } {
  const move = herMove(step);
  const sec = perSide(move, availableSec);
  if (move.repSec && block.reps) {
    const reps = Math.min(Math.floor(sec / move.repSec), block.reps);
    return { sec: reps * move.repSec, reps };
  }
  if (move.mode !== 'hold' || isStillness(move)) return { sec };
  return { sec: Math.min(sec, block.style === 'sets' ? holdBaseline(step) : HOLD_SEC.max) };
}

type Piece = Pick<Segment, 'kind' | 'durationSec' | 'shots' | 'side' | 'reps'>;

function pause(move: Move, durationSec: number, rests: Rests, side?: 'second'): Piece {
  return { kind: 'rest', durationSec, side, shots: looped(rests[postureOf(move)], durationSec * FPS) };
}

/** Her move in the time at hand: one piece, or two equal sides with a moment to change between them. */
function workIn(slot: Slot<CutStep>, availableSec: number, rests: Rests): Piece[] {
  const move = herMove(slot.step);
  const { sec, reps } = doseIn(slot, availableSec);
  const shots = moveShots(move.take, sec);
  if (!hasTwoSides(move)) return [{ kind: 'move', durationSec: sec, reps, shots }];
  return [
    { kind: 'move', durationSec: sec, reps, shots, side: 'first' },
    pause(move, Math.min(withBothSides(move, sec), availableSec) - 2 * sec, rests, 'second'),
    {
      kind: 'move',
      durationSec: sec,
      reps,
      shots: moveShots(move.otherSide ?? move.take, sec),
      side: 'second',
    },
  ];
}

/** A yoga class's final rest keeps its whole length: the pose before it ends in time for her to lie down. */
function settlingSec(move: Move, next: Slot<CutStep> | undefined): number {
  if (next?.block.phase !== 'rest') return 0;
  return Math.max(0, changeSec(move, herMove(next.step)) - next.restSec);
}

/**
 * Fills each slot with her move. Where that move takes longer to get to than the slot's own, the time comes
 * out of its work, and what it leaves over joins the next rest: no slot moves.
 */
export function segmentsOf(blocks: CutBlock[], repertoire: Repertoire, rests: Rests): Segment[] {
  const segments: Segment[] = [];
  const slots = slotsOf(blocks);
  let slotEnd = 0;
  let now = 0;

  for (const [index, slot] of slots.entries()) {
    const { block, step, round } = slot;
    const move = herMove(step);
    const last = segments.at(-1)?.move;
    const readyAt = Math.max(slotEnd + slot.restSec, now + changeSec(last, move));
    const start = readyAt > now ? Math.max(readyAt, now + SHORTEST_PAUSE_SEC) : now;
    slotEnd += slotSec(slot);

    const pieces = workIn(slot, slotEnd - start - settlingSec(move, slots[index + 1]), rests);
    const spareSec = slotEnd - start - sumOf(pieces, (piece) => piece.durationSec);
    if (index === slots.length - 1 && spareSec > 0) pieces.push(pause(move, spareSec, rests));
    if (start > now)
      pieces.unshift({
        kind: 'rest',
        durationSec: start - now,
        shots: restShots(last, move, start - now, rests),
      });

    for (const { kind, durationSec, shots, side, reps } of pieces) {
      segments.push({
        kind,
        startSec: now,
        durationSec,
        part: block.part,
        phase: block.phase,
        block: blocks.indexOf(block),
        slot: index,
        round,
        rounds: block.rounds,
        move,
        side,
        reps,
        swap: step.swap,
        easier: repertoire.easier.get(move)?.[0],
        shots,
      });
      now += durationSec;
    }
  }
  return segments;
}
