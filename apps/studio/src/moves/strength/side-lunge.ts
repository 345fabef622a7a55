import { defineMove } from '../define';
import { PRAYER } from '../shared/hands';
import { foot, FROM_THE_FRONT, STANDING } from '../shared/standing';

const wide = foot(0.68, { turn: 14 });

export const move = defineMove({
  cues: ['Sit back into one hip', 'Keep the other leg long', 'Knee follows your toes'],
  instructions: [
    'Stand tall with your hands at your chest.',
    'Take a wide step to one side and sit back into that hip, keeping the other leg straight.',
    'Push off that foot to stand tall again.',
    'Change sides each time.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    stand: { ...STANDING, feet: foot(0.08, { turn: 3 }), hands: PRAYER },
    swing: {
      at: [0.07, 0.885, 0],
      pelvis: { pitch: 5 },
      footL: foot(0.4, { heel: 8, turn: 10, lift: 0.08 }),
    },
    touch: { at: [0.29, 0.82, -0.06], pelvis: { pitch: 17 }, head: { chin: -8 }, footL: wide },
    low: {
      at: [0.475, 0.705, -0.2],
      pelvis: { pitch: 42, roll: -3 },
      head: { neck: -14, chin: -14 },
      footL: wide,
    },
  },
  steps: [
    { to: 'swing', seconds: 0.42, pass: true },
    { to: 'touch', seconds: 0.35, pass: true },
    { to: 'low', seconds: 0.7, hold: 0.15 },
    { to: 'touch', seconds: 0.5, pass: true },
    { to: 'swing', seconds: 0.3, pass: true },
    { to: 'stand', seconds: 0.42, hold: 0.16 },
  ],
});
