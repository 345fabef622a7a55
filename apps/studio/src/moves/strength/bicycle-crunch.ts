import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Shoulder towards your knee', 'Keep your elbows wide', 'Lower back stays down'],
  instructions: [
    'Lie on your back with your knees over your hips and your fingers lightly behind your head.',
    'Curl your head and shoulders off the mat.',
    'Straighten one leg and turn your chest towards the bent knee.',
    'Change sides smoothly, without pulling on your neck.',
  ],
  camera: { yaw: 70, pitch: 20 },
  poses: {
    turned: {
      at: [0, 0, -0.06],
      rests: ['hips'],
      pelvis: { pitch: -98 },
      spine: { bend: 18, upper: 26, twist: 38 },
      head: { neck: 8, chin: 4, turn: 10 },
      footL: { thigh: [-0.03, 1, -0.4], bend: 105, point: 30 },
      footR: { thigh: [0, 0.45, 1], point: 35 },
      hands: {
        on: 'head',
        offset: [0.1, 0.02, -0.065],
        elbow: [1, 0.2, 0.35],
        palm: [-0.6, 0, 1],
        fingers: [-1, 0.1, -0.6],
        curl: 0.2,
      },
    },
  },
  steps: [{ to: 'turned', mirrored: true, seconds: 1.3, hold: 0.2 }],
});
