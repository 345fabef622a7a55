import { defineMove } from '../define';
import { BRIDGE_DOWN, BRIDGE_UP } from '../shared/supine';

export const move = defineMove({
  cues: ['Keep your hips level', 'Press through your heel', 'Thighs side by side'],
  instructions: [
    'Lie on your back with your knees bent and your arms by your sides.',
    'Straighten one leg, keeping your thighs side by side.',
    'Press through the heel on the mat and lift your hips, keeping them level.',
    'Lower your hips slowly, with the straight leg still raised.',
  ],
  camera: { yaw: 78, pitch: 15 },
  anchor: 'shoulders',
  poses: {
    down: { ...BRIDGE_DOWN, footR: { thigh: [0, 1, 0.6], point: 15 } },
    up: { ...BRIDGE_UP, footR: { thigh: [0, 0.47, 1], point: 15 } },
  },
  steps: [
    { to: 'up', seconds: 1.1, hold: 0.4 },
    { to: 'down', seconds: 1.3, hold: 0.2 },
  ],
});
