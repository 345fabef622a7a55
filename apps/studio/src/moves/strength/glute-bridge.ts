import { defineMove } from '../define';
import { BRIDGE_DOWN, BRIDGE_UP } from '../shared/supine';

export const move = defineMove({
  cues: ['Press through your heels', 'Squeeze at the top', 'Keep your ribs down'],
  instructions: [
    'Lie on your back with your knees bent and your feet flat, hip-width apart.',
    'Breathe out, press through your heels and lift your hips.',
    'Stop when your shoulders, hips and knees are in line.',
    'Lower your hips slowly to the mat.',
  ],
  camera: { yaw: 78, pitch: 15 },
  anchor: 'shoulders',
  poses: { down: BRIDGE_DOWN, up: BRIDGE_UP },
  steps: [
    { to: 'up', seconds: 1.1, hold: 0.5 },
    { to: 'down', seconds: 1.2, hold: 0.2 },
  ],
});
