import { defineMove } from '../define';
import { reaching, swung } from '../shared/arms';
import { foot, FROM_THE_SIDE } from '../shared/standing';

export const move = defineMove({
  cues: ['Drive the knee, tap back', 'Stay low on your front leg', 'Pull your hands to the knee'],
  instructions: [
    'Bend your front knee and reach the other foot behind you, arms overhead.',
    'Drive the back knee forward and up as you pull your hands down.',
    'Tap the foot back and reach again, staying on the same leg.',
  ],
  ...FROM_THE_SIDE,
  still: 'drive',
  poses: {
    reach: {
      at: [-0.045, 0.8, 0.03],
      pelvis: { pitch: 28 },
      head: { neck: -8, chin: -8 },
      footL: foot(0.08, { z: -0.45, heel: 55, turn: 0 }),
      footR: foot(0.08, { z: 0.27 }),
      hands: reaching(140, 0.6),
    },
    through: {
      at: [-0.055, 0.85, 0.07],
      pelvis: { pitch: 20 },
      footL: { flex: 40, bend: 88 },
      hands: swung(92, 55),
    },
    drive: {
      at: [-0.06, 0.885, 0.1],
      pelvis: { pitch: 6 },
      spine: { bend: 8 },
      head: { chin: -6 },
      footL: { flex: 94, bend: 108 },
      hands: swung(8, 90),
    },
  },
  steps: [
    { to: 'through', seconds: 0.27, pass: true },
    { to: 'drive', seconds: 0.25 },
    { to: 'through', seconds: 0.26, pass: true },
    { to: 'reach', seconds: 0.29, hold: 0.03 },
  ],
});
