import { defineMove } from '../define';
import { PRESS } from '../shared/arms';
import { foot, FROM_THE_CORNER, kneeLifted } from '../shared/standing';
import { beat } from '../shared/tempo';

export const move = defineMove({
  cues: ['Knee up, elbows down', 'Stay tall as you lift', 'Step down softly'],
  instructions: [
    'Stand tall and reach both arms overhead.',
    'Lift one knee towards hip height as you pull your elbows down to your ribs.',
    'Step down, reach up again and change legs.',
  ],
  ...FROM_THE_CORNER,
  poses: {
    reach: { at: [0, 0.895, 0.015], feet: foot(0.1), hands: PRESS.top },
    lift: {
      ...kneeLifted(82, 0.06),
      hands: { ...PRESS.rack, upperArm: [0.5, -1, 0.25], forearm: [0.25, 1, 0.3] },
    },
  },
  steps: beat('reach', 'lift', 1.2),
});
