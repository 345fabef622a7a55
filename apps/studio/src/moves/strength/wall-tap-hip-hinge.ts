import { defineMove } from '../define';
import { ON_HIPS } from '../shared/hands';
import { WALL_BEHIND } from '../shared/wall';

export const move = defineMove({
  cues: ['Hips reach for the wall', 'Keep your back long', 'Knees stay soft'],
  instructions: [
    'Stand about a foot length from a wall with your back to it.',
    'With soft knees and a long back, send your hips back until they touch the wall.',
    'Tap it lightly without leaning on it.',
    'Squeeze your buttocks to stand tall.',
  ],
  camera: { yaw: 76, pitch: 5 },
  wall: WALL_BEHIND,
  poses: {
    stand: { at: [0, 0.907, 0.01], feet: { at: [0.12, 0, 0.11], turn: 6 }, hands: ON_HIPS },
    tap: { at: [0, 0.86, -0.198], pelvis: { pitch: 54 }, spine: { bend: -3 }, head: { neck: -5 } },
  },
  steps: [
    { to: 'tap', seconds: 1.4, hold: 0.15 },
    { to: 'stand', seconds: 1.2, hold: 0.25 },
  ],
});
