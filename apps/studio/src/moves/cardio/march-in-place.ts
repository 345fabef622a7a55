import { defineMove } from '../define';
import { pumping } from '../shared/arms';
import { foot, FROM_THE_SIDE, kneeLifted } from '../shared/standing';
import { beat } from '../shared/tempo';

export const move = defineMove({
  cues: ['Stand tall, step softly', 'Swing your arms', 'Breathe at an easy pace'],
  instructions: [
    'Stand tall with your feet under your hips.',
    'Lift one knee, set the foot down softly, then lift the other.',
    'Swing the opposite arm forward with each step.',
  ],
  ...FROM_THE_SIDE,
  poses: {
    down: { at: [0, 0.895, 0.015], feet: foot(0.09), ...pumping(0) },
    up: { ...kneeLifted(66, 0.03), ...pumping(34) },
  },
  steps: beat('down', 'up', 0.6),
});
