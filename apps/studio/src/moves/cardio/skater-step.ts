import { defineMove } from '../define';
import { skating } from '../shared/arms';
import { footwork, swaying } from '../shared/footwork';
import { foot } from '../shared/standing';

const landing = (heel = 0) => foot(0.32, { z: 0.24, heel, turn: 10 });

export const move = defineMove({
  cues: ['Step wide, tap behind', 'Sit into your front leg', 'Swing your arms across'],
  instructions: [
    'Stand with soft knees and lean forward a little from your hips.',
    'Take a wide step to one side and bend that knee.',
    'Tap the other foot behind it as your arms swing across.',
    'Push off and step wide the other way.',
  ],
  camera: { yaw: -10, pitch: 11 },
  mat: 'sideways',
  still: 'tap',
  ...footwork(
    0.6,
    {
      tap: {
        at: [-0.28, 0.765, 0],
        footL: foot(-0.5, { z: -0.33, heel: 55, turn: 10 }),
        footR: landing(),
      },
      wide: { at: [0, 0.835, 0.05], footL: landing(6), footR: landing() },
    },
    (time) => skating(swaying(time / 2, 1, -1), 30),
  ),
});
