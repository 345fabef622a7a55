import { anklesAbove } from '../../motion/foot';
import { defineMove } from '../define';
import { ALONG_THE_WALL, forearmsOnWall, WALL_AHEAD } from '../shared/wall';

export const move = defineMove({
  cues: ['One line, head to heels', 'Press the wall away', 'Shoulders away from ears'],
  instructions: [
    'Lean on a wall with your forearms upright and your elbows just below shoulder height.',
    'Step back until your body makes one long line.',
    'Let your chest sink towards the wall as your shoulder blades draw together.',
    'Press through your forearms to push your chest away again.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  anchor: 'ankles',
  still: 'pressed',
  poses: {
    pressed: {
      at: anklesAbove(-0.12, 0),
      pelvis: { pitch: 16 },
      spine: { upper: 4 },
      shoulders: { forward: 17 },
      feet: { at: [0.09, 0, -0.12] },
      hands: forearmsOnWall(1.2),
    },
    sunk: { pelvis: { pitch: 21 }, spine: { upper: -4 }, shoulders: { forward: -25 } },
  },
  steps: [
    { to: 'sunk', seconds: 1.3, hold: 0.15 },
    { to: 'pressed', seconds: 1.05, hold: 0.5 },
  ],
});
