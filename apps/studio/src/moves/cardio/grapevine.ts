import { defineMove } from '../define';
import { sideways } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot, FROM_THE_FRONT } from '../shared/standing';

const lead = (heel = 0) => foot(-0.08, { z: 0.21, heel, turn: 12 });
const crossed = (heel: number) => foot(-0.1, { z: -0.13, heel, turn: 12 });

export const move = defineMove({
  cues: ['Side, behind, side, tap', 'Chest faces the front', 'Stay light on your feet'],
  instructions: [
    'Step out to one side.',
    'Cross the other foot behind.',
    'Step out again and tap your feet together.',
    'Travel back the other way.',
  ],
  ...FROM_THE_FRONT,
  still: 'behind',
  ...footwork(
    0.5,
    {
      tap: { at: [-0.48, 0.885, 0.01], footL: foot(-0.38, { heel: 32 }), footR: foot(0.53) },
      side: { at: [-0.29, 0.865, 0.03], footL: lead(6), footR: foot(0.53) },
      behind: { at: [0, 0.878, -0.01], footL: lead(), footR: crossed(28) },
      out: { at: [0.29, 0.865, -0.06], footL: foot(0.53, { heel: 6 }), footR: crossed(14) },
    },
    (time) => ({
      pelvis: { pitch: 5, yaw: swaying(time / 2, 0, -18) },
      spine: { twist: swaying(time / 2, 0, 15) },
      hands: sideways(swaying(time / 2, 16, 72)),
    }),
  ),
});
