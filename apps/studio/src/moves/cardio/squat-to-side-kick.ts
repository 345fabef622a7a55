import { defineMove } from '../define';
import { GUARD } from '../shared/boxing';
import { FROM_THE_FRONT, SQUAT_STANCE, squatting } from '../shared/standing';

export const move = defineMove({
  cues: ['Squat, rise, then kick', 'Push out through your heel', 'Lean away from the kick'],
  instructions: [
    'Squat with your feet wider than your hips and your fists up.',
    'As you stand, shift onto one leg and lift the other knee.',
    'Push that heel out to the side at a height you can control.',
    'Step down into the next squat and change sides.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    low: { ...squatting(0.72), feet: SQUAT_STANCE, hands: GUARD },
    rising: { at: [-0.08, 0.83, -0.06], pelvis: { pitch: 15 }, head: {} },
    knee: {
      at: [-0.155, 0.895, 0],
      pelvis: { pitch: 8, roll: 14 },
      spine: { side: -4 },
      head: { turn: 25 },
      footL: { thigh: [0.6, -0.1, 0.8], shin: [0.12, -1, -0.35], point: 5 },
    },
    kick: {
      at: [-0.15, 0.92, 0],
      pelvis: { pitch: 10, roll: 30 },
      spine: { side: -10 },
      head: { turn: 45 },
      footL: { thigh: [1, -0.33, 0.25], shin: [1, -0.36, 0.03], point: 0 },
    },
  },
  steps: [
    { to: 'rising', seconds: 0.45, pass: true },
    { to: 'knee', seconds: 0.33, pass: true },
    { to: 'kick', seconds: 0.27 },
    { to: 'knee', seconds: 0.28, pass: true },
    { to: 'rising', seconds: 0.35, pass: true },
    { to: 'low', seconds: 0.52 },
  ],
});
