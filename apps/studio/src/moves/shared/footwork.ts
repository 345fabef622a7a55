/** Stepping patterns, written as where her hips and feet are on each beat. */
import { curve, lerp, type Vec } from '../../math';
import type { Move, Pose, Step } from '../../motion/types';
import type { Foothold } from './standing';

interface Beat {
  at: Vec;
  footL: Foothold;
  footR: Foothold;
}

/** Both feet stay down for this share of a beat, while her weight crosses over. */
const PUSH_OFF = 0.2;
const MID_STEP = (1 + PUSH_OFF) / 2;
const STEP_HEIGHT = 0.06;
const BOUNCE = 0.01;

const mirrored = ({ at: [x, y, z], footL, footR }: Beat): Beat => ({
  at: [-x, y, z],
  footL: footR,
  footR: footL,
});

function footBetween(from: Foothold, to: Foothold, share: number): Foothold {
  if (share === 0) return from;
  const [x, , z] = from.at;
  const stays = x === to.at[0] && z === to.at[2];
  if (stays) return { ...from, heel: Math.max(0, Math.min(from.heel, to.heel)) };
  const heel = from.heel || 14;
  if (share === PUSH_OFF) return { ...from, heel };
  return {
    at: [lerp(x, to.at[0], 0.5), STEP_HEIGHT, lerp(z, to.at[2], 0.5)],
    heel: lerp(heel, to.heel, 0.5),
    turn: lerp(from.turn, to.turn, 0.5),
  };
}

/**
 * One side of an alternating move: the beats lead on to the mirror image of the first.
 * `upperBody` is given the time in beats.
 */
export function footwork(
  beatSeconds: number,
  named: Record<string, Beat>,
  upperBody: (time: number) => Pose,
): Pick<Move, 'poses' | 'steps'> {
  const beats = Object.values(named);
  const phrase = [...beats.map(mirrored), ...beats, ...beats.map(mirrored), beats[0]];
  const times = phrase.map((_, n) => n - beats.length);
  const [hipsX, hipsY, hipsZ] = [0, 1, 2].map((axis) =>
    curve(
      times,
      phrase.map(({ at }) => at[axis]),
      true,
    ),
  );

  const keys = Object.keys(named).flatMap((name, n) =>
    Object.entries({ '': 0, PushOff: PUSH_OFF, MidStep: MID_STEP }).map(([stage, share]) => {
      const [from, to] = phrase.slice(beats.length + n);
      const time = n + share;
      const pose: Pose = {
        at: [hipsX(time), hipsY(time) + (share === MID_STEP ? BOUNCE : 0), hipsZ(time)],
        footL: footBetween(from.footL, to.footL, share),
        footR: footBetween(from.footR, to.footR, share),
        ...upperBody(time),
      };
      return { name: name + stage, time, pose };
    }),
  );
  const steps = keys.map(({ time }, n): Step => {
    const next = keys.at(n + 1);
    const seconds = ((next?.time ?? beats.length) - time) * beatSeconds;
    return { to: (next ?? keys[0]).name, seconds, pass: true, mirrored: !next };
  });
  return { poses: Object.fromEntries(keys.map(({ name, pose }) => [name, pose])), steps };
}

/** Swings smoothly between one value on the even beats and another on the odd. */
export function swaying(time: number, even: number, odd: number): number {
  return lerp(even, odd, (1 - Math.cos(Math.PI * time)) / 2);
}
