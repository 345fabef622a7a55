import { defineMove } from '../define';
import { sideways } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_FRONT } from '../shared/standing';

export const move = defineMove({
  cues: ['Step, close, step, tap', 'Stay light on your feet', 'Keep your knees soft'],
  instructions: [
    'Stand with room for two steps to each side.',
    'Step sideways and bring your feet together.',
    'Step the same way again and tap your foot in.',
    'Travel back the other way, lifting your arms with each wide step.',
  ],
  ...FROM_THE_FRONT,
  still: 'second',
  ...footwork(
    0.5,
    {
      tap: { at: [-0.46, 0.885, 0.01], footL: foot(-0.36, { heel: 32 }), footR: foot(0.51) },
      first: { at: [-0.24, 0.865, 0], footL: foot(0.075, { heel: 6 }), footR: foot(0.51) },
      close: { at: [0, 0.893, 0.01], footL: foot(0.075), footR: foot(0.075, { heel: 10 }) },
      second: { at: [0.23, 0.865, 0], footL: foot(0.51, { heel: 6 }), footR: foot(0.075) },
    },
    (time) => ({ pelvis: { pitch: 4 }, hands: sideways(swaying(time, 15, 82)) }),
  ),
});
