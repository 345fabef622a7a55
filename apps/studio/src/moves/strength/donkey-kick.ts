import { defineMove } from '../define';
import { ALL_FOURS, KNEE_LIFTING } from '../shared/all-fours';

export const move = defineMove({
  cues: ['Press your heel upwards', 'Keep your back still', 'Hips face the mat'],
  instructions: [
    'Start on all fours, with your hands under your shoulders and your knees under your hips.',
    'Keep one knee bent and press that heel towards the ceiling.',
    'Stop when your thigh is level with your back, before your back arches.',
    'Lower the knee until it is just above the mat.',
  ],
  camera: { yaw: 80, pitch: 11 },
  anchor: 'knees',
  poses: {
    low: { ...ALL_FOURS, ...KNEE_LIFTING, footL: { thigh: [0.02, -1, -0.22], bend: 96, point: 20 } },
    high: { footL: { thigh: [0.02, -0.03, -1], bend: 90, point: 0 } },
  },
  steps: [
    { to: 'high', seconds: 1.15, hold: 0.4 },
    { to: 'low', seconds: 1.3, hold: 0.15 },
  ],
});
