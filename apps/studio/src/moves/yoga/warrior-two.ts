import { defineMove } from '../define';
import { ALONG_THE_MAT, leadingFoot, LEVEL_ARM, wideStance } from '../shared/wide-stance';

const STRIDE = 1.16;

export const move = defineMove({
  cues: ['Front knee over your ankle', 'Reach through both arms', 'Shoulders over your hips'],
  instructions: [
    'Step your feet wide, turn one foot out and angle the other slightly in.',
    'Bend the front knee until it is over the ankle, pointing the same way as your toes.',
    'Reach your arms out at shoulder height.',
    'Look over your front hand and keep your back leg long.',
  ],
  ...ALONG_THE_MAT,
  poses: {
    wide: wideStance(STRIDE),
    warrior: { at: [0.085, 0.635, 0], head: { turn: 70 }, footL: leadingFoot(STRIDE), hands: LEVEL_ARM },
  },
  steps: [{ to: 'warrior', seconds: 2 }],
});
