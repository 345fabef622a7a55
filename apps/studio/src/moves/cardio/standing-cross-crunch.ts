import { defineMove } from '../define';
import { foot, STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Turn your ribs to the knee', 'Hands light, elbows wide', 'Breathe out as you twist'],
  instructions: [
    'Stand with your fingertips behind your ears.',
    'Lift one knee and turn the opposite shoulder towards it.',
    'Stand tall again, then change sides.',
  ],
  camera: { yaw: 10, pitch: 7 },
  mat: 'sideways',
  poses: {
    tall: {
      ...STANDING,
      feet: foot(0.14),
      hands: {
        on: 'head',
        offset: [0.14, 0.005, 0.02],
        elbow: [1, 0.1, 0.3],
        palm: [-1, -0.3, 0.4],
        fingers: [-0.55, 0.35, -0.8],
        curl: 0.15,
      },
    },
    crunch: {
      at: [-0.11, 0.895, -0.03],
      pelvis: { yaw: 8 },
      spine: { bend: 34, twist: 44, side: 16 },
      footL: { flex: 104, spread: -14, bend: 108 },
    },
  },
  steps: [
    { to: 'crunch', seconds: 0.65 },
    { to: 'tall', seconds: 0.65, hold: 0.1 },
  ],
});
