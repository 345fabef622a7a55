import { defineMove } from '../define';
import { swung } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_SIDE } from '../shared/standing';

export const move = defineMove({
  cues: ['Heel down, toes up', 'Soften your standing knee', 'Keep your chest lifted'],
  instructions: [
    'Stand tall with your arms by your sides.',
    'Tap one heel on the floor in front of you, toes up, and curl your hands to your shoulders.',
    'Step back in as your arms lower, then change feet.',
  ],
  ...FROM_THE_SIDE,
  still: 'dig',
  ...footwork(
    0.55,
    {
      together: { at: [0, 0.9, 0.015], footL: foot(0.09), footR: foot(0.09, { heel: 8 }) },
      dig: { at: [-0.05, 0.85, -0.01], footL: foot(0.1, { z: 0.475, heel: -32 }), footR: foot(0.09) },
    },
    (time) => ({
      pelvis: { pitch: swaying(time, 1, 7) },
      hands: swung(swaying(time, -12, 18), swaying(time, 35, 122)),
    }),
  ),
});
