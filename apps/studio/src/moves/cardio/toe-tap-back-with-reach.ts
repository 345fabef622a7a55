import { defineMove } from '../define';
import { reaching } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_CORNER } from '../shared/standing';

export const move = defineMove({
  cues: ['Tap back, reach up', 'Weight on your front foot', 'Ribs down, back long'],
  instructions: [
    'Stand tall with soft knees.',
    'Tap one foot behind you as both arms reach forward and up.',
    'Step back in and lower your arms, then change feet.',
  ],
  ...FROM_THE_CORNER,
  still: 'tap',
  ...footwork(
    0.7,
    {
      together: { at: [0, 0.9, 0.015], footL: foot(0.09), footR: foot(0.09, { heel: 8 }) },
      tap: {
        at: [-0.05, 0.86, -0.02],
        footL: foot(0.09, { z: -0.42, heel: 55, turn: 0 }),
        footR: foot(0.09),
      },
    },
    (time) => ({
      pelvis: { pitch: swaying(time, 2, 16) },
      head: { chin: swaying(time, 0, -10) },
      hands: reaching(swaying(time, 8, 140)),
    }),
  ),
});
