import { defineMove } from '../define';
import { ALONG_THE_MAT, leadingFoot, LEVEL_ARM, wideStance } from '../shared/wide-stance';

const STRIDE = 0.78;

export const move = defineMove({
  cues: ['Knee follows your toes', 'Reach through both arms', 'Shoulders stay soft'],
  instructions: [
    'Step your feet comfortably apart, turn one foot out and angle the other slightly in.',
    'Bend the front knee a little, in line with your toes.',
    'Reach your arms out at shoulder height.',
    'Stand tall and look over your front hand.',
  ],
  ...ALONG_THE_MAT,
  poses: {
    wide: wideStance(STRIDE),
    warrior: { at: [0.07, 0.815, 0], head: { turn: 62 }, footL: leadingFoot(STRIDE), hands: LEVEL_ARM },
  },
  steps: [{ to: 'warrior', seconds: 2 }],
});
