import { defineMove } from '../define';
import { running } from '../shared/running';
import { FROM_THE_SIDE } from '../shared/standing';

export const move = defineMove({
  cues: ['Heels towards your seat', 'Knees point down', 'Land softly'],
  instructions: [
    'Start with an easy jog on the spot.',
    'Flick each heel up behind you, keeping your knees under your hips.',
    'Stay tall and let your arms swing.',
  ],
  ...FROM_THE_SIDE,
  ...running({ seconds: 0.42, flex: 6, bend: 124, armSwing: 28, lean: 7 }),
});
