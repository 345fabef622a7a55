import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { GUARD, turned } from '../shared/boxing';
import { foot } from '../shared/standing';

const fist = { palm: [-0.3, 0.5, -1], curl: 1 } satisfies Partial<Hand>;

export const move = defineMove({
  cues: ['Dip, then drive upwards', 'Stop at chin height', 'Turn from your hips'],
  instructions: [
    'Stand with your feet wide, knees soft and fists by your chin.',
    'Dip a little and lower one fist to your ribs.',
    'Turn your hips and scoop the fist up to chin height, elbow bent.',
    'Bring it back and change arms.',
  ],
  camera: { yaw: 24, pitch: 7 },
  mat: 'sideways',
  poses: {
    guard: { at: [0, 0.865, -0.01], ...turned(0, 0), feet: foot(0.24, { turn: 14 }), hands: GUARD },
    dip: {
      at: [0.035, 0.815, -0.04],
      ...turned(8, 20),
      handL: { ...fist, upperArm: [0.3, -1, -0.1], forearm: [-0.1, 0.15, 1], palm: [-0.5, 1, 0] },
    },
    punch: {
      at: [-0.035, 0.88, 0.02],
      ...turned(-18, -36),
      footL: foot(0.24, { heel: 28, turn: -12 }),
      handL: { ...fist, upperArm: [-0.15, -0.55, 1], forearm: [-0.2, 1, 0.4] },
    },
  },
  steps: [
    { to: 'dip', seconds: 0.27, pass: true },
    { to: 'punch', seconds: 0.27 },
    { to: 'guard', seconds: 0.26, pass: true },
  ],
});
