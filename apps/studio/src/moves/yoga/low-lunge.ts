import { defineMove } from '../define';
import { HALF_KNEELING } from '../shared/half-kneeling';

export const move = defineMove({
  cues: ['Front knee over your ankle', 'Let your hips sink forward', 'Reach up, ribs down'],
  instructions: [
    'Kneel on one knee and step the other foot well forward.',
    'Ease your hips forward until your front knee is over your ankle.',
    'Lift your chest and reach your arms up.',
    'Breathe steadily. Pad your back knee if it needs it.',
  ],
  camera: { yaw: 76, pitch: 8 },
  anchor: 'knees',
  poses: {
    upright: { ...HALF_KNEELING, footR: { at: [0.11, 0, 0.55] } },
    sinking: {
      sitBack: -20,
      pelvis: { pitch: 8 },
      spine: { bend: -8 },
      hands: { aim: [0.05, 0, 1], bend: 12, elbow: [0.4, -1, 0], palm: 'in', curl: 0.1 },
    },
    lunge: {
      sitBack: -32,
      pelvis: { pitch: 12 },
      spine: { bend: -20 },
      hands: { aim: [0.07, 1, 0.05], elbow: [0.6, 0, 1], palm: 'in', curl: 0.05 },
    },
  },
  steps: [
    { to: 'sinking', seconds: 1.1, pass: true },
    { to: 'lunge', seconds: 1.1 },
  ],
});
