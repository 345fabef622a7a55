import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { FROM_THE_CORNER, SQUAT_STANCE, squatting } from '../shared/standing';

export const move = defineMove({
  cues: ['Sit back, then reach tall', 'Knees follow your toes', 'Breathe out as you rise'],
  instructions: [
    'Stand with your feet a little wider than your hips.',
    'Sit back into a squat with your arms low.',
    'Stand up and sweep your arms overhead, rising onto your toes if you feel steady.',
    'Lower your heels and flow into the next squat.',
  ],
  ...FROM_THE_CORNER,
  poses: {
    low: { ...squatting(0.75), feet: SQUAT_STANCE, hands: reaching(38) },
    rising: { ...squatting(0.2), hands: reaching(105) },
    reach: {
      at: [0, 0.945, 0.05],
      pelvis: {},
      head: { chin: -8 },
      feet: { ...SQUAT_STANCE, heel: 22 },
      hands: reaching(174),
    },
  },
  steps: [
    { to: 'rising', seconds: 0.55, pass: true },
    { to: 'reach', seconds: 0.45, hold: 0.1 },
    { to: 'rising', seconds: 0.5, pass: true },
    { to: 'low', seconds: 0.65 },
  ],
});
