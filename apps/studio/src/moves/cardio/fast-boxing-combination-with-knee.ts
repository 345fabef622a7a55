import { defineMove } from '../define';
import { swung } from '../shared/arms';
import { BOXING } from '../shared/boxing';
import { FROM_THE_CORNER } from '../shared/standing';

export const move = defineMove({
  cues: ['Jab, cross, jab, knee', 'Fists back to your chin', 'Breathe out on each strike'],
  instructions: [
    'Stand with one foot ahead and your fists by your chin.',
    'Punch with your front hand, your back hand, then your front hand again.',
    'Drive your back knee up as you pull both hands down.',
    'Step back into your stance and go again.',
  ],
  ...FROM_THE_CORNER,
  still: 'knee',
  poses: {
    ...BOXING,
    knee: {
      at: [-0.07, 0.9, 0.19],
      pelvis: { pitch: -10, yaw: 0 },
      spine: { bend: 18 },
      head: {},
      footL: { flex: 92, bend: 118, point: 35 },
      hands: swung(8, 105),
    },
  },
  steps: [
    { to: 'jab', seconds: 0.22 },
    { to: 'cross', seconds: 0.3 },
    { to: 'jab', seconds: 0.3 },
    { to: 'guard', seconds: 0.24 },
    { to: 'knee', seconds: 0.45 },
    { to: 'guard', seconds: 0.5, hold: 0.15 },
  ],
});
