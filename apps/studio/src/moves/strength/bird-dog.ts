import { defineMove } from '../define';
import { ALL_FOURS, KNEE_LIFTING } from '../shared/all-fours';
import { HAND_LIFTING } from '../shared/floor-hands';

export const move = defineMove({
  cues: ['Reach long, not high', 'Keep your hips level', 'Eyes on the mat'],
  instructions: [
    'Start on all fours, with your hands under your shoulders and your knees under your hips.',
    'Reach one arm forward and the opposite leg back, in line with your body.',
    'Pause, keeping your back still and your hips level.',
    'Lower them with control, then change sides.',
  ],
  camera: { yaw: 72, pitch: 12 },
  anchor: 'knees',
  poses: {
    allFours: ALL_FOURS,
    lifting: { ...KNEE_LIFTING, handR: HAND_LIFTING },
    reach: {
      ...KNEE_LIFTING,
      handR: { aim: [0.06, 0.1, 1], elbow: [0.6, -1, 0], palm: 'in', curl: 0.05 },
      footL: { thigh: [0, 0.02, -1], point: 15 },
    },
  },
  steps: [
    { to: 'lifting', seconds: 0.2, pass: true },
    { to: 'reach', seconds: 0.95, hold: 0.65 },
    { to: 'lifting', seconds: 0.9, pass: true },
    { to: 'allFours', seconds: 0.2, hold: 0.1 },
  ],
});
