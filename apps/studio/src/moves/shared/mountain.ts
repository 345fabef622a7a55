/** The upper body in mountain pose and its salute, the same whether she sits or stands. */
import { raised } from '../../motion/direction';
import type { Move, Pose } from '../../motion/types';
import { SWEEP } from './sweep';

const TALL: Pose = { pelvis: {}, spine: {}, head: {}, hands: SWEEP.low };

/** She grows out of an everyday slouch, and her arms open a little with each breath. */
export function mountain(base: Pose): Pick<Move, 'poses' | 'steps' | 'inhale'> {
  return {
    inhale: 'full',
    poses: {
      easy: {
        ...base,
        pelvis: { pitch: -5 },
        spine: { bend: 14 },
        head: { chin: -5 },
        hands: { ...SWEEP.low, palm: 'in' },
      },
      tall: TALL,
      full: {
        ...TALL,
        inhale: 1,
        shoulders: { shrug: 3, forward: -5 },
        hands: { ...SWEEP.low, aim: raised(28, 3), palm: 'front' },
      },
    },
    steps: [{ to: 'tall', seconds: 1.6 }],
  };
}

export function upwardSalute(base: Pose): Pick<Move<'down' | 'wide' | 'up'>, 'poses' | 'steps'> {
  return {
    poses: {
      down: { ...base, hands: SWEEP.low },
      wide: { inhale: 0.4, head: { chin: -4 }, hands: SWEEP.level },
      up: { inhale: 0.8, head: { neck: -5, chin: -10 }, hands: SWEEP.high },
    },
    steps: [
      { to: 'wide', seconds: 1.2, pass: true },
      { to: 'up', seconds: 1.2, hold: 0.3 },
      { to: 'wide', seconds: 1.2, pass: true },
      { to: 'down', seconds: 1.2, hold: 0.2 },
    ],
  };
}
