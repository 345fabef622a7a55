import type { Foot, Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { ALONG_THE_MAT, SKYWARD_ARM, tippedOver } from '../shared/wide-stance';

const STANDING_FOOT: Foot = { at: [0.17, 0, 0], turn: 90 };
const FINGERTIPS: Hand = {
  at: [0.5, 0.174, -0.06],
  fingers: 'down',
  palm: [-1, 0, 0.6],
  elbow: [-0.6, 0, -1],
  curl: 0.05,
};

export const move = defineMove({
  cues: ['Stack your hips', 'Reach through your top heel', 'Stay light on your fingers'],
  instructions: [
    'Bend your front knee and put your fingertips on the floor, or a block, ahead of that foot.',
    'Lift your back leg to hip height as the standing leg lengthens.',
    'Turn your hips and chest open to the side.',
    'Reach your top arm up, and look down if you wobble.',
  ],
  ...ALONG_THE_MAT,
  poses: {
    crouched: {
      at: [-0.08, 0.79, 0.03],
      pelvis: { yaw: 90, pitch: 84, twist: -22 },
      spine: { bend: 20, twist: -16, side: -8 },
      footL: STANDING_FOOT,
      footR: { at: [0.52, 0, 0.14], turn: -70, heel: 55 },
      handL: FINGERTIPS,
      handR: ON_HIPS,
    },
    lifting: {
      at: [0.02, 0.92, 0.04],
      pelvis: { yaw: 90, pitch: 94, twist: -40 },
      spine: { bend: 10, twist: -22, side: -15 },
      footR: { thigh: [1, -0.3, 0], bend: 10, point: 15 },
      handR: { upperArm: [0.6, 1, 0.1], forearm: [0.3, 0.1, 1] },
    },
    moon: {
      ...tippedOver(98, 20),
      at: [0.04, 0.975, 0.03],
      footR: { thigh: [1, 0.04, 0], point: 0 },
      handR: SKYWARD_ARM,
    },
  },
  steps: [
    { to: 'lifting', seconds: 1.4, pass: true },
    { to: 'moon', seconds: 1.3 },
  ],
});
