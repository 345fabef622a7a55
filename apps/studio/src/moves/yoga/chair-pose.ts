import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { foot, FROM_THE_SIDE, STANDING } from '../shared/standing';

export const move = defineMove({
  cues: ['Sit back into your heels', 'Knees follow your toes', 'Keep your back long'],
  instructions: [
    'Stand with your feet hip-width apart.',
    'Bend your knees and send your hips back, as if about to sit.',
    'Reach your arms forward and up in line with your back.',
    'Keep your weight in your heels and your ribs soft.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    stand: { ...STANDING, feet: foot(0.09, { turn: 2 }), hands: reaching(6) },
    lowering: { at: [0, 0.82, -0.1], pelvis: { pitch: 19 }, head: { neck: -5 }, hands: reaching(75) },
    chair: {
      at: [0, 0.68, -0.19],
      pelvis: { pitch: 37 },
      spine: { bend: -6 },
      head: { neck: -6, chin: -6 },
      hands: reaching(140),
    },
  },
  steps: [
    { to: 'lowering', seconds: 1, pass: true },
    { to: 'chair', seconds: 1.1 },
  ],
});
