import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot } from '../shared/standing';

const holdingFoot = (along: number): Hand => ({
  on: 'foot',
  offset: [0.052, -0.065, 0.04 - 0.06 * along],
  palm: 'in',
  fingers: [0, 1, 0.15 + along],
  elbow: [0.4, -along, 1],
  curl: 0.55,
});

export const move = defineMove({
  cues: ['Press foot into hand', 'Lift your chest', 'Hips face forward'],
  instructions: [
    'Stand on one leg and take hold of the other foot behind you.',
    'Reach your free arm up and fix your eyes on one spot.',
    'Press the foot back and up into your hand as you tip forward.',
    'Keep your chest lifted and your standing knee soft.',
  ],
  camera: { yaw: 80, pitch: 6 },
  poses: {
    tall: {
      at: [-0.06, 0.908, 0.02],
      pelvis: { pitch: 5 },
      spine: { bend: -4 },
      footL: { flex: -3, spread: 3, bend: 146, point: 45 },
      footR: foot(0.07, { turn: 3 }),
      handL: holdingFoot(0),
      handR: reaching(160),
    },
    dancer: {
      at: [-0.06, 0.905, -0.02],
      pelvis: { pitch: 58 },
      spine: { bend: -25, twist: 20 },
      head: { neck: -12, chin: -12, turn: -16 },
      footL: { flex: -24, spread: 4, bend: 112, point: 45 },
      handL: holdingFoot(0.5),
      handR: reaching(118),
    },
  },
  steps: [{ to: 'dancer', seconds: 2.5 }],
});
