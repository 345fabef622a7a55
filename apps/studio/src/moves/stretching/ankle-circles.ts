import { defineMove } from '../define';
import { circling } from '../shared/circling';
import { BESIDE_WALL, ON_INSIDE_LEG, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Draw big, slow circles', 'Keep your knee still', 'Stand tall'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Lift the outer foot a little way in front of you.',
    'Draw slow circles with your toes, moving from the ankle.',
  ],
  camera: { yaw: 60, pitch: 6 },
  wall: WALL_BESIDE,
  ...circling(2.2, (cos, sin) => ({
    ...BESIDE_WALL,
    ...ON_INSIDE_LEG,
    footL: { flex: 55, spread: 3, bend: 42, turn: -7 * sin, point: 18 + 32 * cos, sickle: 4 + 22 * sin },
  })),
});
