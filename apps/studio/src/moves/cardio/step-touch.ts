import type { Hand } from '../../motion/types';
import { defineMove } from '../define';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_FRONT } from '../shared/standing';

const opening = (out: number): Hand => ({
  upperArm: [0.3 + out * 0.45, -1, 0.2 - out * 0.25],
  forearm: [out, 0.45, 1],
  curl: 0.15,
});

export const move = defineMove({
  cues: ['Step wide, tap lightly', 'Keep your knees soft', 'Let your arms swing'],
  instructions: [
    'Stand tall with soft knees.',
    'Step to one side and open your arms.',
    'Bring the other foot in to tap beside it as your hands come together.',
    'Step back the other way and keep a steady beat.',
  ],
  ...FROM_THE_FRONT,
  still: 'wide',
  ...footwork(
    0.55,
    {
      tap: { at: [-0.2, 0.885, 0.01], footL: foot(-0.1, { heel: 32 }), footR: foot(0.25) },
      wide: { at: [0, 0.865, 0], footL: foot(0.25, { heel: 6 }), footR: foot(0.25) },
    },
    (time) => ({ pelvis: { pitch: 4 }, hands: opening(swaying(time, -0.5, 1)) }),
  ),
});
