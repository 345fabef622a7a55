import { defineMove } from '../define';
import { sideways } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_FRONT } from '../shared/standing';

export const move = defineMove({
  cues: ['Tap wide, reach high', 'One foot stays down', 'Keep your knees soft'],
  instructions: [
    'Stand with your feet together and your arms by your sides.',
    'Tap one foot out to the side as both arms sweep overhead.',
    'Step back in as your arms lower, then go the other way.',
  ],
  ...FROM_THE_FRONT,
  still: 'tap',
  ...footwork(
    0.6,
    {
      together: { at: [0, 0.9, 0.015], footL: foot(0.08), footR: foot(0.08, { heel: 8 }) },
      tap: { at: [-0.025, 0.86, -0.01], footL: foot(0.455, { heel: 28, turn: 18 }), footR: foot(0.08) },
    },
    (time) => ({ pelvis: { pitch: swaying(time, 1, 6) }, hands: sideways(swaying(time, 13, 165)) }),
  ),
});
