import type { Vec } from '../../math';
import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { ON_SIDE } from '../shared/side-lying';

const topArm = (aim: Vec, palm: Vec): Hand => ({ aim, palm, elbow: 'front', curl: 0.05 });

export const move = defineMove({
  cues: ['Knees stay together', 'Eyes follow your hand', 'Breathe out as you open'],
  instructions: [
    'Lie on your side with your knees bent and your arms together in front of you.',
    'Sweep your top arm up and over, letting your chest turn with it.',
    'Open only as far as you can with your knees together.',
    'Bring the arm back. A pillow under your head keeps your neck easy.',
  ],
  camera: { yaw: 42, pitch: 30 },
  poses: {
    closed: {
      ...ON_SIDE,
      head: { tilt: -30 },
      handL: { aim: [1, 0, 0.05], rests: true, elbow: [0, -0.3, 1], palm: 'up', curl: 0.05 },
      handR: { ...topArm([-1, -0.55, 0.05], [0, -1, 0]), fingers: [-1, -0.1, 0.05] },
    },
    rising: {
      pelvis: { pitch: -88, twist: 86 },
      spine: { twist: -24 },
      head: { tilt: -22, turn: -28 },
      handR: topArm([-0.1, 1, 0], [-1, 0, 0]),
    },
    open: {
      pelvis: { pitch: -92, twist: 76 },
      spine: { twist: -49 },
      head: { neck: 7, tilt: 0, turn: -55 },
      handR: { ...topArm([1, 0.05, 0], [0, 1, 0]), shoulder: { forward: -8 } },
    },
  },
  steps: [
    { to: 'rising', seconds: 1.2, pass: true },
    { to: 'open', seconds: 1.2, hold: 0.9 },
    { to: 'rising', seconds: 1.1, pass: true },
    { to: 'closed', seconds: 1.1, hold: 0.3 },
  ],
});
