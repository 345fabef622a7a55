import type { Segment, Timeline } from '../cut/timeline';

/** What the Player shows at one position of a timeline. */
export interface Moment {
  segment: Segment;
  remainingSec: number;
  /** The rep that the coach is on, from 1, when the move is counted. */
  rep?: number;
  formCue: string;
  /** The next move, or the other side of this one. */
  next?: Segment;
  /** The place of the move in its round, from 1. A rest takes the place of the move that it leads to. */
  moveNumber: number;
  movesInRound: number;
}

export const FORM_CUE_SEC = 12;

/** Within this much of a move's start, "previous" means the move before and not this one again. */
const JUST_STARTED_SEC = 3;

export function segmentAt({ segments }: Timeline, positionSec: number): Segment {
  return segments.reduce((found, segment) => (segment.startSec <= positionSec ? segment : found));
}

export const movesOf = (timeline: Timeline): Segment[] =>
  timeline.segments.filter(({ kind }) => kind === 'move');

const moveAfter = (timeline: Timeline, positionSec: number): Segment | undefined =>
  movesOf(timeline).find(({ startSec }) => startSec > positionSec);

export function momentAt(timeline: Timeline, positionSec: number): Moment {
  const segment = segmentAt(timeline, positionSec);
  const { durationSec, reps, move } = segment;
  const elapsedSec = Math.min(positionSec - segment.startSec, durationSec);
  const round = timeline.segments.filter(
    ({ block, round }) => block === segment.block && round === segment.round,
  );
  const slots = [...new Set(round.map(({ slot }) => slot))];
  return {
    segment,
    remainingSec: durationSec - elapsedSec,
    rep: reps && Math.min(Math.floor((elapsedSec * reps) / durationSec) + 1, reps),
    formCue: move.cues[Math.floor(elapsedSec / FORM_CUE_SEC) % move.cues.length] ?? '',
    next: moveAfter(timeline, positionSec),
    moveNumber: slots.indexOf(segment.slot) + 1,
    movesInRound: slots.length,
  };
}

/** Where the next move starts or, after the last, where the workout ends. */
export function nextMoveSec(timeline: Timeline, positionSec: number): number {
  return moveAfter(timeline, positionSec)?.startSec ?? timeline.durationSec;
}

export function previousMoveSec(timeline: Timeline, positionSec: number): number {
  const starts = movesOf(timeline).map(({ startSec }) => startSec);
  return Math.max(0, ...starts.filter((startSec) => startSec <= positionSec - JUST_STARTED_SEC));
}
