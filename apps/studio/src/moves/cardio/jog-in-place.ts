import { defineMove } from '../define';
import { running } from '../shared/running';
import { FROM_THE_CORNER } from '../shared/standing';

export const move = defineMove({
  cues: ['Land softly', 'Relax your shoulders', 'Keep a steady rhythm'],
  instructions: [
    'Stand tall with your elbows bent.',
    'Jog on the spot, landing lightly on the balls of your feet.',
    'Let your arms swing and breathe steadily.',
  ],
  ...FROM_THE_CORNER,
  ...running({ seconds: 0.37, flex: 40, bend: 88, armSwing: 26, lean: 4 }),
});
