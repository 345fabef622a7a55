import { defineMove } from '../define';
import { BESIDE_WALL, ON_INSIDE_LEG, WALL_BESIDE } from '../shared/wall';

export const move = defineMove({
  cues: ['Fix your eyes on one spot', 'Hips stay level', 'Standing knee stays soft'],
  instructions: [
    'Stand side on to a wall with one hand on it.',
    'Shift your weight onto the leg nearer the wall.',
    'Lift the other foot off the floor and stand tall.',
    'Lighten your hand as you feel steadier.',
  ],
  camera: { yaw: 62, pitch: 6 },
  wall: WALL_BESIDE,
  poses: {
    stand: BESIDE_WALL,
    shifted: { ...ON_INSIDE_LEG, footL: { ...BESIDE_WALL.feet, heel: 20 } },
    lifted: { ...ON_INSIDE_LEG, footL: { flex: 60, spread: 2, bend: 72, point: 15 } },
  },
  steps: [
    { to: 'shifted', seconds: 0.7, pass: true },
    { to: 'lifted', seconds: 1 },
  ],
});
