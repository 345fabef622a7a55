import { raised } from '../../motion/direction';
import { defineMove } from '../define';
import { foot, FROM_THE_FRONT } from '../shared/standing';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Knees follow your toes', 'Shoulders over your hips', 'Open your chest'],
  instructions: [
    'Stand with your feet wide and your toes turned out.',
    'Bend your knees out over your toes and lower your hips.',
    'Lift your elbows to shoulder height, palms forward.',
    'Stay tall and breathe steadily.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    wide: {
      at: [0, 0.848, 0.01],
      feet: foot(0.48, { z: 0.08, turn: 48 }),
      hands: { ...SWEEP.low, aim: raised(26, 8) },
    },
    goddess: {
      at: [0, 0.62, -0.08],
      pelvis: { pitch: 12 },
      spine: { bend: -8 },
      head: { chin: -3 },
      hands: { upperArm: [1, -0.08, 0.15], forearm: [0, 1, 0.08], palm: 'front', curl: 0.04 },
    },
  },
  steps: [{ to: 'goddess', seconds: 2 }],
});
