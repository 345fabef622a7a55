import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Wrists stay straight', 'Breathe out as you press', 'Return slowly'],
  instructions: [
    'Pass the band behind your upper back and under your arms, and hold an end in each hand.',
    'Start with your hands beside your chest and your elbows below your shoulders.',
    'Press forward until your arms are long but not locked.',
    'Let your hands come back slowly.',
  ],
  camera: { yaw: 58, pitch: 9 },
  band: 'back',
  poses: {
    ready: {
      at: [0, 0.905, 0],
      feet: { at: [0.14, 0, 0.11], turn: 8 },
      shoulders: { forward: -4 },
      hands: { upperArm: [0.62, -0.62, -0.4], forearm: [-0.25, 0.3, 1], palm: [-0.7, -1, 0], curl: 1 },
    },
    pressed: {
      shoulders: { forward: 3 },
      hands: { aim: [0.02, -0.08, 1], bend: 16, elbow: [1, -0.6, 0], palm: [-0.5, -1, 0], curl: 1 },
    },
  },
  steps: [
    { to: 'pressed', seconds: 1.1, hold: 0.25 },
    { to: 'ready', seconds: 1.45, hold: 0.2 },
  ],
});
