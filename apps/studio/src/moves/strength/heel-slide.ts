import { defineMove } from '../define';
import { FOOT_FLAT, ON_BACK } from '../shared/supine';

export const move = defineMove({
  cues: ['Keep your pelvis still', 'Breathe out as you slide', 'Heel stays on the mat'],
  instructions: [
    'Lie on your back with your knees bent and your feet flat.',
    'Breathe out and gently draw your lower tummy in.',
    'Slide one heel away as far as you can without your back arching.',
    'Slide it back, then change legs.',
  ],
  camera: { yaw: 76, pitch: 19 },
  poses: {
    bent: { ...ON_BACK, at: [0, 0, -0.04] },
    toesUp: { footL: { ...FOOT_FLAT, heel: -22 } },
    long: { footL: { flex: 8, spread: 1.5, bend: 14, point: 15, rests: true } },
  },
  steps: [
    { to: 'toesUp', seconds: 0.25, pass: true },
    { to: 'long', seconds: 1.2, hold: 0.15 },
    { to: 'toesUp', seconds: 1.1, pass: true },
    { to: 'bent', seconds: 0.25, hold: 0.05 },
  ],
});
