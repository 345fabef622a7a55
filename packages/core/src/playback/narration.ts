import type { Segment, Timeline } from '../cut/timeline';
import { FORM_CUE_SEC, momentAt, movesOf } from './moment';

interface Line {
  atSec: number;
  text: string;
}

/** Long enough to say a move's name and still leave three seconds before it. */
const NOTICE_SEC = 5;
const LONG_REST_SEC = 12;
const READY_SEC = 3;
/** A step this small is playback, or a live session keeping in step. A bigger one is a seek. */
const SEEK_SEC = 2;

function spokenLength(sec: number): string {
  if (sec % 60 !== 0) return `${sec} seconds`;
  return sec === 60 ? 'one minute' : `${sec / 60} minutes`;
}

function named({ move, reps, durationSec, side }: Segment): string {
  if (side === 'second') return `${move.name}, other side.`;
  return `${move.name}, ${reps ? `${reps} reps` : spokenLength(durationSec)}${side ? ' each side' : ''}.`;
}

function linesBefore(segment: Segment, previous: Segment | undefined): Line[] {
  const { startSec } = segment;
  if (!previous) return [];

  const restSec = startSec - previous.startSec - previous.durationSec;
  const atSec = startSec - Math.max(restSec, NOTICE_SEC);
  if (segment.side === 'second') return [{ atSec, text: 'Next: the other side.' }];
  if (restSec < LONG_REST_SEC) return [{ atSec, text: `Next: ${named(segment)}` }];
  return [
    { atSec, text: `Rest. Next: ${named(segment)}` },
    { atSec: startSec - READY_SEC, text: 'Get ready.' },
  ];
}

/** Each form cue is said once, as it appears on screen, unless it would run into the next announcement. */
function linesDuring({ move, startSec, durationSec }: Segment): Line[] {
  return move.cues
    .map((cue, i) => ({ atSec: startSec + i * FORM_CUE_SEC, text: i === 0 ? `Begin. ${cue}.` : `${cue}.` }))
    .filter(({ atSec }, i) => i === 0 || atSec + READY_SEC + NOTICE_SEC <= startSec + durationSec);
}

function linesOf(timeline: Timeline): Line[] {
  const lines = movesOf(timeline).flatMap((segment, i, moves) => [
    ...linesBefore(segment, moves[i - 1]),
    ...linesDuring(segment),
  ]);
  // She may be resting with her eyes closed, and the voice stops when the video does.
  return [...lines, { atSec: timeline.durationSec - READY_SEC, text: 'That’s it. Well done.' }];
}

/** Tells her where she is, when she arrives other than by playing. */
function bearingsAt(timeline: Timeline, positionSec: number): string[] {
  const { segment, next } = momentAt(timeline, positionSec);
  if (segment.kind === 'rest')
    return next ? [`${segment.startSec === 0 ? 'First' : 'Next'}: ${named(next)}`] : [];
  return [positionSec - segment.startSec < SEEK_SEC ? named(segment) : `${segment.move.name}.`];
}

interface Speech {
  /** Whatever is still being said is out of date. */
  interrupts: boolean;
  texts: string[];
}

/** Follows the positions of a playing workout, and gives what to say on reaching each. */
export function narrator(timeline: Timeline): (positionSec: number) => Speech {
  const lines = linesOf(timeline);
  let reachedSec = -Infinity;
  return (positionSec) => {
    const fromSec = reachedSec;
    const hasJumped = Math.abs(positionSec - fromSec) > SEEK_SEC;
    reachedSec = hasJumped ? positionSec : Math.max(fromSec, positionSec);
    if (hasJumped) return { interrupts: true, texts: bearingsAt(timeline, positionSec) };
    const due = lines.filter(({ atSec }) => atSec > fromSec && atSec <= positionSec);
    return { interrupts: false, texts: due.map(({ text }) => text) };
  };
}
