import { defineMove } from '../define';
import { armsPastEars, LIMBS_UP } from '../shared/supine';

export const move = defineMove({
  cues: ['Lower back stays down', 'Opposite arm and leg', 'Breathe out as you reach'],
  instructions: [
    'Lie on your back with your arms up and your knees bent over your hips.',
    'Breathe out and lower one arm and the opposite leg towards the floor.',
    'Stop before your lower back lifts from the mat.',
    'Return to the start, then change sides.',
  ],
  camera: { yaw: 76, pitch: 16 },
  poses: {
    tucked: { ...LIMBS_UP, at: [0, 0, 0.06] },
    reach: { footL: { thigh: [0.02, 0.22, 1], point: 15 }, handR: armsPastEars(0.25) },
  },
  steps: [
    { to: 'reach', seconds: 1.35, hold: 0.3 },
    { to: 'tucked', seconds: 1.2, hold: 0.15 },
  ],
});
