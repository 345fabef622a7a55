import { raised } from '../../motion/direction';
import { defineMove } from '../define';
import { FROM_THE_FRONT } from '../shared/standing';
import { SWEEP } from '../shared/sweep';

export const move = defineMove({
  cues: ['Reach out in every direction', 'Press down through your feet', 'Shoulders stay soft'],
  instructions: [
    'Stand with your feet wide and your toes turned out a little.',
    'Reach your arms out to the sides, just above shoulder height.',
    'Press into your feet and grow tall.',
    'Breathe slowly and take up all the room you can.',
  ],
  ...FROM_THE_FRONT,
  poses: {
    wide: {
      at: [0, 0.85, 0.01],
      feet: { at: [0.44, 0, 0.11], turn: 20, straight: true },
      hands: { ...SWEEP.low, aim: raised(24, 6) },
    },
    star: { head: { chin: -3 }, hands: { ...SWEEP.level, aim: raised(102, 5), palm: 'front', curl: 0 } },
  },
  steps: [{ to: 'star', seconds: 1.8 }],
});
