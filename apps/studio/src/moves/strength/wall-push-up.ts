import { anklesAbove } from '../../motion/foot';
import { defineMove } from '../define';
import { ALONG_THE_WALL, palmsOnWall, WALL_AHEAD } from '../shared/wall';

export const move = defineMove({
  cues: ['One line, head to heels', 'Elbows angle down', 'Breathe out as you push'],
  instructions: [
    'Stand a little more than arm’s length from a wall and put your hands on it at chest height.',
    'Keep your body in one line from head to heels.',
    'Bend your elbows to bring your chest towards the wall.',
    'Push the wall away until your arms are long.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  anchor: 'ankles',
  poses: {
    long: {
      at: anklesAbove(-0.24, 0),
      pelvis: { pitch: 12.6 },
      feet: { at: [0.09, 0, -0.24] },
      hands: palmsOnWall(1.24, 0.23),
    },
    close: { pelvis: { pitch: 23.5 }, shoulders: { forward: -5 } },
  },
  steps: [
    { to: 'close', seconds: 1.45, hold: 0.15 },
    { to: 'long', seconds: 1.15, hold: 0.25 },
  ],
});
