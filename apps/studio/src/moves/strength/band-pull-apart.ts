import { defineMove } from '../define';

export const move = defineMove({
  cues: ['Squeeze your shoulder blades', 'Shoulders stay down', 'Return slowly'],
  instructions: [
    'Hold the band in front of your chest, hands shoulder-width apart and arms long.',
    'Pull your hands apart until the band nears your chest.',
    'Squeeze your shoulder blades together without arching your back.',
    'Bring your hands back slowly.',
  ],
  camera: { yaw: 24, pitch: 9 },
  mat: 'sideways',
  band: 'hands',
  poses: {
    narrow: {
      at: [0, 0.906, 0],
      feet: { at: [0.14, 0, 0.11], turn: 8 },
      hands: { aim: [0.04, -0.1, 1], bend: 12, elbow: [1, -0.4, 0], palm: 'down', curl: 1 },
    },
    wide: {
      shoulders: { forward: -8 },
      hands: { aim: [1, -0.08, 0.34], bend: 12, elbow: [0.3, -0.4, -1], palm: 'down', curl: 1 },
    },
  },
  steps: [
    { to: 'wide', seconds: 1.15, hold: 0.35 },
    { to: 'narrow', seconds: 1.35, hold: 0.15 },
  ],
});
