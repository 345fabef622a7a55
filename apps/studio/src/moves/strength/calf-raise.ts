import { defineMove } from '../define';
import { ALONG_THE_WALL, palmsOnWall, WALL_AHEAD } from '../shared/wall';

export const move = defineMove({
  cues: ['Rise straight up', 'Weight over your big toes', 'Lower slowly'],
  instructions: [
    'Face a wall with your feet hip-width apart and rest your hands on it.',
    'Rise onto the balls of your feet without letting your ankles roll out.',
    'Pause at the top.',
    'Lower your heels slowly.',
  ],
  camera: ALONG_THE_WALL,
  wall: WALL_AHEAD,
  poses: {
    flat: {
      at: [0, 0.913, 0.01],
      feet: { at: [0.1, 0, 0.11], turn: 4, straight: true },
      hands: palmsOnWall(1.27),
    },
    raised: {
      at: [0, 0.98, 0.08],
      feet: { at: [0.1, 0, 0.11], turn: 4, heel: 42, knee: 'front', straight: true },
    },
  },
  steps: [
    { to: 'raised', seconds: 1, hold: 0.4 },
    { to: 'flat', seconds: 1.4, hold: 0.2 },
  ],
});
