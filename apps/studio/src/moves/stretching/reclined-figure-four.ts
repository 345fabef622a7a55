import { defineMove } from '../define';
import { BEHIND_THIGH, ON_BACK } from '../shared/supine';

export const move = defineMove({
  cues: ['Keep your top foot flexed', 'Let your knee open', 'Head stays on the mat'],
  instructions: [
    'Lie on your back with your knees bent.',
    'Cross one ankle over the other thigh, just above the knee.',
    'Lift the lower leg and hold it behind the thigh.',
    'Draw it in until you feel a gentle stretch in the hip of the crossed leg.',
  ],
  camera: { yaw: 126, pitch: 34 },
  poses: {
    crossed: {
      ...ON_BACK,
      footL: { flex: 82, spread: -4, bend: 100 },
      footR: { on: 'otherThigh', along: 0.86, face: [0.25, 0, 1], knee: [1, 0.2, -0.25], point: 0 },
      handL: { ...BEHIND_THIGH.near, along: 0.6 },
      handR: { ...BEHIND_THIGH.across, along: 0.55 },
    },
    drawn: { spine: { bend: 12 }, footL: { flex: 98, spread: -4, bend: 95 } },
  },
  steps: [{ to: 'drawn', seconds: 2 }],
});
