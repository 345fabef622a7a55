import type { Catalogue } from '../catalogue/catalogue';
import { FPS, type Move } from '../catalogue/move';
import type { Fit } from '../profile/fit';
import { changeSec, postureOf } from '../workout/posture';
import { hasTwoSides, perSide, withBothSides } from '../workout/sides';
import { slotSec, slotsOf, type Slot } from '../workout/slots';
import { HOLD_SEC } from '../workout/thresholds';
import { herMove, type CutBlock, type CutStep } from './cut-block';
import { easierVersions } from './replacement';
import { looped, moveShots, restShots } from './shots';
import { holdBaseline } from './targets';
import type { Segment, Shot } from './timeline';

/** What each side of her move gets of the time at hand: whole reps, and no more work than the slot asks for. */
function doseIn({ block, step }: Slot<CutStep>, availableSec: number): { sec: number; reps?: number } {
  const move = herMove(step);
  const sec = perSide(move, availableSec);
  if (move.repSec && block.reps) {
    const reps = Math.min(Math.floor(sec / move.repSec), block.reps);
    return { sec: reps * move.repSec, reps };
  }
  if (move.mode !== 'hold' || move.pattern === 'rest') return { sec };
  return { sec: Math.min(sec, block.style === 'sets' ? holdBaseline(step) : HOLD_SEC.max) };
}

/**
 * Fills each slot with her move. Where that move takes longer to get to than the slot's own, the time comes
 * out of its work, and what it leaves over joins the next rest: no slot moves.
 */
export function segmentsOf(blocks: CutBlock[], catalogue: Catalogue, fit: Fit): Segment[] {
  const segments: Segment[] = [];
  const slots = slotsOf(blocks);
  let slotStart = 0;
  let now = 0;
  let last: Move | undefined;

  slots.forEach((slot, index) => {
    const { block, step, round } = slot;
    const move = herMove(step);
    const [easier] = easierVersions(move, catalogue, fit);
    const slotEnd = slotStart + slotSec(slot);
    const start = Math.max(slotStart + slot.restSec, now + changeSec(last, move));
    const { sec, reps } = doseIn(slot, slotEnd - start);

    const add = (kind: Segment['kind'], durationSec: number, shots: Shot[], side?: Segment['side']): void => {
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
        reps: kind === 'move' ? reps : undefined,
        swap: step.swap,
        easier,
        shots,
      });
      now += durationSec;
    };
    const pause = (pauseSec: number, side?: Segment['side']): void =>
      add('rest', pauseSec, looped(catalogue.rests[postureOf(move)], pauseSec * FPS), side);

    if (start > now) add('rest', start - now, restShots(last, move, start - now, catalogue.rests));
    add('move', sec, moveShots(move.take, sec), hasTwoSides(move) ? 'first' : undefined);
    if (hasTwoSides(move)) {
      pause(Math.min(withBothSides(move, sec), slotEnd - start) - 2 * sec, 'second');
      add('move', sec, moveShots(move.otherSide ?? move.take, sec), 'second');
    }
    if (index === slots.length - 1 && slotEnd > now) pause(slotEnd - now);
    slotStart = slotEnd;
    last = move;
  });
  return segments;
}
