import { defineMove } from '../define';
import { pumping } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot } from '../shared/standing';

const home = (heel = 0) => foot(0.08, { z: -0.12, heel });
const corner = (heel = 0) => foot(0.33, { z: 0.25, heel, turn: 20 });

export const move = defineMove({
  cues: ['Out, out, in, in', 'Knees follow your toes', 'Land heel first'],
  instructions: [
    'Stand with your feet together.',
    'Step forward and wide with one foot, then the other, to draw a V.',
    'Step back to the middle one foot at a time.',
    'Lead with the other foot next time.',
  ],
  camera: { yaw: 20, pitch: 15 },
  mat: 'sideways',
  still: 'wide',
  ...footwork(
    0.52,
    {
      together: { at: [-0.03, 0.89, -0.2], footL: home(20), footR: home() },
      out: { at: [0.08, 0.845, -0.06], footL: corner(-12), footR: home() },
      wide: { at: [0.04, 0.8, 0.06], footL: corner(), footR: corner(-6) },
      back: { at: [-0.1, 0.85, -0.03], footL: home(25), footR: corner() },
    },
    (time) => ({
      pelvis: { pitch: swaying(time / 2, 4, 12) },
      ...pumping(swaying(time, -30, 30) * Math.min(1, time, 4 - time)),
    }),
  ),
});
