import { mirrorPose } from '../../motion/mirror';
import { defineMove } from '../define';
import { PRESS } from '../shared/arms';
import { foot, FROM_THE_CORNER, kneeLifted } from '../shared/standing';
import { beat } from '../shared/tempo';

export const move = defineMove({
  cues: ['Knees high, press tall', 'Keep your ribs down', 'Step down softly'],
  instructions: [
    'March with high knees, fists by your shoulders.',
    'Press both arms overhead as one knee lifts.',
    'Pull them back down as the other knee lifts.',
  ],
  ...FROM_THE_CORNER,
  keysBothSides: true,
  poses: {
    down: { at: [0, 0.893, 0.015], feet: foot(0.09), hands: PRESS.middle },
    press: { ...mirrorPose(kneeLifted(80)), hands: PRESS.top },
    pull: { ...kneeLifted(80), hands: PRESS.rack },
  },
  steps: [...beat('down', 'press', 0.66), ...beat('down', 'pull', 0.66)],
});
